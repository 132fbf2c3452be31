import { z } from 'zod';
import { MOVING_POINT_INTERVAL_MS, STILL_POINT_INTERVAL_MS } from '../constants';
import { createDwell, dwellSchema, isStanding, updateDwell } from './dwell';
import { INITIAL_SCREENING, type RejectionReason, screenFix, screeningSchema } from './fix-screening';
import { correctAccuracy, createJitter, jitterSchema, updateJitter } from './jitter';
import { createEstimate, estimateSchema, getSpeedMps, updateEstimate } from './kalman-filter';
import { quantizePoint } from './track-codec';
import { type Fix, trackPointSchema } from './track-point';

const MIN_ACCURACY_M = 3;
/** Fixes do not arrive on exact seconds. */
const INTERVAL_TOLERANCE_MS = 250;

const segmentSchema = z.object({
  estimate: estimateSchema,
  jitter: jitterSchema,
  dwell: dwellSchema,
  lastPoint: trackPointSchema.nullable(),
});
type Segment = z.infer<typeof segmentSchema>;

export const fixFilterSchema = z.object({ screening: screeningSchema, segment: segmentSchema.nullable() });
export type FixFilter = z.infer<typeof fixFilterSchema>;

export const INITIAL_FIX_FILTER: FixFilter = { screening: INITIAL_SCREENING, segment: null };

/** A track point with the runner's motion at that time. */
export const sampleSchema = z.object({
  point: trackPointSchema,
  speedMps: z.number(),
  isStanding: z.boolean(),
});
export type Sample = z.infer<typeof sampleSchema>;

interface FilterResult {
  filter: FixFilter;
  samples: Sample[];
  rejections: RejectionReason[];
}

function createSegment(fix: Fix): Segment {
  const estimate = createEstimate({ ...fix, accuracy: Math.max(fix.accuracy, MIN_ACCURACY_M) });
  return { estimate, jitter: createJitter(fix), dwell: createDwell(fix), lastPoint: null };
}

function extendSegment(segment: Segment, fix: Fix): Segment {
  const jitter = updateJitter(segment.jitter, fix);
  const accuracy = Math.max(correctAccuracy(fix, jitter), MIN_ACCURACY_M);
  const estimate = updateEstimate(segment.estimate, { ...fix, accuracy });
  return {
    ...segment,
    estimate,
    jitter,
    dwell: updateDwell(segment.dwell, { ...fix, accuracy: Math.max(accuracy, estimate.accuracy) }),
  };
}

function isSampleDue({ estimate, dwell, lastPoint }: Segment): boolean {
  const intervalMs = isStanding(dwell) ? STILL_POINT_INTERVAL_MS : MOVING_POINT_INTERVAL_MS;
  return !lastPoint || estimate.t - lastPoint.t >= intervalMs - INTERVAL_TOLERANCE_MS;
}

/** A standing runner repeats the last position, so drift draws no line and adds no distance. */
function createSample({ estimate, dwell, lastPoint }: Segment): Sample {
  const { lat, lng } = lastPoint && isStanding(dwell) ? lastPoint : estimate;
  const point = quantizePoint({ t: estimate.t, lat, lng, accuracy: estimate.accuracy });
  return {
    point: lastPoint ? point : { ...point, startsSegment: true },
    speedMps: getSpeedMps(estimate),
    isStanding: isStanding(dwell),
  };
}

/** Screens, smooths and thins fixes. Each fix ends up as one sample or one rejection, possibly in a later call. */
export function filterFix(filter: FixFilter, fix: Fix, now: number): FilterResult {
  const speedMps = filter.segment ? getSpeedMps(filter.segment.estimate) : 0;
  const { screening, acceptedFixes, startsSegment, rejections } = screenFix(
    filter.screening,
    fix,
    speedMps,
    now,
  );
  const samples: Sample[] = [];
  let segment = startsSegment ? null : filter.segment;
  for (const acceptedFix of acceptedFixes) {
    segment = segment ? extendSegment(segment, acceptedFix) : createSegment(acceptedFix);
    if (isSampleDue(segment)) {
      const sample = createSample(segment);
      samples.push(sample);
      segment = { ...segment, lastPoint: sample.point };
    } else {
      rejections.push(isStanding(segment.dwell) ? 'standing' : 'tooSoon');
    }
  }
  return { filter: { screening, segment }, samples, rejections };
}
