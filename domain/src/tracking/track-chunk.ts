import { z } from 'zod';
import { idSchema } from '../ids';
import { decodeTrackPoints } from './track-codec';
import type { TrackPoint } from './track-point';

export const TRACK_CHUNK_MAX_LENGTH = 2_000;

/** The runner's state as of the last point. */
export const runnerTelemetrySchema = z.object({
  /** Distance over the whole run, so that a viewer needs no history to show it. */
  distanceM: z.number(),
  batteryPercent: z.number().nullable(),
  /** `finished` means that the runner is in. A track that is cut off out on trail never gets it. */
  activity: z.enum(['moving', 'standing', 'finished']),
});

/**
 * `runs/{run}/trackPoints/{userId}_{launchId}_{sequence}`: up to two minutes of one runner's points.
 * A chunk that the pack must not see has the same id in `privateTrackPoints`.
 * The stored document also has `uploadedAt`, a server timestamp by which the pack publisher finds changes.
 */
export const trackChunkSchema = runnerTelemetrySchema.extend({
  id: idSchema,
  userId: idSchema,
  startAt: z.number(),
  endAt: z.number(),
  /** The output of `encodeTrackPoints`. */
  points: z.string(),
});
export type TrackChunk = z.infer<typeof trackChunkSchema>;

/** Keeps the points that ascend in time within the chunk's bounds; the security rules check only those bounds. */
export function decodeChunk({
  points,
  startAt,
  endAt,
}: Pick<TrackChunk, 'points' | 'startAt' | 'endAt'>): TrackPoint[] {
  const validPoints: TrackPoint[] = [];
  for (const point of decodeTrackPoints(points)) {
    const previousTime = validPoints.at(-1)?.t ?? -Infinity;
    if (point.t > previousTime && point.t >= startAt && point.t <= endAt) validPoints.push(point);
  }
  return validPoints;
}
