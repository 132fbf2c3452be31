import type { AppFeature } from '@/platform/feature';

export const chatFeature: AppFeature = {}; // SLOT
