import { membershipSchema } from '@packhorn/domain/kennels/membership';
import { acceptsLostAlerts, buildLostNotification, lostAlertSchema } from '@packhorn/domain/lost/lost-alert';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument, readProfile, readQuery } from '../platform/documents';
import type { BackendContext } from '../platform/services';

interface AlertPath {
  runId: string;
  userId: string;
}

/** Server-only: holds the `raisedAt` of the user's last alert that was handed to the Notifier. */
const getDeliveryReference = (db: Firestore, { runId, userId }: AlertPath) =>
  db.doc(`runs/${runId}/lostAlertDeliveries/${userId}`);

/** Returns true for only one of the triggers that see the same open alert. */
function claimDelivery(db: Firestore, path: AlertPath): Promise<boolean> {
  const alertReference = db.doc(`runs/${path.runId}/lostAlerts/${path.userId}`);
  return db.runTransaction(async (transaction) => {
    const alert = await readDocument(alertReference, lostAlertSchema, transaction);
    const delivery = await transaction.get(getDeliveryReference(db, path));
    if (!alert || alert.resolved || delivery.get('raisedAt') === alert.raisedAt) return false;
    transaction.set(delivery.ref, { userId: alert.userId, raisedAt: alert.raisedAt });
    return true;
  });
}

async function listRecipientIds(db: Firestore, run: Run, senderId: string): Promise<string[]> {
  const [trackers, barredMemberships] = await Promise.all([
    readQuery(
      db.doc(`runs/${run.id}`).collection('packMembers').where('hasTracked', '==', true),
      packMemberSchema,
    ),
    readQuery(
      db.collection('memberships').where('kennelId', '==', run.kennelId).where('isBarred', '==', true),
      membershipSchema,
    ),
  ]);
  const recipientIds = new Set([...run.hareIds, ...trackers.map(({ userId }) => userId)]);
  recipientIds.delete(senderId);
  barredMemberships.forEach(({ userId }) => recipientIds.delete(userId));
  return [...recipientIds];
}

/**
 * Notifies the hares and trackers once per alert. It reads the current alert instead of the event's copy,
 * because triggers repeat and arrive out of order. Rejects when sending fails, so that the trigger is retried.
 */
export async function fanOutLostAlert(
  { db, notifier }: Pick<BackendContext, 'db' | 'notifier'>,
  path: AlertPath,
  now: number,
): Promise<void> {
  if (!notifier) return;
  const { runId, userId } = path;
  const run = await readDocument(db.doc(`runs/${runId}`), runSchema);
  if (!run || !acceptsLostAlerts(run, now) || !(await claimDelivery(db, path))) return;

  try {
    const [recipientIds, profile] = await Promise.all([
      listRecipientIds(db, run, userId),
      readProfile(db, userId),
    ]);
    const payload = buildLostNotification(runId, userId, profile?.hashName);
    if (recipientIds.length > 0) await notifier.send(recipientIds, payload);
  } catch (error) {
    await getDeliveryReference(db, path).delete();
    throw error;
  }
}
