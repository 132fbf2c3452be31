import type { BackendFeature } from '../platform/feature';

export const historyFeature: BackendFeature = {}; // SLOT
