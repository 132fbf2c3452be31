import type { AppFeature } from '@/platform/feature';
import { followLane } from './follow-lane';

export const membershipsFeature: AppFeature = { outboxLanes: [followLane] };
