import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { useEffect } from 'react';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { syncBackgroundLocation } from '@/platform/location/background-location';
import { useLocationPermission } from '@/platform/location/permission';
import { useStoredValue } from '@/platform/storage/stored-value';
import { useIsAppInForeground } from '@/platform/use-is-screen-visible';
import { useRun } from '../runs/use-runs';
import { listRunsAwaitingFixes } from './auto-start';
import { autoStartPlan } from './auto-start-store';
import { updateTrackedRun } from './tracking-session';
import { TrackingIndicator } from './TrackingIndicator';
import { useAutoStartPlan } from './use-auto-start-plan';
import { useTrackedRunId } from './use-tracked-run-id';

/** Follows the tracked run and the auto-start plan while the app is open, and shows that tracking is on. */
export function TrackingOverlay() {
  const now = useNow();
  const trackedRunId = useTrackedRunId();
  const { data: run, isStale } = useRun(trackedRunId);
  const isOpen = Boolean(run && isTrackingOpen(run, now));
  useEffect(() => {
    if (trackedRunId && run !== undefined && !isStale) updateTrackedRun(trackedRunId, run);
  }, [trackedRunId, run, isStale, isOpen]);

  useAutoStartPlan();
  const isAutoStartWaiting = listRunsAwaitingFixes(useStoredValue(autoStartPlan)).length > 0;
  const needsFixes = trackedRunId !== null || isAutoStartWaiting;
  const hasPermission = useLocationPermission((permission) => permission?.isGranted === true);
  const canSync = useIsAppInForeground() && hasPermission;
  useEffect(() => {
    if (canSync) syncBackgroundLocation().catch(reportError);
  }, [canSync, needsFixes]);

  return trackedRunId && <TrackingIndicator runId={trackedRunId} />;
}
