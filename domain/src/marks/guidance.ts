import type { Position } from '../geo/position';
import { getBearingDeg, getDistanceM } from '../geo/sphere';
import { findNearestOffsetM, type MeasuredPath } from '../trail/measured-path';
import { ON_LINE_RADIUS_M } from '../trail/progress';
import type { Mark } from './mark';
import { type MarkGroup, SAME_MARK_RADIUS_M } from './mark-groups';
import type { VisitTimes } from './visits';

/** Nearer than this to a check, the bearing from it is GPS noise. */
const MIN_CALL_DISTANCE_M = 25;
const MAX_CALL_DISTANCE_M = 400;

type Group = MarkGroup<Mark>;

/** The item with the highest score. An item whose score is -Infinity is never chosen. */
function findHighest<T>(items: readonly T[], getScore: (item: T) => number): T | null {
  let highest: T | null = null;
  let highestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > highestScore) [highest, highestScore] = [item, score];
  }
  return highest;
}

function getVisitTime({ marks }: Group, visitTimes: VisitTimes): number {
  return Math.max(...marks.map((mark) => visitTimes[mark.id] ?? -Infinity));
}

/** An official mark's own time is when it was laid, which says nothing about where the pack is. */
function getPackArrivalTime({ marks }: Group): number {
  return Math.max(...marks.map((mark) => (mark.official ? (mark.uncoveredAt ?? -Infinity) : mark.at)));
}

/**
 * Where a lost hasher can pick up the trail: the last mark they passed, else the last one the pack reached,
 * else the first one laid. Never a hazard, a false trail or a mark beside a false trail.
 */
export function findLastMark(groups: readonly Group[], visitTimes: VisitTimes): Group | null {
  const falseTrails = groups.filter(({ anchor }) => anchor.meaning === 'falseTrail');
  const candidates = groups.filter(
    ({ anchor }) =>
      anchor.meaning !== 'hazard' &&
      falseTrails.every((falseTrail) => getDistanceM(falseTrail.anchor, anchor) > SAME_MARK_RADIUS_M),
  );
  return (
    findHighest(candidates, (group) => getVisitTime(group, visitTimes)) ??
    findHighest(candidates, getPackArrivalTime) ??
    findHighest(candidates, ({ anchor }) => -anchor.at)
  );
}

/** The group that the user stands at; of several, the one marked last. */
export function findGroupAt(groups: readonly Group[], position: Position): Group | null {
  const nearGroups = groups.filter(({ anchor }) => getDistanceM(anchor, position) <= SAME_MARK_RADIUS_M);
  return findHighest(nearGroups, ({ marks }) => Math.max(...marks.map((mark) => mark.at)));
}

/** Prefers the first half of the path, so that the start of a loop is not taken for its end. */
function findEarliestOffsetM(path: MeasuredPath, position: Position): number | null {
  return (
    findNearestOffsetM(path, position, { radiusM: ON_LINE_RADIUS_M, maxOffsetM: path.lengthM / 2 }) ??
    findNearestOffsetM(path, position, { radiusM: ON_LINE_RADIUS_M })
  );
}

export interface NextStop {
  group: Group;
  distanceM: number;
  /** False when `distanceM` is a straight line. */
  isAlongTrail: boolean;
}

/** `distanceM` is Infinity when the stop lies behind `position` on every line that holds both. */
function measureStop(group: Group, paths: readonly MeasuredPath[], position: Position): NextStop {
  const distancesM = paths.flatMap((path) => {
    const ownOffsetM = findEarliestOffsetM(path, position);
    if (ownOffsetM === null || findEarliestOffsetM(path, group.anchor) === null) return [];
    const stopOffsetM = findNearestOffsetM(path, group.anchor, {
      radiusM: ON_LINE_RADIUS_M,
      minOffsetM: ownOffsetM,
    });
    return (stopOffsetM ?? Infinity) - ownOffsetM;
  });
  const isAlongTrail = distancesM.length > 0;
  return {
    group,
    isAlongTrail,
    distanceM: isAlongTrail ? Math.min(...distancesM) : getDistanceM(position, group.anchor),
  };
}

/** The nearest stop that the user has not been to and that is not behind them. */
export function findNextStop(
  groups: readonly Group[],
  paths: readonly MeasuredPath[],
  position: Position,
  visitTimes: VisitTimes,
): NextStop | null {
  const stops = groups
    .filter((group) => group.anchor.meaning === 'stop' && getVisitTime(group, visitTimes) === -Infinity)
    .map((group) => measureStop(group, paths, position));
  return findHighest(stops, (stop) => -stop.distanceM);
}

/** The check that the user passed last, while it is close by and nobody has called it. */
export function findUncalledCheck(
  groups: readonly Group[],
  position: Position,
  visitTimes: VisitTimes,
): Group | null {
  const checks = groups.filter(({ anchor }) => anchor.meaning === 'check');
  const lastCheck = findHighest(checks, (group) => getVisitTime(group, visitTimes));
  if (!lastCheck || lastCheck.call) return null;
  return getDistanceM(lastCheck.anchor, position) <= MAX_CALL_DISTANCE_M ? lastCheck : null;
}

/** The bearing from a check to someone who found the trail, or null when they are too near or too far to tell. */
export function getCallBearingDeg(check: Position, caller: Position): number | null {
  const distanceM = getDistanceM(check, caller);
  if (distanceM < MIN_CALL_DISTANCE_M || distanceM > MAX_CALL_DISTANCE_M) return null;
  return Math.round(getBearingDeg(check, caller));
}
