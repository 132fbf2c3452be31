import type { BackendFeature } from '../platform/feature';

export const shareFeature: BackendFeature = {}; // SLOT
