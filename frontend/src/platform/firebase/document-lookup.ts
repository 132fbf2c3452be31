import { indexById, splitIntoBatches } from '@packhorn/domain/collections';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { reportError } from '../crash-reports';
import { useIsOnline } from '../network/connection';
import { getServices } from '../services';
import { useSession } from '../session';
import { createCacheEntry } from '../storage/cache';
import { fetchQuery, MAX_IN_FILTER_VALUES } from './query-spec';

const MAX_CACHED_DOCUMENTS = 2_000;
const RETRY_INTERVAL_MS = 10_000;

/**
 * Creates a hook that resolves document ids to documents, for the names in a list.
 * Each document is fetched once per launch and kept on disk. An id that is missing or not yet loaded has no entry.
 */
export function createDocumentLookup<T extends { id: string }>(collection: string, schema: z.ZodType<T>) {
  const useDocuments = create<ReadonlyMap<string, T>>(() => new Map());
  const requestedIds = new Set<string>();
  let loadedUserId: string | null | undefined;

  async function loadDocuments(userId: string | null, ids: string[]): Promise<void> {
    const cacheEntry = createCacheEntry(userId, `lookup-${collection}`, z.array(schema));
    if (loadedUserId !== userId) {
      loadedUserId = userId;
      requestedIds.clear();
      useDocuments.setState(indexById(cacheEntry.read() ?? []), true);
    }

    const missingIds = [...new Set(ids)].filter((id) => !requestedIds.has(id));
    if (missingIds.length === 0) return;
    missingIds.forEach((id) => requestedIds.add(id));
    try {
      const batches = await Promise.all(
        splitIntoBatches(missingIds, MAX_IN_FILTER_VALUES).map((batch) =>
          fetchQuery(getServices().firebase.db, { collection, schema, where: [['__name__', 'in', batch]] }),
        ),
      );
      if (loadedUserId !== userId) return;
      const unchanged = [...useDocuments.getState().values()].filter(({ id }) => !missingIds.includes(id));
      const documents = [...unchanged, ...batches.flat()];
      useDocuments.setState(indexById(documents), true);
      cacheEntry.write(documents.slice(-MAX_CACHED_DOCUMENTS));
    } catch (error) {
      missingIds.forEach((id) => requestedIds.delete(id));
      reportError(error);
    }
  }

  return function useDocumentLookup(ids: readonly string[]): ReadonlyMap<string, T> {
    const userId = useSession((session) => session.userId);
    const isOnline = useIsOnline();
    const idList = ids.join(',');
    useEffect(() => {
      const loadMissing = () => void loadDocuments(userId, isOnline && idList ? idList.split(',') : []);
      loadMissing();
      // A request can fail while the network still counts as connected.
      const retryTimer = setInterval(loadMissing, RETRY_INTERVAL_MS);
      return () => clearInterval(retryTimer);
    }, [userId, idList, isOnline]);
    return useDocuments();
  };
}
