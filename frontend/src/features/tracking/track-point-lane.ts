import { groupBy } from '@packhorn/domain/collections';
import { runSchema } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { truncateChunk } from '@packhorn/domain/tracking/track';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { doc, type Firestore, getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';
import { z } from 'zod';
import { getErrorCode } from '@/platform/errors';
import { parseSnapshot } from '@/platform/firebase/query-spec';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

const payloadSchema = z.object({ runId: z.string(), chunk: trackChunkSchema });

const isDenied = (error: unknown) => getErrorCode(error) === 'permission-denied';

function writeChunks(db: Firestore, collectionPath: string, chunks: TrackChunk[]): Promise<void> {
  const batch = writeBatch(db);
  for (const { id, ...fields } of chunks)
    batch.set(doc(db, collectionPath, id), { ...fields, uploadedAt: serverTimestamp() });
  return batch.commit();
}

/** The rules decide whether the pack may see the chunks. The server publishes private ones once it may. */
async function uploadChunks(db: Firestore, runId: string, chunks: TrackChunk[]): Promise<void> {
  try {
    await writeChunks(db, `runs/${runId}/trackPoints`, chunks);
  } catch (error) {
    if (!isDenied(error)) throw error;
    await writeChunks(db, `runs/${runId}/privateTrackPoints`, chunks);
  }
}

/** A phone without signal records past a manual finish; the points from before the finish are still uploaded. */
async function uploadChunksUntilFinish(db: Firestore, runId: string, chunks: TrackChunk[]): Promise<void> {
  try {
    await uploadChunks(db, runId, chunks);
  } catch (error) {
    if (!isDenied(error)) throw error;
    const snapshot = await getDocFromServer(doc(db, 'runs', runId));
    if (!snapshot.exists()) throw error;
    const run = parseSnapshot(snapshot, runSchema);
    const finishTime = getFinishTime(run);
    if (chunks.every((chunk) => chunk.endAt <= finishTime)) throw error;
    await uploadChunks(
      db,
      runId,
      chunks.flatMap((chunk) => truncateChunk(chunk, finishTime, run.start) ?? []),
    );
  }
}

/** Each payload is a whole chunk under the chunk's id, so a longer version supersedes an unsent shorter one. */
export const trackPointLane: OutboxLane<z.infer<typeof payloadSchema>> = {
  name: 'points',
  schema: payloadSchema,
  batchSize: 100,
  describe: () => 'Up to two minutes of your track',
  async send({ db }, payloads) {
    for (const [runId, runPayloads] of groupBy(payloads, (payload) => payload.runId)) {
      await uploadChunksUntilFinish(
        db,
        runId,
        runPayloads.map((payload) => payload.chunk),
      );
    }
  },
};
