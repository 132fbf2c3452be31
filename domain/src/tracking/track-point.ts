import { z } from 'zod';
import { POSITION_STALE_AFTER_MS, SECOND_MS } from '../constants';
import { positionSchema } from '../geo/position';
import { getDistanceM, interpolatePosition } from '../geo/sphere';

/** Assumed for a fix that reports no accuracy. */
export const UNKNOWN_ACCURACY_M = 50;
/** Faster than any road vehicle. */
const MAX_POSSIBLE_SPEED_MPS = 70;

/** An unfiltered reading at epoch milliseconds `t`, with its horizontal `accuracy` in metres. */
export const fixSchema = positionSchema.extend({ t: z.number(), accuracy: z.number().min(0) });
export type Fix = z.infer<typeof fixSchema>;

/** A filtered position. No line or distance joins a point with `startsSegment` to the previous one. */
export const trackPointSchema = fixSchema.extend({ startsSegment: z.literal(true).optional() });
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const getElapsedSeconds = (from: Pick<Fix, 't'>, to: Pick<Fix, 't'>): number =>
  (to.t - from.t) / SECOND_MS;

export const isGap = (from: Fix, to: Fix): boolean => to.t - from.t > POSITION_STALE_AFTER_MS;

/** Whether `speedMps` covers the distance in the elapsed time, allowing twice each fix's accuracy. */
export function isReachable(from: Fix, to: Fix, speedMps = MAX_POSSIBLE_SPEED_MPS): boolean {
  return getDistanceM(from, to) <= speedMps * getElapsedSeconds(from, to) + 2 * (from.accuracy + to.accuracy);
}

/** An exponential moving average of position, whose time constant is proportional to `fix.accuracy`. */
export function updateMovingAverage(average: Fix, fix: Fix, secondsPerAccuracyM: number): Fix {
  const gain = 1 - Math.exp(-getElapsedSeconds(average, fix) / (secondsPerAccuracyM * fix.accuracy));
  return { ...fix, ...interpolatePosition(average, fix, gain) };
}
