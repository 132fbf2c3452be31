import type { ChunkChanges, ChunkSource } from '@packhorn/domain/tracking/chunk-watcher';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { parseDocument, readQuery } from '../platform/documents';

/** A write commits slightly after its `uploadedAt`. */
const POLL_OVERLAP_MS = 500;

export interface PolledChunkSource extends ChunkSource {
  /** Delivers the chunks that changed since the previous call to the callback of `listenToChunks`. */
  pollChunks(): Promise<void>;
}

interface ChunkSubscription {
  nextQuery: Query;
  onChanges(changes: ChunkChanges): void;
}

/** The publisher needs changes only once per publication, so it polls. It learns of deletions from the trackers. */
export function createChunkSource(
  db: Firestore,
  runId: string,
  onError: (error: unknown) => void,
): PolledChunkSource {
  const runReference = db.doc(`runs/${runId}`);
  let subscription: ChunkSubscription | null = null;
  return {
    listenToTrackers: (onTrackers) =>
      runReference
        .collection('packMembers')
        .where('hasTracked', '==', true)
        .onSnapshot(
          ({ docs }) => onTrackers(docs.flatMap((doc) => parseDocument(doc, packMemberSchema) ?? [])),
          onError,
        ),

    listenToChunks(minEndAt, onChanges) {
      subscription = {
        nextQuery: runReference.collection('trackPoints').where('endAt', '>=', minEndAt),
        onChanges,
      };
      return () => {
        subscription = null;
      };
    },

    async pollChunks() {
      const polled = subscription;
      if (!polled) return;
      const { docs, readTime } = await polled.nextQuery.get();
      const minUploadedAt = Timestamp.fromMillis(readTime.toMillis() - POLL_OVERLAP_MS);
      polled.nextQuery = runReference.collection('trackPoints').where('uploadedAt', '>=', minUploadedAt);
      polled.onChanges({
        changedChunks: docs.flatMap((doc) => parseDocument(doc, trackChunkSchema) ?? []),
        removedChunks: [],
      });
    },

    async fetchLastChunk(userId) {
      const query = runReference
        .collection('trackPoints')
        .where('userId', '==', userId)
        .orderBy('endAt', 'desc')
        .limit(1);
      const [chunk] = await readQuery(query, trackChunkSchema);
      return chunk;
    },
  };
}
