import type { BackendFeature } from '../platform/feature';

export const lostFeature: BackendFeature = {}; // SLOT
