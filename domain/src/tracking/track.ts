import type { Position } from '../geo/position';
import { advanceOdometer, continuesSegment, createOdometer } from './odometer';
import { isAtFinish } from './on-inn';
import { decodeChunk, type TrackChunk } from './track-chunk';
import { encodeTrackPoints } from './track-codec';
import type { TrackPoint } from './track-point';

export interface Track {
  /** Points in time order; a new segment begins after each gap, restart or impossible jump. */
  segments: TrackPoint[][];
  distanceM: number;
}

/** Builds the drawable track of one runner from stored points in any order. */
export function buildTrack(points: readonly TrackPoint[]): Track {
  const segments: TrackPoint[][] = [];
  let odometer = createOdometer();
  for (const point of [...points].sort((a, b) => a.t - b.t)) {
    if (point.t === odometer.lastPoint?.t) continue;
    if (!continuesSegment(odometer.lastPoint, point)) segments.push([]);
    segments.at(-1)?.push(point);
    odometer = advanceOdometer(odometer, point);
  }
  return { segments, distanceM: odometer.distanceM };
}

export function buildTrackFromChunks(chunks: readonly TrackChunk[]): Track {
  return buildTrack(chunks.flatMap(decodeChunk));
}

/** The time that the segments cover, which excludes gaps. */
export function getTrackedDurationMs({ segments }: Track): number {
  return segments.reduce((total, segment) => total + (segment.at(-1)?.t ?? 0) - (segment[0]?.t ?? 0), 0);
}

/** Removes the points after `finishTime`, and finishes a runner who was at `start` by then. Returns null when no point remains. */
export function truncateChunk(
  chunk: TrackChunk,
  finishTime: number,
  start: Position | null,
): TrackChunk | null {
  if (chunk.endAt <= finishTime) return chunk;
  const points = decodeChunk(chunk);
  const keptPoints = points.filter((point) => point.t <= finishTime);
  const lastPoint = keptPoints.at(-1);
  if (!lastPoint) return null;
  const removedDistanceM = buildTrack(points).distanceM - buildTrack(keptPoints).distanceM;
  return {
    ...chunk,
    endAt: lastPoint.t,
    points: encodeTrackPoints(keptPoints),
    distanceM: Math.max(0, Math.round(chunk.distanceM - removedDistanceM)),
    activity: isAtFinish({ start, onInn: null }, lastPoint) ? 'finished' : chunk.activity,
  };
}
