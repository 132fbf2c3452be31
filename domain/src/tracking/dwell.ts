import { z } from 'zod';
import { positionSchema } from '../geo/position';
import { getDistanceM, interpolatePosition } from '../geo/sphere';
import { type Fix, fixSchema, getElapsedSeconds, updateMovingAverage } from './track-point';

/** The radius of a dwell, as a multiple of the accuracy. Averaged GPS drift rarely exceeds it. */
const RADIUS_FACTOR = 1.8;
const AVERAGING_SECONDS_PER_ACCURACY_M = 0.5;
const MIN_WALKING_SPEED_MPS = 0.55;

/** A stay, since time `t`, within the range of GPS drift around `center`. */
export const dwellSchema = z.object({
  t: z.number(),
  center: positionSchema,
  /** The number of positions averaged into `center`; 0 while the runner counts as moving. */
  sampleCount: z.number(),
  /** An exponential moving average of the fixes. */
  average: fixSchema,
});
export type Dwell = z.infer<typeof dwellSchema>;

export function createDwell(average: Fix): Dwell {
  return { t: average.t, center: { lat: average.lat, lng: average.lng }, sampleCount: 0, average };
}

export const isStanding = (dwell: Dwell): boolean => dwell.sampleCount > 0;

/** A runner is standing once the slowest walker would have left the radius, and until they leave it. */
export function updateDwell(dwell: Dwell, fix: Fix): Dwell {
  const average = updateMovingAverage(dwell.average, fix, AVERAGING_SECONDS_PER_ACCURACY_M);
  const radiusM = RADIUS_FACTOR * fix.accuracy;
  if (getDistanceM(dwell.center, average) > radiusM) return createDwell(average);
  if (!isStanding(dwell) && getElapsedSeconds(dwell, fix) < radiusM / MIN_WALKING_SPEED_MPS)
    return { ...dwell, average };
  const sampleCount = dwell.sampleCount + 1;
  return {
    t: dwell.t,
    center: interpolatePosition(dwell.center, average, 1 / sampleCount),
    sampleCount,
    average,
  };
}
