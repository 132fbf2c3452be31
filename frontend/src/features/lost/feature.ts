import type { AppFeature } from '@/platform/feature';

export const lostFeature: AppFeature = {}; // SLOT
