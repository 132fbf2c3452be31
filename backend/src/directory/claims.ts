import { type Claim, claimKennelEndpoint } from '@packhorn/domain/kennels/claim';
import { getMembershipId } from '@packhorn/domain/kennels/membership';
import { HttpsError } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { readMembership, requireKennel } from '../platform/documents';

export const claimKennel = createHandler(
  claimKennelEndpoint,
  async ({ kennelId, message }, { db, caller, now }) => {
    const [kennel, membership] = await Promise.all([
      requireKennel(db, kennelId),
      readMembership(db, kennelId, caller.userId),
    ]);
    if (kennel.isClaimed)
      throw new HttpsError('failed-precondition', 'This kennel already has an admin. Ask them for a role.');
    if (membership?.isBarred) throw new HttpsError('permission-denied', "You can't claim this kennel.");

    const { userId, email, isEmailVerified } = caller;
    const claim: Omit<Claim, 'id'> = { kennelId, message, userId, email, isEmailVerified, at: now };
    await db.doc(`kennelClaims/${getMembershipId(kennelId, userId)}`).set(claim);
    return null;
  },
);
