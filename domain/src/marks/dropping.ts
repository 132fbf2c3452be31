import { SECOND_MS } from '../constants';
import { getDistanceM } from '../geo/sphere';
import type { Run } from '../runs/run';
import { isTrackingOpen } from '../runs/run-status';
import type { Fix } from '../tracking/track-point';
import { MAX_USABLE_ACCURACY_M } from '../trail/progress';
import type { Mark } from './mark';

/** A runner covers about 15 m in this time. */
const LIVE_FIX_MAX_AGE_MS = 4 * SECOND_MS;
const REPEAT_WINDOW_MS = 10 * SECOND_MS;
const REPEAT_RADIUS_M = 50;

export function isLiveFix(fix: Fix, now: number): boolean {
  return Math.abs(now - fix.t) <= LIVE_FIX_MAX_AGE_MS && fix.accuracy <= MAX_USABLE_ACCURACY_M;
}

/** Hares mark at any time, and the pack while tracking is open, except a former hare who is still concealed. */
export function isMarkingOpen(run: Run, userId: string, now: number): boolean {
  if (run.hareIds.includes(userId)) return run.cancelledAt === null;
  return isTrackingOpen(run, now) && !run.concealedHareIds.includes(userId);
}

/** Whether `candidate` is a second tap for a mark that its owner has only just dropped. */
export function isRepeatedMark(
  candidate: Pick<Mark, 'userId' | 'typeId' | 'at' | 'lat' | 'lng'>,
  marks: readonly Mark[],
): boolean {
  return marks.some(
    (mark) =>
      mark.userId === candidate.userId &&
      mark.typeId === candidate.typeId &&
      Math.abs(candidate.at - mark.at) <= REPEAT_WINDOW_MS &&
      getDistanceM(mark, candidate) <= REPEAT_RADIUS_M,
  );
}
