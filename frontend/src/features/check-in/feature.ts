import type { AppFeature } from '@/platform/feature';

export const checkInFeature: AppFeature = {}; // SLOT
