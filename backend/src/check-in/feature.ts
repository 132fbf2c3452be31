import type { BackendFeature } from '../platform/feature';

export const checkInFeature: BackendFeature = {}; // SLOT
