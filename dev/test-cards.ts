/** Holds, per officer, the card that their simulated reader sees. */
export const TEST_CARD_COLLECTION = 'testCards';

export const TEST_CARDS = [
  { value: 'accepting', label: 'Accepting' },
  { value: 'declining', label: 'Declining' },
] as const;
export type TestCard = (typeof TEST_CARDS)[number]['value'];
