import { membershipSchema } from '@packhorn/domain/kennels/membership';
import { acceptsLostAlerts, buildLostNotification, lostAlertSchema } from '@packhorn/domain/lost/lost-alert';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument, readProfile, readQuery } from '../platform/documents';
import type { BackendContext } from '../platform/services';
import { listFinishedUserIds } from '../tracking/last-chunk';

interface AlertEvent {
  /** The same for every retry of the event. */
  eventId: string;
  runId: string;
  userId: string;
}

/** Server-only: the `raisedAt` of the user's last alert, the event that claimed it, and the last event that sent one. */
const getDeliveryReference = (db: Firestore, { runId, userId }: AlertEvent) =>
  db.doc(`runs/${runId}/lostAlertDeliveries/${userId}`);

/** Returns true for the first event that sees an open alert, and for its retries until it has been sent. */
function claimDelivery(db: Firestore, event: AlertEvent): Promise<boolean> {
  const { eventId, runId, userId } = event;
  const alertReference = db.doc(`runs/${runId}/lostAlerts/${userId}`);
  return db.runTransaction(async (transaction) => {
    const alert = await readDocument(alertReference, lostAlertSchema, transaction);
    const delivery = await transaction.get(getDeliveryReference(db, event));
    if (!alert || alert.resolved) return false;
    if (delivery.get('raisedAt') === alert.raisedAt)
      return delivery.get('claimEventId') === eventId && delivery.get('sentEventId') !== eventId;
    transaction.set(delivery.ref, { userId, raisedAt: alert.raisedAt, claimEventId: eventId });
    return true;
  });
}

async function listRecipientIds(db: Firestore, run: Run, senderId: string): Promise<string[]> {
  const [finishedUserIds, trackers, barredMemberships] = await Promise.all([
    listFinishedUserIds(db, run.id),
    readQuery(
      db.doc(`runs/${run.id}`).collection('packMembers').where('hasTracked', '==', true),
      packMemberSchema,
    ),
    readQuery(
      db.collection('memberships').where('kennelId', '==', run.kennelId).where('isBarred', '==', true),
      membershipSchema,
    ),
  ]);
  const activeTrackerIds = trackers
    .map(({ userId }) => userId)
    .filter((userId) => !finishedUserIds.includes(userId));
  const recipientIds = new Set([...run.hareIds, ...activeTrackerIds]);
  recipientIds.delete(senderId);
  barredMemberships.forEach(({ userId }) => recipientIds.delete(userId));
  return [...recipientIds];
}

/**
 * Notifies the hares and trackers once per alert. It reads the current alert instead of the event's copy,
 * because triggers repeat and arrive out of order. A failed or crashed send is repeated by the event's retry.
 */
export async function fanOutLostAlert(
  { db, notifier }: Pick<BackendContext, 'db' | 'notifier'>,
  event: AlertEvent,
  now: number,
): Promise<void> {
  if (!notifier) return;
  const { runId, userId } = event;
  const run = await readDocument(db.doc(`runs/${runId}`), runSchema);
  if (!run || !acceptsLostAlerts(run, now) || !(await claimDelivery(db, event))) return;

  const [recipientIds, profile] = await Promise.all([
    listRecipientIds(db, run, userId),
    readProfile(db, userId),
  ]);
  const payload = buildLostNotification(runId, userId, profile?.hashName);
  if (recipientIds.length > 0) await notifier.send(recipientIds, payload);
  await getDeliveryReference(db, event).update({ sentEventId: event.eventId });
}
