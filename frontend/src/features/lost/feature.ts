import type { AppFeature } from '@/platform/feature';
import { lostAlertLane } from './lost-alert-lane';
import { alertPollingConsumer, unsentAlertConsumer } from './lost-fix-consumers';
import { LostAlertOverlay } from './LostAlertOverlay';

export const lostFeature: AppFeature = {
  outboxLanes: [lostAlertLane],
  fixConsumers: [alertPollingConsumer, unsentAlertConsumer],
  Overlay: LostAlertOverlay,
};
