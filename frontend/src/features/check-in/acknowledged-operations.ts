import { groupBy } from '@packhorn/domain/collections';
import { SECOND_MS } from '@packhorn/domain/constants';
import { useEffect } from 'react';
import { z } from 'zod';
import { useUserId } from '@/platform/session';
import { createStoredValue, type StoredValue, useStoredValue } from '@/platform/storage/stored-value';
import { type QueuedOperation, queuedOperationSchema } from './check-in-lane';

/** How long a live listener may lag behind an acknowledgement. */
const LISTENER_LAG_MS = 3 * SECOND_MS;

const storesByOfficerId = new Map<string, StoredValue<QueuedOperation[]>>();

function getStore(officerId: string): StoredValue<QueuedOperation[]> {
  const store =
    storesByOfficerId.get(officerId) ??
    createStoredValue(`${officerId}.acknowledged-check-ins`, z.array(queuedOperationSchema), []);
  storesByOfficerId.set(officerId, store);
  return store;
}

export function storeAcknowledgedOperations(records: QueuedOperation[]): void {
  for (const [officerId, officerRecords] of groupBy(records, (record) => record.officerId)) {
    const store = getStore(officerId);
    store.set([...store.get(), ...officerRecords]);
  }
}

/**
 * Operations that have left the outbox but may be missing from the cached ledger, as after a background upload.
 * Those of `runId` are dropped once its listeners are live.
 */
export function useAcknowledgedOperations(runId: string, isLedgerLive: boolean): QueuedOperation[] {
  const store = getStore(useUserId());
  const records = useStoredValue(store);
  useEffect(() => {
    const otherRecords = records.filter((record) => record.runId !== runId);
    if (!isLedgerLive || otherRecords.length === records.length) return;
    const timer = setTimeout(() => store.set(otherRecords), LISTENER_LAG_MS);
    return () => clearTimeout(timer);
  }, [store, records, runId, isLedgerLive]);
  return records;
}
