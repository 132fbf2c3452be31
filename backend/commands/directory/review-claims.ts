import { claimSchema } from '@packhorn/domain/kennels/claim';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { UserError } from '@packhorn/domain/user-error';
import type { Firestore } from 'firebase-admin/firestore';
import { grantRoles } from '../../src/directory/grant-roles';
import { readDocument, readProfile, readQuery } from '../../src/platform/documents';

/** Oldest first, each with what the operator needs to check it. */
export async function listClaims(db: Firestore) {
  const claims = await readQuery(db.collection('kennelClaims').orderBy('at'), claimSchema);
  return Promise.all(
    claims.map(async ({ id, at, kennelId, userId, email, isEmailVerified, message }) => {
      const kennel = await readDocument(db.doc(`kennels/${kennelId}`), kennelSchema);
      const profile = await readProfile(db, userId);
      return {
        id,
        at: new Date(at).toISOString(),
        kennel: kennel && { id: kennel.id, name: kennel.name, city: kennel.city, website: kennel.website },
        claimant: { hashName: profile?.hashName, email, isEmailVerified },
        message,
      };
    }),
  );
}

/** Makes the claimant the kennel's first admin, and closes every claim on that kennel. */
export function approveClaim(db: Firestore, claimId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const claim = await readDocument(db.doc(`kennelClaims/${claimId}`), claimSchema, transaction);
    if (!claim) throw new UserError(`No claim has the id "${claimId}".`);
    const kennelReference = db.doc(`kennels/${claim.kennelId}`);
    const kennel = await readDocument(kennelReference, kennelSchema, transaction);
    if (!kennel || kennel.isClaimed)
      throw new UserError(
        `Kennel "${claim.kennelId}" is ${kennel ? 'already claimed' : 'no longer listed'}.`,
      );
    if (!(await readProfile(db, claim.userId, transaction)))
      throw new UserError(`The claimant "${claim.userId}" no longer has an account.`);
    const claims = await transaction.get(db.collection('kennelClaims').where('kennelId', '==', kennel.id));

    transaction.update(kennelReference, { isClaimed: true });
    grantRoles(db, transaction, claim, ['member', 'admin']);
    claims.forEach(({ ref }) => transaction.delete(ref));
  });
}

export async function rejectClaim(db: Firestore, claimId: string): Promise<void> {
  const claim = await db.doc(`kennelClaims/${claimId}`).get();
  if (!claim.exists) throw new UserError(`No claim has the id "${claimId}".`);
  await claim.ref.delete();
}
