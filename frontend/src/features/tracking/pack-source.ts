import type { ChunkSource } from '@packhorn/domain/tracking/chunk-watcher';
import type { PublishPackInput } from '@packhorn/domain/tracking/endpoints';
import {
  getPackDocumentPath,
  type PackDocument,
  packDocumentSchema,
} from '@packhorn/domain/tracking/pack-document';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { type DocumentSnapshot, type Firestore, onSnapshot, type QuerySnapshot } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { listenToDocument, listenToQueries } from '@/platform/firebase/listeners';
import { buildQuery, fetchQuery, parseSnapshot } from '@/platform/firebase/query-spec';

export interface PackSource extends ChunkSource {
  listenToPackDocument(
    onDocument: (document: PackDocument | null) => void,
    onDisconnect: () => void,
  ): () => void;
  /** Asks the server to start publishing the pack document. */
  requestPublisher(): void;
}

const parseChunk = (snapshot: DocumentSnapshot) => parseSnapshot(snapshot, trackChunkSchema);

export function createPackSource(
  db: Firestore,
  runId: string,
  onError: (error: unknown) => void,
): PackSource {
  return {
    requestPublisher() {
      const publishPack = httpsCallable<PublishPackInput>(getFunctions(db.app), 'publishPack');
      // The call that wins the lease always outlasts the SDK's timeout, and a failed one is repeated
      // while the viewer keeps reading chunks.
      publishPack({ runId }).catch(() => {});
    },

    listenToPackDocument: (onDocument, onDisconnect) =>
      listenToDocument(
        db,
        { path: getPackDocumentPath(runId), schema: packDocumentSchema },
        { onServerData: onDocument, onCacheData: onDisconnect, onError },
      ),

    listenToTrackers: (onTrackers) =>
      listenToQueries(
        db,
        [
          {
            collection: `runs/${runId}/packMembers`,
            schema: packMemberSchema,
            where: [['hasTracked', '==', true]],
          },
        ],
        { onServerData: onTrackers, onCacheData: () => {}, onError },
      ),

    listenToChunks(minEndAt, onChanges) {
      let hasSynced = false;

      function handleSnapshot(snapshot: QuerySnapshot): void {
        if (hasSynced) {
          const changes = snapshot.docChanges();
          const changedChunks = changes
            .filter(({ type }) => type !== 'removed')
            .map(({ doc }) => parseChunk(doc));
          const removedChunks = changes
            .filter(({ type }) => type === 'removed')
            .map(({ doc }) => parseChunk(doc));
          if (changes.length > 0) onChanges({ changedChunks, removedChunks });
        } else if (!snapshot.metadata.fromCache) {
          hasSynced = true;
          onChanges({ changedChunks: snapshot.docs.map(parseChunk), removedChunks: [] });
        }
      }

      const query = buildQuery(db, {
        collection: `runs/${runId}/trackPoints`,
        schema: trackChunkSchema,
        where: [['endAt', '>=', minEndAt]],
      });
      return onSnapshot(query, { includeMetadataChanges: true }, handleSnapshot, onError);
    },

    async fetchLastChunk(userId) {
      const [chunk] = await fetchQuery(db, {
        collection: `runs/${runId}/trackPoints`,
        schema: trackChunkSchema,
        where: [['userId', '==', userId]],
        orderBy: [['endAt', 'desc']],
        limit: 1,
      });
      return chunk;
    },
  };
}
