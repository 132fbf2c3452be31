import { DAY_MS } from '@packhorn/domain/constants';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import {
  createKennelEndpoint,
  type Listing,
  MAX_NEW_KENNELS_PER_DAY,
  updateKennelEndpoint,
} from '@packhorn/domain/kennels/listing';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { createHandler, type RequestContext } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readDocument, requireKennel } from '../platform/documents';
import { findTimeZone } from '../platform/time-zone';
import { grantRoles } from './grant-roles';

/** `listingQuotas/{userId}`: when the user listed their latest kennels. */
const quotaSchema = z.object({ listedAt: z.array(z.number()) });

async function updateListing(
  context: RequestContext,
  transaction: Transaction,
  kennelId: string,
  fields: Listing & { tz: string },
): Promise<void> {
  await requireRole(context, kennelId, 'admin', transaction);
  await requireKennel(context.db, kennelId, transaction);
  transaction.update(context.db.doc(`kennels/${kennelId}`), fields);
}

export const createKennel = createHandler(createKennelEndpoint, async ({ kennelId, listing }, context) => {
  const { db, now } = context;
  const { userId } = context.caller;
  const fields = { ...listing, tz: findTimeZone(listing) };
  const kennelReference = db.doc(`kennels/${kennelId}`);
  const quotaReference = db.doc(`listingQuotas/${userId}`);

  await db.runTransaction(async (transaction) => {
    const [existing, removed] = await transaction.getAll(
      kennelReference,
      db.doc(`removedListings/${kennelId}`),
    );
    // A retry after a lost response may carry later edits.
    if (existing?.exists) return updateListing(context, transaction, kennelId, fields);
    // Its past runs remain, and must not get a new admin.
    if (removed?.exists) throw new HttpsError('failed-precondition', 'This listing was removed.');

    const quota = await readDocument(quotaReference, quotaSchema, transaction);
    const recentTimes = quota?.listedAt.filter((time) => time > now - DAY_MS) ?? [];
    if (recentTimes.length >= MAX_NEW_KENNELS_PER_DAY) {
      throw new HttpsError(
        'resource-exhausted',
        `You can list ${MAX_NEW_KENNELS_PER_DAY} kennels a day. Try again tomorrow.`,
      );
    }
    const kennel: Omit<Kennel, 'id'> = { ...fields, followerCount: 1, isClaimed: true, createdAt: now };
    transaction.create(kennelReference, kennel);
    transaction.set(quotaReference, { userId, listedAt: [...recentTimes, now] });
    grantRoles(db, transaction, { kennelId, userId }, ['member', 'admin']);
  });
  return null;
});

export const updateKennel = createHandler(updateKennelEndpoint, async ({ kennelId, listing }, context) => {
  const fields = { ...listing, tz: findTimeZone(listing) };
  await context.db.runTransaction((transaction) => updateListing(context, transaction, kennelId, fields));
  return null;
});
