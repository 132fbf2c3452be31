import { z } from 'zod';
import { getDistanceM, interpolatePosition } from '../geo/sphere';
import { type Fix, fixSchema, getElapsedSeconds } from './track-point';

const MEAN_TIME_CONSTANT_S = 20;
const HOP_TIME_CONSTANT_S = 120;
/** A deviation that this acceleration explains is a turn, not noise. */
const TURN_ACCELERATION_MPS2 = 1;
/** A deviation this many times the mean is a hop, as between two Wi-Fi positions. */
const HOP_DEVIATION_FACTOR = 4;
const ACCURACY_PER_MEAN_DEVIATION = 1.2;
const ACCURACY_PER_HOP_LENGTH = 0.75;

/** The measured noise of recent fixes, for receivers that report a better accuracy than they deliver. */
export const jitterSchema = z.object({
  /** The mean deviation of a fix from the line between its neighbours. */
  meanM: z.number(),
  /** The length of recent hops, decaying with time. */
  hopM: z.number(),
  lastTwoFixes: z.array(fixSchema),
});
export type Jitter = z.infer<typeof jitterSchema>;

export const createJitter = (fix: Fix): Jitter => ({ meanM: fix.accuracy, hopM: 0, lastTwoFixes: [fix] });

export function updateJitter(jitter: Jitter, fix: Fix): Jitter {
  const [first, middle] = jitter.lastTwoFixes;
  if (!first || !middle) return { ...jitter, lastTwoFixes: [...jitter.lastTwoFixes, fix] };

  const secondsBefore = getElapsedSeconds(first, middle);
  const secondsAfter = getElapsedSeconds(middle, fix);
  const expected = interpolatePosition(first, fix, secondsBefore / (secondsBefore + secondsAfter));
  const turnDeviationM = (TURN_ACCELERATION_MPS2 * secondsBefore * secondsAfter) / 2;
  const deviationM = Math.max(0, getDistanceM(expected, middle) - turnDeviationM);
  // The fix before a hop deviates by half the hop's length.
  const hopM = deviationM > HOP_DEVIATION_FACTOR * jitter.meanM ? 2 * deviationM : 0;
  return {
    meanM: deviationM + (jitter.meanM - deviationM) * Math.exp(-secondsAfter / MEAN_TIME_CONSTANT_S),
    hopM: Math.max(hopM, jitter.hopM * Math.exp(-secondsAfter / HOP_TIME_CONSTANT_S)),
    lastTwoFixes: [middle, fix],
  };
}

/** The accuracy that `fix` really has. */
export function correctAccuracy(fix: Fix, { meanM, hopM }: Jitter): number {
  return Math.max(fix.accuracy, meanM * ACCURACY_PER_MEAN_DEVIATION, hopM * ACCURACY_PER_HOP_LENGTH);
}
