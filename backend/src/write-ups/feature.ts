import type { BackendFeature } from '../platform/feature';

export const writeUpsFeature: BackendFeature = {}; // SLOT
