import type { ChunkSource } from '@packhorn/domain/tracking/chunk-watcher';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import type { DocumentChange, Firestore } from 'firebase-admin/firestore';
import { parseDocument, readQuery } from '../platform/documents';

const parseChunks = (changes: DocumentChange[]) =>
  changes.flatMap(({ doc }) => parseDocument(doc, trackChunkSchema) ?? []);

export function createChunkSource(
  db: Firestore,
  runId: string,
  onError: (error: unknown) => void,
): ChunkSource {
  const runReference = db.doc(`runs/${runId}`);
  return {
    listenToTrackers: (onTrackers) =>
      runReference
        .collection('packMembers')
        .where('hasTracked', '==', true)
        .onSnapshot(
          ({ docs }) => onTrackers(docs.flatMap((doc) => parseDocument(doc, packMemberSchema) ?? [])),
          onError,
        ),

    listenToChunks: (minEndAt, onChanges) =>
      runReference
        .collection('trackPoints')
        .where('endAt', '>=', minEndAt)
        .onSnapshot((snapshot) => {
          const changes = snapshot.docChanges();
          onChanges({
            changedChunks: parseChunks(changes.filter(({ type }) => type !== 'removed')),
            removedChunks: parseChunks(changes.filter(({ type }) => type === 'removed')),
          });
        }, onError),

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
