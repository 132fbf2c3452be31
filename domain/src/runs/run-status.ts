import { RUN_MAX_DURATION_MS, TRACKING_OPENS_BEFORE_START_MS } from '../constants';
import type { Run } from './run';

export type RunStatus = 'planned' | 'live' | 'finished' | 'cancelled';
export type RunTimes = Pick<Run, 'startAt' | 'startedAt' | 'finishedAt' | 'cancelledAt'>;

/** The time at which the run finished, or will finish unless someone ends it earlier. */
export function getFinishTime(run: Pick<Run, 'startAt' | 'finishedAt'>): number {
  return run.finishedAt ?? run.startAt + RUN_MAX_DURATION_MS;
}

export function getRunStatus(run: RunTimes, now: number): RunStatus {
  if (run.cancelledAt !== null) return 'cancelled';
  if (run.finishedAt !== null || now >= getFinishTime(run)) return 'finished';
  return run.startedAt !== null || now >= run.startAt ? 'live' : 'planned';
}

/** Every run is either upcoming or past. A live run is upcoming. */
export function isUpcoming(run: RunTimes, now: number): boolean {
  return run.finishedAt === null && now < getFinishTime(run);
}

export function acceptsRsvps(run: RunTimes, now: number): boolean {
  return run.cancelledAt === null && isUpcoming(run, now);
}

export function isTrackingOpen(run: RunTimes, now: number): boolean {
  return acceptsRsvps(run, now) && now >= run.startAt - TRACKING_OPENS_BEFORE_START_MS;
}
