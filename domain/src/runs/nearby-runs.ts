import { NEARBY_RUN_RADIUS_M } from '../constants';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { Run } from './run';

/** Runs within the nearby radius, nearest first. A run without a start is ranked by its kennel's position. */
export function rankNearbyRuns(
  runs: readonly Run[],
  origin: Position,
  kennelPositions: ReadonlyMap<string, Position>,
): { run: Run; distanceM: number }[] {
  return runs
    .map((run) => {
      const position = run.start ?? kennelPositions.get(run.kennelId);
      return { run, distanceM: position ? getDistanceM(origin, position) : Infinity };
    })
    .filter(({ distanceM }) => distanceM <= NEARBY_RUN_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM || a.run.startAt - b.run.startAt);
}
