import type { ChunkChanges, ChunkSource } from '@packhorn/domain/tracking/chunk-watcher';
import { type PackMember, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';
import { parseDocument, readQuery } from '../platform/documents';
import { readLastChunk } from './last-chunk';

/** A write commits slightly after its `uploadedAt`. */
const POLL_OVERLAP_MS = 500;

export interface PolledChunkSource extends ChunkSource {
  /** Delivers what changed since the previous call to the listeners. */
  pollChanges(): Promise<void>;
}

interface ChunkSubscription {
  nextQuery: Query;
  onChanges(changes: ChunkChanges): void;
}

/** The publisher needs changes only once per publication, so it polls. It learns of deletions from the trackers. */
export function createChunkSource(db: Firestore, runId: string): PolledChunkSource {
  const runReference = db.doc(`runs/${runId}`);
  const trackersQuery = runReference.collection('packMembers').where('hasTracked', '==', true);
  let chunkSubscription: ChunkSubscription | null = null;
  let onTrackers: ((trackers: PackMember[]) => void) | null = null;
  let trackerIds: Set<string> | null = null;

  async function readChangedChunks(subscription: ChunkSubscription): Promise<TrackChunk[]> {
    const { docs, readTime } = await subscription.nextQuery.get();
    const minUploadedAt = Timestamp.fromMillis(readTime.toMillis() - POLL_OVERLAP_MS);
    subscription.nextQuery = runReference.collection('trackPoints').where('uploadedAt', '>=', minUploadedAt);
    return docs.flatMap((doc) => parseDocument(doc, trackChunkSchema) ?? []);
  }

  return {
    listenToTrackers(listener) {
      onTrackers = listener;
      return () => (onTrackers = null);
    },

    listenToChunks(minEndAt, onChanges) {
      const nextQuery = runReference.collection('trackPoints').where('endAt', '>=', minEndAt);
      chunkSubscription = { nextQuery, onChanges };
      return () => (chunkSubscription = null);
    },

    async pollChanges() {
      const subscription = chunkSubscription;
      if (!subscription) return;
      // Counting the trackers costs one read, whereas listing them costs one each.
      const [changedChunks, trackerCount] = await Promise.all([
        readChangedChunks(subscription),
        trackersQuery.count().get(),
      ]);
      const hasUnknownTracker = changedChunks.some(({ userId }) => !trackerIds?.has(userId));
      if (hasUnknownTracker || trackerCount.data().count !== trackerIds?.size) {
        const trackers = await readQuery(trackersQuery, packMemberSchema);
        trackerIds = new Set(trackers.map(({ userId }) => userId));
        onTrackers?.(trackers);
      }
      subscription.onChanges({ changedChunks, removedChunks: [] });
    },

    fetchLastChunk: (userId) => readLastChunk(db, runId, userId),
  };
}
