import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { doc, writeBatch } from 'firebase/firestore';
import { z } from 'zod';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

const payloadSchema = z.object({ runId: z.string(), chunk: trackChunkSchema });

/** Each payload is a whole chunk under the chunk's id, so a longer version supersedes an unsent shorter one. */
export const trackPointLane: OutboxLane<z.infer<typeof payloadSchema>> = {
  name: 'points',
  schema: payloadSchema,
  batchSize: 100,
  describe: () => 'Up to two minutes of your track',
  async send({ db }, payloads) {
    const batch = writeBatch(db);
    for (const {
      runId,
      chunk: { id, ...fields },
    } of payloads) {
      batch.set(doc(db, `runs/${runId}/trackPoints/${id}`), fields);
    }
    await batch.commit();
  },
};
