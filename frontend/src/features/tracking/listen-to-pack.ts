import { watchChunks } from '@packhorn/domain/tracking/chunk-watcher';
import {
  applyPackDocument,
  isPackDocumentStale,
  PACK_DOCUMENT_STALE_AFTER_MS,
  type PackDocument,
  type PackView,
} from '@packhorn/domain/tracking/pack-document';
import type { PackState } from '@packhorn/domain/tracking/pack-state';
import { countActiveRunners } from '@packhorn/domain/tracking/runner-status';
import type { Firestore } from 'firebase/firestore';
import { createPackSource, type PackSource } from './pack-source';
import { createPublisherRequester } from './publisher-requester';

interface PackObserver {
  /** What an earlier listener knew, so that tails carry over. */
  initialPack?: PackState;
  getNow(): number;
  /** Called only with data that the server has confirmed. */
  onPack(pack: PackState, hashNamesById: PackView['hashNamesById']): void;
  /** The viewer has lost its own connection; `onPack` follows when it is back. */
  onDisconnect?(): void;
  onError(error: unknown): void;
}

/** Follows the pack document while it is fresh, and the chunks otherwise. */
export function listenToPackSource(source: PackSource, observer: PackObserver): () => void {
  const { getNow, onError } = observer;
  let pack: PackState = observer.initialPack ?? new Map();
  let lastPublishedAt: number | null = null;
  let leaseExpiresAt = 0;
  let stopChunkWatcher: (() => void) | null = null;
  let fallbackTimer: ReturnType<typeof setTimeout> | undefined;

  const publisherRequester = createPublisherRequester(source.requestPublisher);

  function emitView(view: PackView): void {
    pack = view.pack;
    publisherRequester.update(countActiveRunners(pack, getNow()), leaseExpiresAt <= getNow());
    observer.onPack(view.pack, view.hashNamesById);
  }

  function fallBackToChunks(): void {
    stopChunkWatcher ??= watchChunks({ source, initialPack: pack, getNow, onView: emitView, onError });
  }

  function cancelFallback(): void {
    clearTimeout(fallbackTimer);
    stopChunkWatcher?.();
    stopChunkWatcher = null;
  }

  function handleDocument(document: PackDocument | null): void {
    // A publication that arrives while connected is fresh, however wrong the viewer's clock is.
    const isNewPublication =
      document !== null && lastPublishedAt !== null && document.publishedAt > lastPublishedAt;
    lastPublishedAt = document?.publishedAt ?? 0;
    leaseExpiresAt = document?.leaseExpiresAt ?? 0;
    if (!document || (!isNewPublication && isPackDocumentStale(document, getNow())))
      return fallBackToChunks();

    cancelFallback();
    fallbackTimer = setTimeout(fallBackToChunks, PACK_DOCUMENT_STALE_AFTER_MS);
    emitView(applyPackDocument(pack, document));
  }

  function handleDisconnect(): void {
    lastPublishedAt = null;
    cancelFallback();
    observer.onDisconnect?.();
  }

  const stopDocumentListener = source.listenToPackDocument(handleDocument, handleDisconnect);
  return () => {
    stopDocumentListener();
    publisherRequester.cancel();
    cancelFallback();
  };
}

/** Reports the last known position of everyone who has tracked in the run. Listen again after `onError`. */
export function listenToPack({
  db,
  runId,
  ...observer
}: PackObserver & { db: Firestore; runId: string }): () => void {
  return listenToPackSource(createPackSource(db, runId, observer.onError), observer);
}
