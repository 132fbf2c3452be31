import type { AppFeature } from '@/platform/feature';

export const marksFeature: AppFeature = {}; // SLOT
