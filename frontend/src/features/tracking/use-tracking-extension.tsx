import type { Run } from '@packhorn/domain/runs/run';
import { useEffect } from 'react';
import type { PackContext, PackExtension } from '../pack/pack-extension';
import { useVisibleTrail } from '../trail/use-visible-trail';
import { setOnInn } from './tracking-session';
import { AutoStartRow, DeleteTrackRow } from './TrackingMenuRows';
import { TrackingNotice } from './TrackingNotice';
import { usePlannedRun } from './use-auto-start-plan';
import { useTrackedRunId } from './use-tracked-run-id';

/** Copies the hare's On Inn mark into the session, which needs it while no screen is mounted. */
function useOnInnMark(run: Run): void {
  const isTracking = useTrackedRunId() === run.id;
  const mark = useVisibleTrail(run).marks.find(({ official, meaning }) => official && meaning === 'finish');
  useEffect(() => {
    if (isTracking) setOnInn(run.id, mark ? { lat: mark.lat, lng: mark.lng } : null);
  }, [isTracking, run.id, mark]);
}

export function useTrackingExtension(context: PackContext): PackExtension {
  useOnInnMark(context.run);
  usePlannedRun(context.run);
  return {
    notices: <TrackingNotice {...context} />,
    menuRows: <AutoStartRow {...context} />,
    destructiveMenuRows: <DeleteTrackRow {...context} />,
  };
}
