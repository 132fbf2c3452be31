import { type ChunkReader, createChunkReader } from '@packhorn/domain/replay/chunk-reader';
import { buildRecordings, type Recording } from '@packhorn/domain/replay/recording';
import type { Run } from '@packhorn/domain/runs/run';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import type { Firestore } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';

export function createRunChunkReader(db: Firestore, runId: string): ChunkReader {
  const runReference = db.doc(`runs/${runId}`);
  return createChunkReader({
    readChunksSince: (time) =>
      readQuery(runReference.collection('trackPoints').where('endAt', '>=', time), trackChunkSchema),
    async countChunksBefore(time) {
      const result = await runReference.collection('trackPoints').where('endAt', '<', time).count().get();
      return result.data().count;
    },
  });
}

/** A caller that reads the same run repeatedly passes the same `readChunks` each time. */
export async function readRecordings(
  db: Firestore,
  run: Run,
  now: number,
  readChunks = createRunChunkReader(db, run.id),
): Promise<Recording[]> {
  const [members, chunks] = await Promise.all([
    readQuery(db.collection(`runs/${run.id}/packMembers`), packMemberSchema),
    readChunks(now),
  ]);
  return buildRecordings(run, members, chunks);
}
