import type { AppFeature } from '@/platform/feature';
import { photoLane } from './photo-lane';

export const photosFeature: AppFeature = { outboxLanes: [photoLane] };
