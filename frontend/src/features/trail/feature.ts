import type { AppFeature } from '@/platform/feature';

export const trailFeature: AppFeature = {}; // SLOT
