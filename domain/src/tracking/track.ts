import { groupBy } from '../collections';
import { POSITION_STALE_AFTER_MS } from '../constants';
import { getPathLengthM } from '../geo/sphere';
import type { TrackChunk } from './track-chunk';
import { decodeTrackPoints } from './track-codec';
import type { TrackPoint } from './track-point';

export interface Track {
  /** Points in time order; a new segment begins after each gap. */
  segments: TrackPoint[][];
  distanceM: number;
}

/** Builds the drawable track of one runner from stored points in any order. */
export function buildTrack(points: readonly TrackPoint[]): Track {
  const segments: TrackPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of [...points].sort((a, b) => a.t - b.t)) {
    if (point.t - previousTime > POSITION_STALE_AFTER_MS) segments.push([]);
    segments.at(-1)?.push(point);
    previousTime = point.t;
  }
  return { segments, distanceM: segments.reduce((total, segment) => total + getPathLengthM(segment), 0) };
}

export function buildTracksByUser(chunks: readonly TrackChunk[]): Map<string, Track> {
  const tracks = new Map<string, Track>();
  for (const [userId, userChunks] of groupBy(chunks, (chunk) => chunk.userId)) {
    tracks.set(userId, buildTrack(userChunks.flatMap((chunk) => decodeTrackPoints(chunk.points))));
  }
  return tracks;
}
