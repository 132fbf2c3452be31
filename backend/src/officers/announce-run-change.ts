import { describeRunChange } from '@packhorn/domain/officers/run-notice';
import { rsvpSchema } from '@packhorn/domain/runs/rsvp';
import type { Run } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import * as logger from 'firebase-functions/logger';
import type { RequestContext } from '../platform/api';
import { readQuery } from '../platform/documents';

/** Tells the hares and those going, in the app and by push if there is a notifier. `after` is null for a deleted run. */
export async function announceRunChange(
  { db, notifier, caller, now }: RequestContext,
  before: Run,
  after: Run | null,
): Promise<void> {
  const payload = describeRunChange(before, after, now);
  if (!payload) return;

  const run = after ?? before;
  const rsvps = await readQuery(
    db.collection('rsvps').where('runId', '==', run.id).where('state', '==', 'going'),
    rsvpSchema,
  );
  const recipientIds = new Set([...run.hareIds, ...rsvps.map(({ userId }) => userId)]);
  recipientIds.delete(caller.userId);
  if (recipientIds.size === 0) return;

  const expiresAt = Math.max(getFinishTime(before), getFinishTime(run));
  const batch = db.batch();
  for (const userId of recipientIds) {
    batch.set(db.doc(`runNotices/${run.id}_${userId}`), {
      ...payload,
      runId: run.id,
      userId,
      at: now,
      expiresAt,
    });
  }
  await batch.commit();
  // The change is already stored, so a push failure must not report the request as failed.
  await notifier
    ?.send([...recipientIds], payload)
    .catch((error: unknown) => logger.error(`Notifier.send failed for runId=${run.id}.`, error));
}
