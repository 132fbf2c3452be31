import type { BackendFeature } from '../platform/feature';

export const songsFeature: BackendFeature = {}; // SLOT
