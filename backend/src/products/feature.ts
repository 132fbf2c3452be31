import type { BackendFeature } from '../platform/feature';

export const productsFeature: BackendFeature = {}; // SLOT
