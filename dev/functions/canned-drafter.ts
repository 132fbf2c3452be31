export const cannedDrafter = null; // SLOT
