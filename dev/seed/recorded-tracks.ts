import { splitIntoBatches } from '@packhorn/domain/collections';
import { MOVING_POINT_INTERVAL_MS, SECOND_MS, TRACK_CHUNK_DURATION_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { buildTrack } from '@packhorn/domain/tracking/track';
import type { TrackChunk } from '@packhorn/domain/tracking/track-chunk';
import { encodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import type { TrackPoint } from '@packhorn/domain/tracking/track-point';
import type { Firestore } from 'firebase-admin/firestore';
import { DEFAULT_POSITION } from './builders';

const POINTS_PER_CHUNK = TRACK_CHUNK_DURATION_MS / MOVING_POINT_INTERVAL_MS;

export interface RecordedTrack {
  userId: string;
  hashName?: string;
  startAt: number;
  endAt: number;
  hasStopped?: boolean;
  /** By default the runner heads east from the default position at 3 m/s. */
  getPosition?: (elapsedSeconds: number) => Position;
}

const getEastboundPosition = (elapsedSeconds: number) =>
  getDestination(DEFAULT_POSITION, 90, 3 * elapsedSeconds);

function buildPoints({ startAt, endAt, getPosition = getEastboundPosition }: RecordedTrack): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (let t = startAt; t <= endAt; t += MOVING_POINT_INTERVAL_MS) {
    points.push({ ...getPosition((t - startAt) / SECOND_MS), t, accuracy: 5 });
  }
  return points;
}

export function buildRecordedChunks(track: RecordedTrack): TrackChunk[] {
  const points = buildPoints(track);
  return splitIntoBatches(points, POINTS_PER_CHUNK).map((chunkPoints, index, batches) => ({
    id: `${track.userId}_seed_${index}`,
    userId: track.userId,
    startAt: chunkPoints[0]?.t ?? track.startAt,
    endAt: chunkPoints.at(-1)?.t ?? track.endAt,
    points: encodeTrackPoints(chunkPoints),
    distanceM: Math.round(buildTrack(points.slice(0, (index + 1) * POINTS_PER_CHUNK)).distanceM),
    batteryPercent: null,
    activity: track.hasStopped && index === batches.length - 1 ? 'finished' : 'moving',
  }));
}

/** Writes the runner's chunks and their entry in the pack list. */
export async function saveRecordedTrack(db: Firestore, runId: string, track: RecordedTrack): Promise<void> {
  const { userId, hashName = 'Just Fictional' } = track;
  const batch = db.batch();
  batch.set(
    db.doc(`runs/${runId}/packMembers/${userId}`),
    { userId, hashName, hasTracked: true },
    { merge: true },
  );
  for (const { id, ...fields } of buildRecordedChunks(track)) {
    batch.set(db.doc(`runs/${runId}/trackPoints/${id}`), fields);
  }
  await batch.commit();
}
