import type { RunnerState } from '../tracking/pack-state';
import { isStale } from '../tracking/runner-status';

export interface PackSummary {
  /** Runners who have not stopped and whose position is fresh. */
  trackingCount: number;
  /** The sum over all runners. */
  distanceM: number;
  isEveryoneIn: boolean;
}

export function summarizePack(runners: readonly RunnerState[], now: number): PackSummary {
  const runnersOnTrail = runners.filter((runner) => runner.activity !== 'finished');
  return {
    trackingCount: runnersOnTrail.filter((runner) => !isStale(runner, now)).length,
    distanceM: runners.reduce((total, runner) => total + runner.distanceM, 0),
    isEveryoneIn: runners.length > 0 && runnersOnTrail.length === 0,
  };
}
