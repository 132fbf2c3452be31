import type { BackendFeature } from '../platform/feature';

export const directoryFeature: BackendFeature = {}; // SLOT
