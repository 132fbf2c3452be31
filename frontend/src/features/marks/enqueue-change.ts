import { getLaneSender } from '@/platform/outbox/outbox';
import { getChangeKey, markLane, type TrailChange } from './mark-lane';

export function enqueueTrailChange(userId: string, change: TrailChange): void {
  getLaneSender(markLane, userId).enqueue(getChangeKey(change), change);
}
