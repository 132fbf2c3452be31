import { indexById } from '../collections';
import { RUN_MAX_DURATION_MS } from '../constants';
import type { Run } from './run';
import { isUpcoming } from './run-status';

/**
 * Distinct runs, soonest first, that started less than `RUN_MAX_DURATION_MS` ago or start later.
 * A run that was ended early stays listed, because its songbook, gallery and TV view are used after the finish.
 */
export function listCurrentRuns(runs: readonly Run[], now: number): Run[] {
  return [...indexById(runs).values()]
    .filter((run) => now < run.startAt + RUN_MAX_DURATION_MS)
    .sort((a, b) => a.startAt - b.startAt);
}

/** Distinct live and future runs, soonest first. */
export function listUpcomingRuns(runs: readonly Run[], now: number): Run[] {
  return listCurrentRuns(runs, now).filter((run) => isUpcoming(run, now));
}
