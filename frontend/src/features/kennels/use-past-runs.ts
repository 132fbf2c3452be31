import { DAY_MS } from '@packhorn/domain/constants';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { useMemo } from 'react';
import { useNow } from '@/platform/clock';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';

/** The kennel's finished runs, latest first. Cancelled and current runs count towards `limit`, but are left out. */
export function usePastRuns(kennelId: string, limit?: number): Remote<Run[]> {
  const now = useNow();
  // Rounded up to a day, so that the query does not change with every tick of the clock.
  const latestStartTime = Math.ceil(now / DAY_MS) * DAY_MS;
  const runs = useQuery(
    {
      collection: 'runs',
      schema: runSchema,
      where: [
        ['kennelId', '==', kennelId],
        ['startAt', '<=', latestStartTime],
      ],
      orderBy: [['startAt', 'desc']],
      limit,
    },
    { cacheKey: limit ? `past-runs-${kennelId}` : undefined },
  );
  return useMemo(
    () => mapRemote(runs, (list) => list.filter((run) => getRunStatus(run, now) === 'finished')),
    [runs, now],
  );
}
