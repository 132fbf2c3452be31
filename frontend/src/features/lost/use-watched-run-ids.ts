import { DAY_MS, RUN_MAX_DURATION_MS } from '@packhorn/domain/constants';
import { acceptsLostAlerts, LOST_ALERT_OPEN_AFTER_FINISH_MS } from '@packhorn/domain/lost/lost-alert';
import { runSchema } from '@packhorn/domain/runs/run';
import { useNow } from '@/platform/clock';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { useTrackedRunId } from '../tracking/use-tracked-run-id';

/** The runs whose lost alerts interrupt the user: the one they track, and the current ones that they hare. */
export function useWatchedRunIds(): string[] {
  const userId = useUserId();
  const now = useNow();
  const trackedRunId = useTrackedRunId();
  // Rounded down to a day, so that the listener does not restart with every tick of the clock.
  const earliestStartAt =
    Math.floor((now - RUN_MAX_DURATION_MS - LOST_ALERT_OPEN_AFTER_FINISH_MS) / DAY_MS) * DAY_MS;
  const haredRuns = useQuery({
    collection: 'runs',
    schema: runSchema,
    where: [
      ['hareIds', 'array-contains', userId],
      ['startAt', '>=', earliestStartAt],
    ],
  });

  const runIds = new Set(haredRuns.data?.filter((run) => acceptsLostAlerts(run, now)).map((run) => run.id));
  if (trackedRunId) runIds.add(trackedRunId);
  return [...runIds];
}
