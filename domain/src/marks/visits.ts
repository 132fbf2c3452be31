import { SECOND_MS } from '../constants';
import { getDistanceM } from '../geo/sphere';
import type { Fix } from '../tracking/track-point';
import { MAX_USABLE_ACCURACY_M } from '../trail/progress';
import type { Mark } from './mark';
import { SAME_MARK_RADIUS_M } from './mark-groups';

const VISIT_RADIUS_M = 30;
/** About 15 s of warning at running speed. */
export const HAZARD_RADIUS_M = 50;
/** Standing at a mark refreshes its time only this often, to save writes to disk. */
const VISIT_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** When the user was last at each mark, by mark id. */
export type VisitTimes = Record<string, number>;

/** Returns the same object when nothing changed. */
export function recordVisits(visitTimes: VisitTimes, marks: readonly Mark[], fix: Fix): VisitTimes {
  if (fix.accuracy > MAX_USABLE_ACCURACY_M) return visitTimes;
  const visitedMarks = marks.filter(
    (mark) =>
      fix.t - (visitTimes[mark.id] ?? -Infinity) >= VISIT_REFRESH_INTERVAL_MS &&
      getDistanceM(fix, mark) <= (mark.meaning === 'hazard' ? HAZARD_RADIUS_M : VISIT_RADIUS_M),
  );
  if (visitedMarks.length === 0) return visitTimes;
  return { ...visitTimes, ...Object.fromEntries(visitedMarks.map((mark) => [mark.id, fix.t])) };
}

/** A hazard that the user has neared for the first time. Several marks of one hazard count as one. */
export function findNewHazard(
  marks: readonly Mark[],
  userId: string,
  previousVisits: VisitTimes,
  currentVisits: VisitTimes,
): Mark | undefined {
  const hazards = marks.filter((mark) => mark.meaning === 'hazard');
  const knownHazards = hazards.filter(
    (mark) => mark.userId === userId || previousVisits[mark.id] !== undefined,
  );
  const isKnown = (hazard: Mark) =>
    knownHazards.some(
      (known) => known.typeId === hazard.typeId && getDistanceM(known, hazard) <= SAME_MARK_RADIUS_M,
    );
  return hazards.find((hazard) => currentVisits[hazard.id] !== undefined && !isKnown(hazard));
}
