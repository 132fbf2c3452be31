import { splitIntoBatches } from '@packhorn/domain/collections';
import { DAY_MS, NEARBY_RUN_RADIUS_M, RUN_MAX_DURATION_MS } from '@packhorn/domain/constants';
import { listGridCells } from '@packhorn/domain/geo/grid-cell';
import type { Position } from '@packhorn/domain/geo/position';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { listCurrentRuns, listUpcomingRuns } from '@packhorn/domain/runs/run-lists';
import { useEffect } from 'react';
import { getNow, useNow } from '@/platform/clock';
import { MAX_IN_FILTER_VALUES, type QuerySpec } from '@/platform/firebase/query-spec';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useDocument, useQuery } from '@/platform/firebase/use-live-data';
import { useSession } from '@/platform/session';
import { createCacheEntry } from '@/platform/storage/cache';

const PRECACHED_RUN_COUNT = 10;

const getRunCacheKey = (runId: string | null) => `run-${runId}`;

/** Rounded down to a day, so that the query and its listener do not change with every tick of the clock. */
export const getEarliestStartTime = (now: number) =>
  Math.floor((now - RUN_MAX_DURATION_MS) / DAY_MS) * DAY_MS;

export function useRun(runId: string | null): Remote<Run | null> {
  return useDocument(runId ? { path: `runs/${runId}`, schema: runSchema } : null, {
    cacheKey: getRunCacheKey(runId),
  });
}

export function useRunQuery(specs: QuerySpec<Run>[] | null, cacheKey: string): Remote<Run[]> {
  const userId = useSession((session) => session.userId);
  const runs = useQuery(specs, { cacheKey });

  // A run that was only seen in a list must still open at a start without signal.
  useEffect(() => {
    if (!runs.data || runs.isStale) return;
    for (const run of listCurrentRuns(runs.data, getNow()).slice(0, PRECACHED_RUN_COUNT)) {
      createCacheEntry(userId, getRunCacheKey(run.id), runSchema).write(run);
    }
  }, [runs, userId]);

  return runs;
}

export function useKennelRuns(kennelIds: string[] | undefined, cacheKey: string, now: number): Remote<Run[]> {
  const specs =
    kennelIds &&
    splitIntoBatches(kennelIds, MAX_IN_FILTER_VALUES).map((batch): QuerySpec<Run> => ({
      collection: 'runs',
      schema: runSchema,
      where: [
        ['kennelId', 'in', batch],
        ['startAt', '>=', getEarliestStartTime(now)],
      ],
    }));
  return useRunQuery(specs ?? null, cacheKey);
}

/** Live and future runs of the kennels, soonest first. Stays `loading` while `kennelIds` is undefined. */
export function useUpcomingRuns(kennelIds: string[] | undefined, cacheKey: string): Remote<Run[]> {
  const now = useNow();
  return mapRemote(useKennelRuns(kennelIds, cacheKey, now), (runs) => listUpcomingRuns(runs, now));
}

/** Live and future runs in the grid cells around `position`; some lie beyond the radius. */
export function useRunsAround(position: Position): Remote<Run[]> {
  const now = useNow();
  const specs = splitIntoBatches(listGridCells(position, NEARBY_RUN_RADIUS_M), MAX_IN_FILTER_VALUES).map(
    (batch): QuerySpec<Run> => ({
      collection: 'runs',
      schema: runSchema,
      where: [
        ['gridCell', 'in', batch],
        ['startAt', '>=', getEarliestStartTime(now)],
      ],
    }),
  );
  return mapRemote(useRunQuery(specs, 'nearby-runs'), (runs) => listUpcomingRuns(runs, now));
}
