import { reportError } from '@/platform/crash-reports';
import type { AppFeature } from '@/platform/feature';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { autoStartFixConsumer, saveAutoStartPlan, showArrivalReminder } from './auto-start';
import { autoStartPlan } from './auto-start-store';
import { completeCommit } from './commit-session';
import { trackPointLane } from './track-point-lane';
import { trackingFixConsumer } from './tracking-consumer';
import { stopTracking } from './tracking-session';
import { trackingSession } from './tracking-store';
import { TrackingOverlay } from './TrackingOverlay';

/** Unsent points stay in their owner's outbox until that user signs in again. */
function stopAfterAccountChange(): void {
  const { isRestored, userId } = useSession.getState();
  const ownerId = trackingSession.get()?.recorder.userId ?? autoStartPlan.get()?.userId;
  if (!isRestored || ownerId === undefined || ownerId === userId) return;
  Promise.all([saveAutoStartPlan(null), stopTracking()]).catch(reportError);
}

export const trackingFeature: AppFeature = {
  outboxLanes: [trackPointLane],
  fixConsumers: [trackingFixConsumer, autoStartFixConsumer],
  setUp() {
    const session = trackingSession.get();
    if (session) completeCommit(session);
    getServices().location.geofences.setHandler(showArrivalReminder);
    useSession.subscribe(stopAfterAccountChange);
  },
  Overlay: TrackingOverlay,
};
