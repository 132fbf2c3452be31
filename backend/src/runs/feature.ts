import type { BackendFeature } from '../platform/feature';

export const runsFeature: BackendFeature = {}; // SLOT
