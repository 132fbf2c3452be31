import { z } from 'zod';
import type { Endpoint } from '../api';
import { groupBy } from '../collections';
import { idSchema } from '../ids';
import type { Run } from '../runs/run';
import type { PackMember } from '../tracking/pack-member';
import { type TrackChunk, trackChunkSchema } from '../tracking/track-chunk';

/** Everything that one runner sent during a run. */
export const recordingSchema = z.object({
  id: idSchema,
  hashName: z.string(),
  isHare: z.boolean(),
  chunks: z.array(trackChunkSchema.pick({ startAt: true, endAt: true, points: true })),
  /** As the runner's phone measured it. */
  distanceM: z.number(),
  /** When the runner last stopped tracking, or null if they never said so. */
  stoppedAt: z.number().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** One response instead of thousands of documents, which the Firestore SDK is slow to process on a phone. */
export const getRecordingsEndpoint = {
  name: 'getRecordings',
  input: z.object({ runId: idSchema }),
  output: z.array(recordingSchema),
} satisfies Endpoint;

/** Leaves out concealed hares, and anyone who tracked without joining the pack. */
export function buildRecordings(
  run: Pick<Run, 'hareIds' | 'concealedHareIds'>,
  members: readonly PackMember[],
  chunks: readonly TrackChunk[],
): Recording[] {
  const chunksByUserId = groupBy(chunks, (chunk) => chunk.userId);
  return members.flatMap(({ userId, hashName }) => {
    const userChunks = (chunksByUserId.get(userId) ?? []).sort((a, b) => a.endAt - b.endAt);
    const lastChunk = userChunks.at(-1);
    if (!lastChunk || run.concealedHareIds.includes(userId)) return [];
    return {
      id: userId,
      hashName,
      isHare: run.hareIds.includes(userId),
      chunks: userChunks.map(({ startAt, endAt, points }) => ({ startAt, endAt, points })),
      distanceM: lastChunk.distanceM,
      stoppedAt: lastChunk.activity === 'finished' ? lastChunk.endAt : null,
    };
  });
}
