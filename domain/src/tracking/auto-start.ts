import { MINUTE_MS } from '../constants';
import { getDistanceM } from '../geo/sphere';
import type { Run } from '../runs/run';
import { isTrackingOpen } from '../runs/run-status';
import { findFixDefect } from './fix-screening';
import type { Fix } from './track-point';

export const AUTO_START_RADIUS_M = 300;
/** Auto-start applies this long before and after the start time. */
export const AUTO_START_WINDOW_MS = 30 * MINUTE_MS;
const MAX_ARMING_ACCURACY_M = AUTO_START_RADIUS_M / 2;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export type AutoStartStatus =
  | 'off'
  | 'disarmed'
  | 'tooLate'
  | 'notGoing'
  | 'noPermission'
  | 'noStart'
  | 'tooEarly'
  | 'noFix'
  | 'inaccurate'
  | 'tooFar'
  | 'armed'
  /** Tracking should start now. */
  | 'due';

export interface AutoStartConditions {
  isEnabled: boolean;
  /** True once the user has tracked in this run. */
  isDisarmed: boolean;
  isGoing: boolean;
  hasPermission: boolean;
  fix: Fix | null;
}

export function getAutoStartStatus(run: Run, conditions: AutoStartConditions, now: number): AutoStartStatus {
  const { fix } = conditions;
  if (!conditions.isEnabled) return 'off';
  if (conditions.isDisarmed) return 'disarmed';
  const isTooEarly = now < run.startAt - AUTO_START_WINDOW_MS;
  if (now > run.startAt + AUTO_START_WINDOW_MS || (!isTooEarly && !isTrackingOpen(run, now)))
    return 'tooLate';
  if (!conditions.isGoing) return 'notGoing';
  if (!conditions.hasPermission) return 'noPermission';
  if (!run.start) return 'noStart';
  if (isTooEarly) return 'tooEarly';
  if (!fix || now - fix.t > MAX_FIX_AGE_MS) return 'noFix';
  if (fix.accuracy > MAX_ARMING_ACCURACY_M || findFixDefect(fix, now)) return 'inaccurate';
  if (getDistanceM(run.start, fix) > AUTO_START_RADIUS_M) return 'tooFar';
  return now >= run.startAt || run.manuallyStartedAt !== undefined ? 'due' : 'armed';
}
