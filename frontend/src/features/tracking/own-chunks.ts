import { indexById } from '@packhorn/domain/collections';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';
import { getLaneSender } from '@/platform/outbox/outbox';
import { createCacheEntry } from '@/platform/storage/cache';
import { trackPointLane } from './track-point-lane';

const storesByKey = new Map<string, StoreApi<TrackChunk[]>>();

/** The phone's copy of the user's own chunks of a run, sent or not. */
function getStore(runId: string, userId: string): StoreApi<TrackChunk[]> {
  const key = `${userId}/${runId}`;
  const existingStore = storesByKey.get(key);
  if (existingStore) return existingStore;

  const cacheEntry = createCacheEntry(userId, `own-track-${runId}`, z.array(trackChunkSchema));
  const store = createStore(() => cacheEntry.read() ?? []);
  store.subscribe((chunks) => (chunks.length > 0 ? cacheEntry.write(chunks) : cacheEntry.remove()));
  storesByKey.set(key, store);
  return store;
}

/** Oldest first. */
export const listOwnChunks = (runId: string, userId: string): TrackChunk[] =>
  getStore(runId, userId).getState();

export const useOwnChunks = (runId: string, userId: string): TrackChunk[] =>
  useStore(getStore(runId, userId));

/** Keeps the latest version of each chunk. */
function setOwnChunks(runId: string, userId: string, chunks: readonly TrackChunk[]): void {
  const versions = [...chunks].sort((a, b) => a.endAt - b.endAt);
  getStore(runId, userId).setState([...indexById(versions).values()], true);
}

export function saveOwnChunks(runId: string, userId: string, chunks: readonly TrackChunk[]): void {
  if (chunks.length > 0) setOwnChunks(runId, userId, [...listOwnChunks(runId, userId), ...chunks]);
}

/** Takes over the server's chunks, which another device may have extended or deleted, and keeps the unsent ones. */
export function replaceSentChunks(runId: string, userId: string, storedChunks: readonly TrackChunk[]): void {
  const { pending } = getLaneSender(trackPointLane, userId).getSnapshot();
  const unsentChunks = pending.filter((payload) => payload.runId === runId).map(({ chunk }) => chunk);
  setOwnChunks(runId, userId, [...storedChunks, ...unsentChunks]);
}

export function clearOwnChunks(runId: string, userId: string): void {
  setOwnChunks(runId, userId, []);
}
