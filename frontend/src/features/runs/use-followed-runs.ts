import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { listCurrentRuns } from '@packhorn/domain/runs/run-lists';
import { useNow } from '@/platform/clock';
import { MAX_IN_FILTER_VALUES } from '@/platform/firebase/query-spec';
import { chainRemote, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useUserId } from '@/platform/session';
import { useFollowedKennelIds } from '../memberships/use-memberships';
import { useGoingRunIds } from './use-rsvps';
import { getEarliestStartTime, useKennelRuns, useRunQuery } from './use-runs';

/** The current runs of the followed kennels, and those elsewhere that the user is going to or haring. */
export function useFollowedRuns(): Remote<Run[]> {
  const now = useNow();
  const userId = useUserId();
  const kennelIds = useFollowedKennelIds();
  const goingRunIds = useGoingRunIds().slice(0, MAX_IN_FILTER_VALUES);

  const kennelRuns = useKennelRuns(kennelIds.data, 'followed-runs', now);
  const goingRuns = useRunQuery(
    goingRunIds.length > 0
      ? [{ collection: 'runs', schema: runSchema, where: [['__name__', 'in', goingRunIds]] }]
      : null,
    'going-runs',
  );
  const haredRuns = useRunQuery(
    [
      {
        collection: 'runs',
        schema: runSchema,
        where: [
          ['hareIds', 'array-contains', userId],
          ['startAt', '>=', getEarliestStartTime(now)],
        ],
      },
    ],
    'hared-runs',
  );

  return mapRemote(chainRemote(kennelIds, kennelRuns), (runs) =>
    listCurrentRuns([...(goingRuns.data ?? []), ...(haredRuns.data ?? []), ...runs], now),
  );
}
