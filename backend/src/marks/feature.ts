import type { BackendFeature } from '../platform/feature';

export const marksFeature: BackendFeature = {}; // SLOT
