import type { BackendFeature } from '../platform/feature';

export const chatFeature: BackendFeature = {}; // SLOT
