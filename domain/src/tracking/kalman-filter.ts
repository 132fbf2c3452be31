import { z } from 'zod';
import { getBearingDeg, getDestination, getDistanceM, toDegrees, toRadians } from '../geo/sphere';
import { type Fix, fixSchema, getElapsedSeconds } from './track-point';

/** The variance that velocity gains each second, in m²/s³. */
const PROCESS_NOISE = 0.2;
const INITIAL_VELOCITY_VARIANCE = 25;
const ACCURACY_TIME_CONSTANT_S = 5;

/** A constant-velocity estimate. Both axes share one covariance, and `accuracy` averages the recent fixes'. */
export const estimateSchema = fixSchema.extend({
  eastMps: z.number(),
  northMps: z.number(),
  positionVariance: z.number(),
  velocityVariance: z.number(),
  covariance: z.number(),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const getSpeedMps = (estimate: Estimate): number => Math.hypot(estimate.eastMps, estimate.northMps);

export function createEstimate(fix: Fix): Estimate {
  return {
    ...fix,
    eastMps: 0,
    northMps: 0,
    positionVariance: fix.accuracy ** 2,
    velocityVariance: INITIAL_VELOCITY_VARIANCE,
    covariance: 0,
  };
}

function predictVariances({ positionVariance, velocityVariance, covariance }: Estimate, seconds: number) {
  return {
    positionVariance:
      positionVariance +
      2 * seconds * covariance +
      seconds ** 2 * velocityVariance +
      (PROCESS_NOISE * seconds ** 3) / 3,
    covariance: covariance + seconds * velocityVariance + (PROCESS_NOISE * seconds ** 2) / 2,
    velocityVariance: velocityVariance + PROCESS_NOISE * seconds,
  };
}

/** Works in metres east and north of `estimate`, so the antimeridian needs no special case. */
export function updateEstimate(estimate: Estimate, fix: Fix): Estimate {
  const seconds = getElapsedSeconds(estimate, fix);
  const predicted = predictVariances(estimate, seconds);
  const residualVariance = predicted.positionVariance + fix.accuracy ** 2;
  const positionGain = predicted.positionVariance / residualVariance;
  const velocityGain = predicted.covariance / residualVariance;

  const distanceM = getDistanceM(estimate, fix);
  const bearing = toRadians(getBearingDeg(estimate, fix));
  const eastResidualM = distanceM * Math.sin(bearing) - estimate.eastMps * seconds;
  const northResidualM = distanceM * Math.cos(bearing) - estimate.northMps * seconds;
  const eastM = estimate.eastMps * seconds + positionGain * eastResidualM;
  const northM = estimate.northMps * seconds + positionGain * northResidualM;
  const accuracyGain = 1 - Math.exp(-seconds / ACCURACY_TIME_CONSTANT_S);

  return {
    ...getDestination(estimate, toDegrees(Math.atan2(eastM, northM)), Math.hypot(eastM, northM)),
    t: fix.t,
    accuracy: estimate.accuracy + accuracyGain * (fix.accuracy - estimate.accuracy),
    eastMps: estimate.eastMps + velocityGain * eastResidualM,
    northMps: estimate.northMps + velocityGain * northResidualM,
    positionVariance: (1 - positionGain) * predicted.positionVariance,
    velocityVariance: predicted.velocityVariance - velocityGain * predicted.covariance,
    covariance: (1 - positionGain) * predicted.covariance,
  };
}
