import { POSITION_STALE_AFTER_MS } from '../constants';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { PackState, RunnerState } from './pack-state';

export function isStale(runner: Pick<RunnerState, 'position'>, now: number): boolean {
  return now - runner.position.t > POSITION_STALE_AFTER_MS;
}

/** Whether the runner is still tracking and has a fresh position. */
function isActive(runner: RunnerState, now: number): boolean {
  return runner.activity !== 'finished' && !isStale(runner, now);
}

export function countActiveRunners(pack: PackState, now: number): number {
  return [...pack.values()].filter((runner) => isActive(runner, now)).length;
}

/** The active runner farthest from `start` in a straight line. */
export function findFrontRunner<T extends RunnerState>(
  runners: readonly T[],
  start: Position,
  now: number,
): T | null {
  let frontRunner: T | null = null;
  let maxDistanceM = -1;
  for (const runner of runners) {
    if (!isActive(runner, now)) continue;
    const distanceM = getDistanceM(start, runner.position);
    if (distanceM > maxDistanceM) {
      frontRunner = runner;
      maxDistanceM = distanceM;
    }
  }
  return frontRunner;
}
