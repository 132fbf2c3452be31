import type { BackendFeature } from '../platform/feature';

export const accountFeature: BackendFeature = {}; // SLOT
