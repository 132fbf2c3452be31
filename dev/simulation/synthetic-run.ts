import { SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { getDestination } from '@packhorn/domain/geo/sphere';
import type { Fix } from '@packhorn/domain/tracking/track-point';

export type Random = () => number;

/** A stretch at constant speed and turn rate. */
export interface Leg {
  seconds: number;
  speedMps: number;
  /** The turn at the start of the leg. */
  turnDeg?: number;
  turnRateDegPerSecond?: number;
  accuracy?: number;
}

/** Standard deviations per axis, as multiples of the reported accuracy. */
export interface NoiseModel {
  driftFactor: number;
  driftTimeConstantS: number;
  whiteFactor: number;
}

export const TYPICAL_NOISE: NoiseModel = { driftFactor: 0.45, driftTimeConstantS: 30, whiteFactor: 0.1 };

/** A linear congruential generator of numbers in [0, 1). */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2_654_435_761);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

const sampleNormal = (random: Random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/** Exact fixes, one a second, heading east from `origin` until a leg turns. */
export function generateFixes(origin: Position & { t: number }, legs: readonly Leg[]): Fix[] {
  let fix: Fix = { lat: origin.lat, lng: origin.lng, t: origin.t, accuracy: legs[0]?.accuracy ?? 5 };
  let bearingDeg = 90;
  const fixes = [fix];
  for (const { seconds, speedMps, turnDeg = 0, turnRateDegPerSecond = 0, accuracy = 5 } of legs) {
    bearingDeg += turnDeg;
    for (let second = 0; second < seconds; second++) {
      bearingDeg += turnRateDegPerSecond;
      fix = { ...getDestination(fix, bearingDeg, speedMps), t: fix.t + SECOND_MS, accuracy };
      fixes.push(fix);
    }
  }
  return fixes;
}

/** A trail of bends, corners, out-and-back false trails and waits at checks. */
export function generateTrailLegs(random: Random, speedMps: number, accuracy: number): Leg[] {
  return Array.from({ length: 30 }, (): Leg => {
    const seconds = Math.round(20 + random() * 120);
    if (random() < 0.12) return { seconds, speedMps: 0, accuracy };
    return {
      seconds,
      speedMps: speedMps * (0.8 + random() * 0.4),
      turnDeg: random() < 0.12 ? 180 : (random() - 0.5) * 180,
      turnRateDegPerSecond: (random() - 0.5) * 1.5,
      accuracy,
    };
  });
}

/** Adds first-order Gauss-Markov drift and white noise to fixes that are one second apart. */
export function addNoise(fixes: readonly Fix[], random: Random, model = TYPICAL_NOISE): Fix[] {
  const retention = Math.exp(-1 / model.driftTimeConstantS);
  const advanceDrift = (drift: number) =>
    drift * retention + Math.sqrt(1 - retention ** 2) * sampleNormal(random);
  const sampleError = (drift: number) => drift * model.driftFactor + sampleNormal(random) * model.whiteFactor;
  let eastDrift = sampleNormal(random);
  let northDrift = sampleNormal(random);
  return fixes.map((fix) => {
    eastDrift = advanceDrift(eastDrift);
    northDrift = advanceDrift(northDrift);
    const shiftedEast = getDestination(fix, 90, sampleError(eastDrift) * fix.accuracy);
    return { ...fix, ...getDestination(shiftedEast, 0, sampleError(northDrift) * fix.accuracy) };
  });
}
