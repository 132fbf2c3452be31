import type { AppFeature } from '@/platform/feature';

export const officersFeature: AppFeature = {}; // SLOT
