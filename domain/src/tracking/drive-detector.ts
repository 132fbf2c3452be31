import { z } from 'zod';
import { getDistanceM } from '../geo/sphere';
import { type Sample, sampleSchema } from './fix-filter';
import { getElapsedSeconds, isGap, isReachable, type TrackPoint, trackPointSchema } from './track-point';

/**
 * Covering `distanceM` at more than `speedMps` is a drive.
 * Below `minMovingSpeedMps` the user counts as waiting, which for a cyclist includes walking.
 */
const RUNNER_LIMITS = { speedMps: 7.5, distanceM: 600, minMovingSpeedMps: 1 };
const CONFIRMED_RUNNER_LIMITS = { ...RUNNER_LIMITS, speedMps: 6.2 };
const CYCLIST_LIMITS = { speedMps: 12.5, distanceM: 2_000, minMovingSpeedMps: 2 };
type Limits = typeof RUNNER_LIMITS;

/** The runner's limits apply after this distance, unless enough of it was at cycling speed. */
const MIN_CLASSIFICATION_DISTANCE_M = 1_500;
/** After this distance a runner stays a runner, so that slow traffic cannot pass for cycling. */
const FINAL_CLASSIFICATION_DISTANCE_M = 3_000;
const MIN_CYCLING_DISTANCE_M = 200;
const MIN_CYCLING_SPEED_MPS = 5.8;
/** With a worse accuracy, drift alone can look like speed. */
const MAX_RELIABLE_ACCURACY_M = 40;

/** Withheld samples are released after moving slowly this long, or after a wait longer than a red light. */
const RELEASE_AFTER_MOVING_S = 45;
const RELEASE_AFTER_WAITING_S = 150;
/** After this fraction of `distanceM`, waiting may be parking: it releases nothing, and a long wait confirms the drive. */
const PROBABLE_DRIVE_FRACTION = 0.3;
const PROBABLE_DRIVE_TIMEOUT_S = 900;

export const driveDetectorSchema = z.object({
  lastPoint: trackPointSchema.nullable(),
  slowDistanceM: z.number(),
  cyclingDistanceM: z.number(),
  /** Set from the first fast sample until the drive is confirmed or ruled out. */
  suspectedDrive: z
    .object({
      samples: z.array(sampleSchema),
      fastDistanceM: z.number(),
      /** From 0 at the last fast sample to 1, when `samples` are released. */
      releaseProgress: z.number(),
    })
    .nullable(),
  isDriving: z.boolean(),
});
export type DriveDetector = z.infer<typeof driveDetectorSchema>;

export const INITIAL_DRIVE_DETECTOR: DriveDetector = {
  lastPoint: null,
  slowDistanceM: 0,
  cyclingDistanceM: 0,
  suspectedDrive: null,
  isDriving: false,
};

interface Step {
  distanceM: number;
  seconds: number;
  speedMps: number;
  isReliable: boolean;
}

function measureStep(lastPoint: TrackPoint | null, { point, speedMps }: Sample): Step {
  const isReliable = point.accuracy <= MAX_RELIABLE_ACCURACY_M;
  const emptyStep = { distanceM: 0, seconds: 0, speedMps: 0, isReliable };
  if (!lastPoint) return emptyStep;
  const distanceM = getDistanceM(lastPoint, point);
  const seconds = getElapsedSeconds(lastPoint, point);
  if (!point.startsSegment) return { distanceM, seconds, speedMps, isReliable };
  // A drive can lie within a gap, whereas any other new segment corrects a wrong position.
  const isTravel = isReliable && isGap(lastPoint, point) && isReachable(lastPoint, point);
  return isTravel ? { distanceM, seconds, speedMps: distanceM / seconds, isReliable } : emptyStep;
}

function getLimits({ slowDistanceM, cyclingDistanceM }: DriveDetector, step: Step): Limits {
  const isRunner =
    slowDistanceM >= MIN_CLASSIFICATION_DISTANCE_M && cyclingDistanceM < MIN_CYCLING_DISTANCE_M;
  if (!isRunner) return CYCLIST_LIMITS;
  if (!step.isReliable) return { ...RUNNER_LIMITS, speedMps: CYCLIST_LIMITS.speedMps };
  return slowDistanceM >= FINAL_CLASSIFICATION_DISTANCE_M ? CONFIRMED_RUNNER_LIMITS : RUNNER_LIMITS;
}

function addSlowStep(detector: DriveDetector, { distanceM, speedMps, isReliable }: Step): DriveDetector {
  const isCycling =
    isReliable &&
    speedMps >= MIN_CYCLING_SPEED_MPS &&
    detector.slowDistanceM < FINAL_CLASSIFICATION_DISTANCE_M;
  return {
    ...detector,
    slowDistanceM: detector.slowDistanceM + distanceM,
    cyclingDistanceM: detector.cyclingDistanceM + (isCycling ? distanceM : 0),
  };
}

/** Withholds samples from the first fast one onwards, so that no part of a drive is published before it is confirmed. */
export function detectDrive(
  previous: DriveDetector,
  sample: Sample,
): { detector: DriveDetector; releasedSamples: Sample[] } {
  const step = measureStep(previous.lastPoint, sample);
  const limits = getLimits(previous, step);
  const detector = { ...previous, lastPoint: sample.point };
  const { suspectedDrive } = detector;
  const samples = [...(suspectedDrive?.samples ?? []), sample];

  if (detector.isDriving || step.speedMps > limits.speedMps) {
    const fastDistanceM = (suspectedDrive?.fastDistanceM ?? 0) + step.distanceM;
    const isDriving = detector.isDriving || fastDistanceM >= limits.distanceM;
    return {
      detector: { ...detector, isDriving, suspectedDrive: { samples, fastDistanceM, releaseProgress: 0 } },
      releasedSamples: [],
    };
  }
  if (!suspectedDrive) return { detector: addSlowStep(detector, step), releasedSamples: samples };

  const isWaiting = sample.isStanding || step.speedMps < limits.minMovingSpeedMps;
  if (isWaiting && suspectedDrive.fastDistanceM >= PROBABLE_DRIVE_FRACTION * limits.distanceM) {
    const isDriving =
      getElapsedSeconds((samples[0] ?? sample).point, sample.point) >= PROBABLE_DRIVE_TIMEOUT_S;
    return {
      detector: { ...detector, isDriving, suspectedDrive: { ...suspectedDrive, samples } },
      releasedSamples: [],
    };
  }

  const releaseAfterSeconds = isWaiting ? RELEASE_AFTER_WAITING_S : RELEASE_AFTER_MOVING_S;
  const releaseProgress = suspectedDrive.releaseProgress + step.seconds / releaseAfterSeconds;
  if (releaseProgress >= 1)
    return { detector: { ...detector, suspectedDrive: null }, releasedSamples: samples };
  return {
    detector: { ...detector, suspectedDrive: { ...suspectedDrive, samples, releaseProgress } },
    releasedSamples: [],
  };
}
