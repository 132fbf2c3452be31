import type { AppFeature } from '@/platform/feature';
import { rsvpLane } from './rsvp-lane';

export const runsFeature: AppFeature = { outboxLanes: [rsvpLane] };
