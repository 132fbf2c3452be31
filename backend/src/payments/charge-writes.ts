import { indexById } from '@packhorn/domain/collections';
import { getMembershipId, type Membership, membershipSchema } from '@packhorn/domain/kennels/membership';
import { type Charge, isPaid } from '@packhorn/domain/payments/charge';
import { profileSchema } from '@packhorn/domain/users/user';
import { listUserIds } from '../check-in/read-ledger';
import type { RunTransaction } from '../check-in/run-transaction';
import { writeChanges } from '../check-in/write-changes';
import { readByIds } from '../officers/read-by-ids';

/** `charges` are one user's membership charges in a run. */
function findRoleChange(membership: Membership | undefined, charges: Charge[]): 'grant' | 'revoke' | null {
  if (membership?.isBarred) return null;
  const roles = membership?.roles ?? [];
  if (charges.some(isPaid)) return roles.length === 0 ? 'grant' : null;
  const hasNoOtherRole = roles.every((role) => role === 'member');
  return hasNoOtherRole && charges.some((charge) => charge.hasGrantedMembership) ? 'revoke' : null;
}

/**
 * Reads what it needs and returns the function that stores the charges.
 * A paid membership makes its payer a member, and voiding that payment reverses it.
 */
export async function prepareChargeWrites(
  { db, transaction, run: { kennelId } }: RunTransaction,
  before: Charge[],
  after: Charge[],
): Promise<() => void> {
  const beforeById = indexById(before);
  const membershipCharges = after.filter(({ kind }) => kind === 'membership');
  const userIds = listUserIds(
    membershipCharges.filter(({ id, status }) => beforeById.get(id)?.status !== status),
  );
  const membershipIds = userIds.map((userId) => getMembershipId(kennelId, userId));
  const [payers, memberships] = await Promise.all([
    readByIds(db.collection('users'), userIds, profileSchema, transaction),
    readByIds(db.collection('memberships'), membershipIds, membershipSchema, transaction),
  ]);

  return () => {
    const chargesById = indexById(after);
    for (const { id: userId } of payers) {
      const charges = membershipCharges.filter((charge) => charge.userId === userId);
      const membership = memberships.find((candidate) => candidate.userId === userId);
      const reference = db.doc(`memberships/${getMembershipId(kennelId, userId)}`);
      const roleChange = findRoleChange(membership, charges);
      if (roleChange === 'grant') {
        transaction.set(reference, { kennelId, userId, following: true, roles: ['member'] }, { merge: true });
        for (const charge of charges.filter(isPaid)) {
          chargesById.set(charge.id, { ...charge, hasGrantedMembership: true });
        }
      } else if (roleChange === 'revoke' && membership) {
        transaction.update(reference, { roles: [] });
      }
    }
    writeChanges(transaction, db.collection('charges'), before, [...chargesById.values()]);
  };
}
