import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import type { Firestore } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';

export async function readLastChunk(
  db: Firestore,
  runId: string,
  userId: string,
): Promise<TrackChunk | undefined> {
  const query = db
    .doc(`runs/${runId}`)
    .collection('trackPoints')
    .where('userId', '==', userId)
    .orderBy('endAt', 'desc')
    .limit(1);
  const [chunk] = await readQuery(query, trackChunkSchema);
  return chunk;
}

/** The users who are in and have not started tracking again. */
export async function listFinishedUserIds(db: Firestore, runId: string): Promise<string[]> {
  const query = db.doc(`runs/${runId}`).collection('trackPoints').where('activity', '==', 'finished');
  const userIds = new Set((await readQuery(query, trackChunkSchema)).map(({ userId }) => userId));
  const lastChunks = await Promise.all([...userIds].map((userId) => readLastChunk(db, runId, userId)));
  return lastChunks.flatMap((chunk) => (chunk?.activity === 'finished' ? chunk.userId : []));
}
