import { groupBy } from '@packhorn/domain/collections';
import { SECOND_MS } from '@packhorn/domain/constants';
import { useEffect } from 'react';
import { z } from 'zod';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { createUserValue } from '@/platform/storage/user-value';
import { type QueuedOperation, queuedOperationSchema } from './check-in-lane';

/** How long a live listener may lag behind an acknowledgement. */
const LISTENER_LAG_MS = 3 * SECOND_MS;

const getStore = createUserValue('acknowledged-check-ins', z.array(queuedOperationSchema), []);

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
