import type { AppFeature } from '@/platform/feature';
import { markLane } from './mark-lane';

export const marksFeature: AppFeature = { outboxLanes: [markLane] };
