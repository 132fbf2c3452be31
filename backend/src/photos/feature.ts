import type { BackendFeature } from '../platform/feature';

export const photosFeature: BackendFeature = {}; // SLOT
