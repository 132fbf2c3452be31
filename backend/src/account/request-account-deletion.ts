import {
  type AccountDeletion,
  getAccountDeletionPath,
  listSoleAdminKennelIds,
} from '@packhorn/domain/account/account-deletion';
import { hasRole, membershipSchema } from '@packhorn/domain/kennels/membership';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { RequestContext } from '../platform/api';
import { readQuery } from '../platform/documents';

/** Every admin membership of the kennels that the user administers, their own included. */
async function readAdminMemberships(db: Firestore, userId: string, transaction: Transaction) {
  const ownMemberships = await readQuery(
    db.collection('memberships').where('userId', '==', userId),
    membershipSchema,
    transaction,
  );
  const queries = ownMemberships
    .filter((membership) => hasRole(membership, 'admin'))
    .map(({ kennelId }) =>
      db
        .collection('memberships')
        .where('kennelId', '==', kennelId)
        .where('roles', 'array-contains', 'admin'),
    );
  return (await Promise.all(queries.map((query) => readQuery(query, membershipSchema, transaction)))).flat();
}

/**
 * Writes the tombstone, whose trigger erases the account. The admin roles end in the same transaction, so two
 * admins who delete their accounts at once cannot each count on the other.
 */
export function requestAccountDeletion(
  { abandonedKennelIds }: { abandonedKennelIds: string[] },
  { db, caller: { userId }, now }: RequestContext,
): Promise<null> {
  const tombstone = db.doc(getAccountDeletionPath(userId));
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(tombstone)).exists) return null;
    const adminMemberships = await readAdminMemberships(db, userId, transaction);
    const soleAdminKennels = await Promise.all(
      listSoleAdminKennelIds(adminMemberships, userId).map((id) => transaction.get(db.doc(`kennels/${id}`))),
    );

    for (const kennel of soleAdminKennels.filter(({ exists }) => exists)) {
      if (!abandonedKennelIds.includes(kennel.id)) {
        throw new HttpsError(
          'failed-precondition',
          `You're the only admin of ${kennel.get('name')}. Hand it over first, or leave it unclaimed.`,
        );
      }
      transaction.update(kennel.ref, { isClaimed: false });
      transaction.delete(db.doc(`kennelInvites/${kennel.id}`));
    }
    for (const { id } of adminMemberships.filter((membership) => membership.userId === userId)) {
      transaction.delete(db.doc(`memberships/${id}`));
    }
    transaction.create(tombstone, { requestedAt: now, completedAt: null } satisfies AccountDeletion);
    return null;
  });
}
