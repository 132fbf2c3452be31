import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { MapMark } from '../marks/mark';
import type { TrackPoint } from '../tracking/track-point';
import { findNearestOffsetM, type MeasuredPath, type OffsetRange } from './measured-path';

/** A runner or a mark this close to a line is on it. */
export const ON_LINE_RADIUS_M = 40;
/** A less accurate position says nothing about which mark or line a runner is at. */
export const MAX_USABLE_ACCURACY_M = 100;
/** Only this much beyond a reached range is matched, so the end of a loop is not matched from its start. */
const MATCH_WINDOW_M = 150;

/** After a shortcut, a runner must follow the line this far before it counts as reached. */
const REJOIN_DISTANCE_M = 80;
const MARK_MARGIN_M = 20;
const MIN_DISTANCE_TO_FINISH_M = 500;
const FRONT_RADIUS_M = 300;

/** The reached ranges of a line that nobody has run yet. */
export const INITIAL_RANGES: readonly OffsetRange[] = [{ startM: 0, endM: 0 }];

/** An unreached range that a runner has been following since `firstPosition`. */
interface Rejoin extends OffsetRange {
  firstPosition: Position;
}

function findOffsetM(path: MeasuredPath, position: Position, { startM, endM }: OffsetRange): number | null {
  return findNearestOffsetM(path, position, {
    radiusM: ON_LINE_RADIUS_M,
    minOffsetM: startM,
    maxOffsetM: endM,
  });
}

function findNextOffsetM(path: MeasuredPath, position: Position, { endM }: OffsetRange): number | null {
  return findOffsetM(path, position, {
    startM: endM,
    endM: endM + Math.min(MATCH_WINDOW_M, path.lengthM / 2),
  });
}

/** Sorts `ranges` and joins those that overlap. */
function mergeRanges(ranges: readonly OffsetRange[]): OffsetRange[] {
  const mergedRanges: OffsetRange[] = [];
  for (const { startM, endM } of [...ranges].sort((a, b) => a.startM - b.startM)) {
    const previous = mergedRanges.at(-1);
    if (previous && startM <= previous.endM) previous.endM = Math.max(previous.endM, endM);
    else mergedRanges.push({ startM, endM });
  }
  return mergedRanges;
}

/** Continues `rejoin` to `position`, or else starts another there, at most half the line beyond `farthestM`. */
function advanceRejoin(
  path: MeasuredPath,
  rejoin: Rejoin | null,
  position: Position,
  farthestM: number,
): Rejoin | null {
  const nextOffsetM = rejoin && findNextOffsetM(path, position, rejoin);
  if (rejoin && nextOffsetM !== null) return { ...rejoin, endM: nextOffsetM };
  const offsetM = findOffsetM(path, position, { startM: 0, endM: farthestM + path.lengthM / 2 });
  return offsetM === null ? null : { firstPosition: position, startM: offsetM, endM: offsetM };
}

function isRejoinComplete({ firstPosition, startM, endM }: Rejoin, position: Position): boolean {
  return Math.min(endM - startM, getDistanceM(firstPosition, position)) >= REJOIN_DISTANCE_M;
}

/**
 * Adds the parts of `path` that one runner followed; `points` are in time order. A part that they skipped stays
 * unreached. Shortcuts count only from `runStartAt`, because people walk to the start along any street.
 */
export function extendReachedRanges(
  path: MeasuredPath,
  reachedRanges: readonly OffsetRange[],
  points: readonly Omit<TrackPoint, 'accuracy'>[],
  runStartAt: number,
): readonly OffsetRange[] {
  let ranges = reachedRanges;
  let rejoin: Rejoin | null = null;
  for (const point of points) {
    ranges = mergeRanges(
      ranges.map((range) => ({ ...range, endM: findNextOffsetM(path, point, range) ?? range.endM })),
    );
    const canRejoin =
      point.t >= runStartAt && ranges.every((range) => findOffsetM(path, point, range) === null);
    rejoin = canRejoin ? advanceRejoin(path, rejoin, point, ranges.at(-1)?.endM ?? 0) : null;
    if (rejoin && isRejoinComplete(rejoin, point)) ranges = mergeRanges([...ranges, rejoin]);
  }
  return ranges;
}

export function getRangesLengthM(ranges: readonly OffsetRange[]): number {
  return ranges.reduce((total, { startM, endM }) => total + endM - startM, 0);
}

/** A finish belongs to the end of its line, also where the line's start passes closer to it. */
function findMarkOffsetM(path: MeasuredPath, mark: MapMark): number | null {
  const startM = mark.meaning === 'finish' ? path.lengthM / 2 : 0;
  return findOffsetM(path, mark, { startM, endM: path.lengthM });
}

function coversMarkOffset({ startM, endM }: OffsetRange, offsetM: number): boolean {
  return endM > startM && offsetM >= startM - MARK_MARGIN_M && offsetM <= endM + MARK_MARGIN_M;
}

export interface LineProgress {
  path: MeasuredPath;
  reachedRanges: readonly OffsetRange[];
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
  const isReachedByLine = lines.flatMap(({ path, reachedRanges }) => {
    const offsetM = findMarkOffsetM(path, mark);
    return offsetM === null ? [] : reachedRanges.some((range) => coversMarkOffset(range, offsetM));
  });
  if (isReachedByLine.length > 0) return isReachedByLine.includes(true);

  if (mark.meaning === 'finish' && runner.distanceM < MIN_DISTANCE_TO_FINISH_M) return false;
  return runner.points.some((point) => getDistanceM(point, mark) <= ON_LINE_RADIUS_M);
}

/** Whether the runner may uncover more soon. On a trail of marks alone, anyone may. */
export function isNearFront(lines: readonly LineProgress[], { points }: RunnerProgress): boolean {
  const position = points.at(-1);
  if (!position) return false;
  const isNearReachedEnd = ({ path, reachedRanges }: LineProgress) =>
    reachedRanges.some(
      ({ endM }) =>
        findNearestOffsetM(path, position, {
          radiusM: FRONT_RADIUS_M,
          minOffsetM: endM,
          maxOffsetM: endM,
        }) !== null,
    );
  return lines.length === 0 || lines.some(isNearReachedEnd);
}
