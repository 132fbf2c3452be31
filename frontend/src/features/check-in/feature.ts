import type { AppFeature } from '@/platform/feature';
import { checkInLane } from './check-in-actions';

export const checkInFeature: AppFeature = { outboxLanes: [checkInLane] };
