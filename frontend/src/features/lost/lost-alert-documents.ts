import { type LostAlert, lostAlertSchema, mergeLostAlert } from '@packhorn/domain/lost/lost-alert';
import { doc, type Firestore, runTransaction } from 'firebase/firestore';
import { parseSnapshot, type QuerySpec } from '@/platform/firebase/query-spec';

export function getOpenAlertsQuery(runId: string): QuerySpec<LostAlert> {
  return {
    collection: `runs/${runId}/lostAlerts`,
    schema: lostAlertSchema,
    where: [['resolved', '==', false]],
  };
}

/** Merges `alert` into the sender's document, and resolves to the result. Idempotent. */
export function writeLostAlert(db: Firestore, runId: string, alert: LostAlert): Promise<LostAlert> {
  const reference = doc(db, `runs/${runId}/lostAlerts/${alert.userId}`);
  return runTransaction(db, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists() ? parseSnapshot(snapshot, lostAlertSchema) : null;
    const merged = mergeLostAlert(stored, alert);
    const { id, ...fields } = merged;
    // An alert that was withdrawn before it left the phone never publishes its position.
    const isWithdrawn = !stored && alert.resolved;
    if (merged !== stored && !isWithdrawn) transaction.set(reference, fields);
    return merged;
  });
}
