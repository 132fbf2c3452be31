import { doc, type Firestore, onSnapshot, type QuerySnapshot } from 'firebase/firestore';
import type { SnapshotObserver } from './live-source';
import { buildQuery, type DocumentSpec, parseSnapshot, type QuerySpec } from './query-spec';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function notifyObserver<T>(observer: SnapshotObserver<T>, isFromCache: boolean, parseData: () => T): void {
  let data: T;
  try {
    data = parseData();
  } catch (error) {
    observer.onError(error);
    return;
  }
  if (isFromCache) observer.onCacheData(data);
  else observer.onServerData(data);
}

export function listenToDocument<T>(
  db: Firestore,
  spec: DocumentSpec<T>,
  observer: SnapshotObserver<T | null>,
): () => void {
  return onSnapshot(
    doc(db, spec.path),
    LISTEN_OPTIONS,
    (snapshot) =>
      notifyObserver(observer, snapshot.metadata.fromCache, () =>
        snapshot.exists() ? parseSnapshot(snapshot, spec.schema) : null,
      ),
    observer.onError,
  );
}

/** Parses only the documents that `itemsById` lacks, and adds them to it. */
function parseDocuments<T>(
  snapshot: QuerySnapshot,
  { schema }: QuerySpec<T>,
  itemsById: Map<string, T>,
): T[] {
  return snapshot.docs.map((document) => {
    const item = itemsById.get(document.id) ?? parseSnapshot(document, schema);
    itemsById.set(document.id, item);
    return item;
  });
}

/** Concatenates the results of several queries, for an `in` filter that has to be split. */
export function listenToQueries<T>(
  db: Firestore,
  specs: QuerySpec<T>[],
  observer: SnapshotObserver<T[]>,
): () => void {
  const queries = specs.map((spec) => ({ spec, itemsById: new Map<string, T>() }));
  const snapshots = new Map<QuerySpec<T>, QuerySnapshot>();

  function notifyWhenComplete(): void {
    if (snapshots.size < specs.length) return;
    const isFromCache = [...snapshots.values()].some((snapshot) => snapshot.metadata.fromCache);
    notifyObserver(observer, isFromCache, () =>
      queries.flatMap(({ spec, itemsById }) => {
        const snapshot = snapshots.get(spec);
        return snapshot ? parseDocuments(snapshot, spec, itemsById) : [];
      }),
    );
  }

  const stopFunctions = queries.map(({ spec, itemsById }) =>
    onSnapshot(
      buildQuery(db, spec),
      LISTEN_OPTIONS,
      (snapshot) => {
        snapshot.docChanges().forEach((change) => itemsById.delete(change.doc.id));
        snapshots.set(spec, snapshot);
        notifyWhenComplete();
      },
      observer.onError,
    ),
  );
  notifyWhenComplete();
  return () => stopFunctions.forEach((stop) => stop());
}
