import { splitIntoBatches } from '@packhorn/domain/collections';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { acceptsRsvps } from '@packhorn/domain/runs/run-status';
import { useEffect } from 'react';
import { getNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { MAX_IN_FILTER_VALUES, type QuerySpec } from '@/platform/firebase/query-spec';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { useGoingRunIds } from '../runs/use-rsvps';
import { saveAutoStartPlan } from './auto-start';
import { autoStartPlan, getAutoStartSetting } from './auto-start-store';

/** iOS monitors at most 20 geofences for an app. */
const MAX_PLANNED_RUN_COUNT = 20;

const listPlannedRuns = () => autoStartPlan.get()?.runs ?? [];

function planRuns(userId: string, goingRuns: Run[]): void {
  const runs = goingRuns
    .filter((run) => acceptsRsvps(run, getNow()))
    .sort((a, b) => a.startAt - b.startAt)
    .slice(0, MAX_PLANNED_RUN_COUNT);
  saveAutoStartPlan({ userId, runs }).catch(reportError);
}

/** Keeps the stored plan and its geofences in step with the user's RSVPs. */
export function useAutoStartPlan(): void {
  const userId = useUserId();
  const isEnabled = useStoredValue(getAutoStartSetting(userId));
  const goingRunIds = useGoingRunIds();
  const specs = splitIntoBatches(goingRunIds, MAX_IN_FILTER_VALUES).map((batch): QuerySpec<Run> => ({
    collection: 'runs',
    schema: runSchema,
    where: [['__name__', 'in', batch]],
  }));
  const storedRuns = useQuery(isEnabled ? specs : null).data;

  const goingIdList = goingRunIds.join(',');
  useEffect(() => {
    const knownRuns = storedRuns ?? listPlannedRuns();
    if (isEnabled)
      planRuns(
        userId,
        knownRuns.filter((run) => goingIdList.split(',').includes(run.id)),
      );
    else saveAutoStartPlan(null).catch(reportError);
  }, [isEnabled, storedRuns, goingIdList, userId]);
}

/** Adds the run on screen to the plan, so that auto-start can be armed at a start without signal. */
export function usePlannedRun(run: Run): void {
  const userId = useUserId();
  const isEnabled = useStoredValue(getAutoStartSetting(userId));
  const isGoing = useGoingRunIds().includes(run.id);
  useEffect(() => {
    if (isEnabled && isGoing) planRuns(userId, [...listPlannedRuns().filter(({ id }) => id !== run.id), run]);
  }, [isEnabled, isGoing, run, userId]);
}
