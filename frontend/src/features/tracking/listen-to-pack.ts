import { MINUTE_MS } from '@packhorn/domain/constants';
import { applyChunks, type PackState } from '@packhorn/domain/tracking/pack-state';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { type Firestore, onSnapshot } from 'firebase/firestore';
import { buildQuery, parseSnapshot } from '@/platform/firebase/query-spec';

const LIVE_WINDOW_MS = 5 * MINUTE_MS;

interface PackListenerOptions {
  db: Firestore;
  runId: string;
  getNow(): number;
  onPack(pack: PackState): void;
  onError(error: unknown): void;
}

export function listenToPack({ db, runId, getNow, onPack, onError }: PackListenerOptions): () => void {
  let pack: PackState = new Map();
  const recentChunks = buildQuery(db, {
    collection: `runs/${runId}/trackPoints`,
    schema: trackChunkSchema,
    where: [['endAt', '>=', getNow() - LIVE_WINDOW_MS]],
  });
  return onSnapshot(
    recentChunks,
    (snapshot) => {
      pack = applyChunks(
        pack,
        snapshot.docChanges().map((change) => parseSnapshot(change.doc, trackChunkSchema)),
      );
      onPack(pack);
    },
    onError,
  );
}
