import type { BackendFeature } from '../platform/feature';

export const symbolsFeature: BackendFeature = {}; // SLOT
