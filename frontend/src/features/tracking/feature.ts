import type { AppFeature } from '@/platform/feature';
import { trackPointLane } from './track-point-lane';
import { trackingFixConsumer } from './tracking-session';

export const trackingFeature: AppFeature = {
  outboxLanes: [trackPointLane],
  fixConsumers: [trackingFixConsumer],
};
