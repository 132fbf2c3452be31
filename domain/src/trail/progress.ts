import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { MapMark } from '../marks/mark';
import type { TrackPoint } from '../tracking/track-point';
import { findNearestOffsetM, type MeasuredPath } from './measured-path';

/** A runner or a mark this close to a line is on it. */
export const ON_LINE_RADIUS_M = 40;
/** A less accurate position says nothing about which mark or line a runner is at. */
export const MAX_USABLE_ACCURACY_M = 100;
/** Only this much beyond the reached offset is matched, so the end of a loop is not matched from its start. */
export const MATCH_WINDOW_M = 150;

const MAX_SHORTCUT_M = 1_500;
/** After a shortcut, a runner must follow the line this far before it counts as reached. */
const REJOIN_DISTANCE_M = 80;
const MARK_LOOKAHEAD_M = 20;
const MIN_DISTANCE_TO_FINISH_M = 500;
const FRONT_RADIUS_M = 300;

/**
 * Advances `reachedM` along `path` by one runner's `points`, which are in time order.
 * Shortcuts count only from `runStartAt`, because people walk to the start along any street.
 */
export function advanceReachedOffset(
  path: MeasuredPath,
  reachedM: number,
  points: readonly TrackPoint[],
  runStartAt: number,
): number {
  const maxShortcutM = Math.min(MAX_SHORTCUT_M, path.lengthM / 2);
  let rejoin: { position: Position; offsetM: number } | null = null;

  for (const point of points) {
    const findOffsetM = (minOffsetM: number, maxOffsetM: number) =>
      findNearestOffsetM(path, point, { radiusM: ON_LINE_RADIUS_M, minOffsetM, maxOffsetM });

    const nextOffsetM = findOffsetM(reachedM, reachedM + Math.min(MATCH_WINDOW_M, maxShortcutM));
    reachedM = nextOffsetM ?? reachedM;

    const isOffReachedPart = nextOffsetM === null && findOffsetM(0, reachedM) === null;
    const laterOffsetM =
      isOffReachedPart && point.t >= runStartAt ? findOffsetM(reachedM, reachedM + maxShortcutM) : null;
    if (laterOffsetM === null) {
      rejoin = null;
      continue;
    }
    rejoin ??= { position: point, offsetM: laterOffsetM };
    const followedM = Math.min(laterOffsetM - rejoin.offsetM, getDistanceM(rejoin.position, point));
    if (followedM >= REJOIN_DISTANCE_M) reachedM = laterOffsetM;
  }
  return reachedM;
}

/** A finish belongs to the end of its line, also where the line's start passes closer to it. */
function findMarkOffsetM(path: MeasuredPath, mark: MapMark): number | null {
  const minOffsetM = mark.meaning === 'finish' ? path.lengthM / 2 : 0;
  return findNearestOffsetM(path, mark, { radiusM: ON_LINE_RADIUS_M, minOffsetM });
}

export interface LineProgress {
  path: MeasuredPath;
  reachedM: number;
}

export interface RunnerProgress {
  /** Recent points in time order. */
  points: readonly TrackPoint[];
  /** Over the whole run. */
  distanceM: number;
}

/** A mark on a line is reached with that part of the line. Any other is reached by passing it. */
export function isMarkReached(
  mark: MapMark,
  lines: readonly LineProgress[],
  runner: RunnerProgress,
): boolean {
  const distancesAheadM = lines.flatMap(({ path, reachedM }) => {
    const offsetM = findMarkOffsetM(path, mark);
    if (offsetM === null) return [];
    return reachedM > 0 ? offsetM - reachedM : Infinity;
  });
  if (distancesAheadM.length > 0) return Math.min(...distancesAheadM) <= MARK_LOOKAHEAD_M;

  if (mark.meaning === 'finish' && runner.distanceM < MIN_DISTANCE_TO_FINISH_M) return false;
  return runner.points.some((point) => getDistanceM(point, mark) <= ON_LINE_RADIUS_M);
}

/** Whether the runner may uncover more soon. On a trail of marks alone, anyone may. */
export function isNearFront(lines: readonly LineProgress[], { points }: RunnerProgress): boolean {
  const position = points.at(-1);
  if (!position) return false;
  const isNearReachedEnd = ({ path, reachedM }: LineProgress) =>
    findNearestOffsetM(path, position, {
      radiusM: FRONT_RADIUS_M,
      minOffsetM: reachedM,
      maxOffsetM: reachedM,
    }) !== null;
  return lines.length === 0 || lines.some(isNearReachedEnd);
}
