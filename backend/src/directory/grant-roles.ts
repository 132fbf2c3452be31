import { getMembershipId, type Role } from '@packhorn/domain/kennels/membership';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

/** Adds `roles` to those that the user already holds, and makes them follow the kennel. */
export function grantRoles(
  db: Firestore,
  transaction: Transaction,
  { kennelId, userId }: { kennelId: string; userId: string },
  roles: Role[],
): void {
  transaction.set(
    db.doc(`memberships/${getMembershipId(kennelId, userId)}`),
    { kennelId, userId, following: true, roles: FieldValue.arrayUnion(...roles) },
    { merge: true },
  );
}
