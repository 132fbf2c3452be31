import type { BackendFeature } from '../platform/feature';

export const rolesFeature: BackendFeature = {}; // SLOT
