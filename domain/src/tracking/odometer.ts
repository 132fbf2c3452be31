import { z } from 'zod';
import { getDistanceM } from '../geo/sphere';
import { isGap, isReachable, type TrackPoint, trackPointSchema, updateMovingAverage } from './track-point';

// Summing every step would count GPS drift as distance, so the track is measured along longer chords.
// Each factor is a multiple of the accuracy.
const CHORD_LENGTH_FACTOR = 4;
/** A point is a corner when the detour through it is this much longer than the chord. */
const CORNER_DETOUR_FACTOR = 2.6;
const MIN_COUNTED_LENGTH_FACTOR = 2;
const AVERAGING_SECONDS_PER_ACCURACY_M = 0.25;
const MAX_CHORD_POINT_COUNT = 60;

export const odometerSchema = z.object({
  /** Includes the open chord, and never decreases. */
  distanceM: z.number(),
  closedChordsM: z.number(),
  /** The moving average at each point along the open chord. */
  chordPoints: z.array(trackPointSchema),
  lastPoint: trackPointSchema.nullable(),
});
export type Odometer = z.infer<typeof odometerSchema>;

export const createOdometer = (distanceM = 0): Odometer => ({
  distanceM,
  closedChordsM: distanceM,
  chordPoints: [],
  lastPoint: null,
});

export function continuesSegment(previous: TrackPoint | null, point: TrackPoint): boolean {
  return previous !== null && !point.startsSegment && !isGap(previous, point) && isReachable(previous, point);
}

function findCorner(start: TrackPoint, candidates: TrackPoint[], end: TrackPoint): TrackPoint | null {
  let corner: TrackPoint | null = null;
  let maxPathM = 0;
  const chordM = getDistanceM(start, end);
  for (const candidate of candidates) {
    const pathM = getDistanceM(start, candidate) + getDistanceM(candidate, end);
    if (
      pathM > maxPathM &&
      pathM - chordM > CORNER_DETOUR_FACTOR * Math.max(candidate.accuracy, end.accuracy)
    ) {
      corner = candidate;
      maxPathM = pathM;
    }
  }
  return corner;
}

/** Depends only on stored points, so the recorder and every reader of a track get the same distance. */
export function advanceOdometer(odometer: Odometer, lastPoint: TrackPoint): Odometer {
  const [start, ...innerPoints] = odometer.chordPoints;
  if (!start || !continuesSegment(odometer.lastPoint, lastPoint)) {
    return { ...createOdometer(odometer.distanceM), chordPoints: [lastPoint], lastPoint };
  }

  const point = updateMovingAverage(innerPoints.at(-1) ?? start, lastPoint, AVERAGING_SECONDS_PER_ACCURACY_M);
  const chordM = getDistanceM(start, point);
  const accuracy = Math.max(start.accuracy, point.accuracy);
  const chordPoints = [start, ...innerPoints.slice(-MAX_CHORD_POINT_COUNT), point];
  const end =
    findCorner(start, innerPoints, point) ?? (chordM >= CHORD_LENGTH_FACTOR * accuracy ? point : null);
  if (!end) {
    const openChordM = chordM >= MIN_COUNTED_LENGTH_FACTOR * accuracy ? chordM : 0;
    return {
      ...odometer,
      distanceM: Math.max(odometer.distanceM, odometer.closedChordsM + openChordM),
      chordPoints,
      lastPoint,
    };
  }

  const closedChordsM = odometer.closedChordsM + getDistanceM(start, end);
  return {
    distanceM: Math.max(odometer.distanceM, closedChordsM),
    closedChordsM,
    chordPoints: chordPoints.slice(chordPoints.indexOf(end)),
    lastPoint,
  };
}
