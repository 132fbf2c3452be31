import { z } from 'zod';
import {
  MAX_CLOCK_SKEW_MS,
  MOVING_POINT_INTERVAL_MS,
  STILL_POINT_INTERVAL_MS,
  TRACK_CHUNK_DURATION_MS,
} from '../constants';
import { getDistanceM } from '../geo/sphere';
import type { TrackChunk } from './track-chunk';
import { encodeTrackPoints } from './track-codec';
import { type Fix, trackPointSchema } from './track-point';

const MIN_MOVEMENT_M = 5;

export const recorderSchema = z.object({
  userId: z.string(),
  launchId: z.string(),
  chunkSequence: z.number(),
  chunkPoints: z.array(trackPointSchema),
  distanceM: z.number(),
});
/** The state that turns one runner's fixes into track chunks. */
export type Recorder = z.infer<typeof recorderSchema>;

export function createRecorder(userId: string, launchId: string): Recorder {
  return { userId, launchId, chunkSequence: 0, chunkPoints: [], distanceM: 0 };
}

/** Returns the next state and, when the fix is kept, the chunk that it extended. */
export function recordFix(
  recorder: Recorder,
  fix: Fix,
  now: number,
): { recorder: Recorder; chunk: TrackChunk | null } {
  const lastPoint = recorder.chunkPoints.at(-1);
  const stepM = lastPoint ? getDistanceM(lastPoint, fix) : 0;
  const isMoving = stepM > Math.max(MIN_MOVEMENT_M, fix.accuracy);
  const intervalMs = isMoving ? MOVING_POINT_INTERVAL_MS : STILL_POINT_INTERVAL_MS;
  if (fix.t > now + MAX_CLOCK_SKEW_MS || (lastPoint && fix.t - lastPoint.t < intervalMs)) {
    return { recorder, chunk: null };
  }

  const chunkStartAt = recorder.chunkPoints[0]?.t ?? fix.t;
  const isChunkFull = fix.t - chunkStartAt >= TRACK_CHUNK_DURATION_MS;
  const next: Recorder = {
    ...recorder,
    chunkSequence: recorder.chunkSequence + (isChunkFull ? 1 : 0),
    chunkPoints: isChunkFull ? [fix] : [...recorder.chunkPoints, fix],
    distanceM: recorder.distanceM + (isMoving ? stepM : 0),
  };
  const chunk: TrackChunk = {
    id: `${next.userId}_${next.launchId}_${next.chunkSequence}`,
    userId: next.userId,
    startAt: isChunkFull ? fix.t : chunkStartAt,
    endAt: fix.t,
    points: encodeTrackPoints(next.chunkPoints),
    distanceM: Math.round(next.distanceM),
    batteryPercent: null,
    activity: isMoving ? 'moving' : 'standing',
  };
  return { recorder: next, chunk };
}
