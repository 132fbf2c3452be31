import type { AppFeature } from '@/platform/feature';

export const accountFeature: AppFeature = {}; // SLOT
