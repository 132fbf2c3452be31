import type { AppFeature } from '@/platform/feature';

export const photosFeature: AppFeature = {}; // SLOT
