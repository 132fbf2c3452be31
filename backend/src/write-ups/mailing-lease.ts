import { MINUTE_MS } from '@packhorn/domain/constants';
import type { Run } from '@packhorn/domain/runs/run';
import {
  describeExhaustedQuota,
  getCurrentQuota,
  mailingQuotaSchema,
  MAX_ADDRESSES_PER_DAY,
} from '@packhorn/domain/write-ups/mailing-quota';
import {
  EMPTY_MAILING,
  listUnmailedAddresses,
  writeUpMailingSchema,
} from '@packhorn/domain/write-ups/write-up';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { RequestContext } from '../platform/api';
import { readDocument } from '../platform/documents';
import { readKennelSettings } from './kennel-settings';

/** Keeps one request well inside the callable's 60 s timeout. */
export const ADDRESSES_PER_REQUEST = 25;
/** Longer than a request can run, so the holder of an expired lease has crashed. */
const LEASE_DURATION_MS = 5 * MINUTE_MS;

/**
 * Makes this request the only one that mails the run's write-up, and deducts `addresses` from the caller's quota.
 * `unmailedCount` includes `addresses`.
 */
export async function acquireMailingLease(
  { db, caller: { userId }, now }: RequestContext,
  run: Run,
): Promise<{ addresses: string[]; unmailedCount: number }> {
  const settings = await readKennelSettings(db, run.kennelId);
  const mailingReference = db.doc(`writeUpMailings/${run.id}`);
  const quotaReference = db.doc(`mailingQuotas/${userId}`);
  return db.runTransaction(async (transaction) => {
    const mailing =
      (await readDocument(mailingReference, writeUpMailingSchema, transaction)) ?? EMPTY_MAILING;
    const unmailed = listUnmailedAddresses(settings, mailing);
    if (unmailed.length === 0) {
      throw mailing.claimedAddresses.length > 0
        ? new HttpsError('already-exists', 'This write-up has already been sent.')
        : new HttpsError('failed-precondition', "There's nobody on the kennel's mailing list.");
    }
    if (now < mailing.leaseExpiresAt) {
      throw new HttpsError('aborted', 'This write-up is being sent. Check again in a few minutes.');
    }
    const storedQuota = await readDocument(quotaReference, mailingQuotaSchema, transaction);
    const quota = getCurrentQuota(storedQuota, userId, now);
    const allowedCount = MAX_ADDRESSES_PER_DAY - quota.addressCount;
    if (allowedCount <= 0) throw new HttpsError('resource-exhausted', describeExhaustedQuota(quota, now));

    const addresses = unmailed.slice(0, Math.min(ADDRESSES_PER_REQUEST, allowedCount));
    transaction.set(mailingReference, { leaseExpiresAt: now + LEASE_DURATION_MS }, { merge: true });
    transaction.set(quotaReference, { ...quota, addressCount: quota.addressCount + addresses.length });
    return { addresses, unmailedCount: unmailed.length };
  });
}

/** Also returns `failedCount` addresses to the caller's quota. */
export async function releaseMailingLease(
  { db, caller }: RequestContext,
  run: Run,
  failedCount: number,
): Promise<void> {
  await db
    .batch()
    .update(db.doc(`writeUpMailings/${run.id}`), { leaseExpiresAt: 0 })
    .update(db.doc(`mailingQuotas/${caller.userId}`), { addressCount: FieldValue.increment(-failedCount) })
    .commit();
}
