import type { BackendFeature } from '../platform/feature';

export const trailFeature: BackendFeature = {}; // SLOT
