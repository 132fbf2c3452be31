import {
  getMembershipId,
  hasRole,
  type Membership,
  membershipSchema,
} from '@packhorn/domain/kennels/membership';
import {
  grantRole,
  revokeRole,
  setBarredEndpoint,
  setRoleEndpoint,
} from '@packhorn/domain/roles/role-changes';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createHandler, type RequestContext } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readMembership, readProfile, readQuery } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { removeFromUpcomingRuns } from './remove-from-upcoming-runs';

type MembershipKey = Pick<Membership, 'kennelId' | 'userId'>;

async function requireAnotherAdmin(
  db: Firestore,
  { kennelId, userId }: MembershipKey,
  transaction: Transaction,
): Promise<void> {
  const admins = await readQuery(
    db.collection('memberships').where('kennelId', '==', kennelId).where('roles', 'array-contains', 'admin'),
    membershipSchema,
    transaction,
  );
  if (!admins.some((admin) => admin.userId !== userId && hasRole(admin, 'admin'))) {
    throw new HttpsError(
      'failed-precondition',
      'A kennel needs at least one admin. Make someone else an admin first.',
    );
  }
}

/** The caller's role and the admin count are read in the transaction, so two admins cannot remove each other. */
function updateMembership(
  context: RequestContext,
  { kennelId, userId }: MembershipKey,
  update: (membership: Membership) => Membership,
): Promise<null> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    await requireRole(context, kennelId, 'admin', transaction);
    const stored = await readMembership(db, kennelId, userId, transaction);
    if (!stored && !(await readProfile(db, userId, transaction))) {
      throw new HttpsError('not-found', 'That hasher no longer has an account.');
    }
    const before =
      stored ?? membershipSchema.parse({ id: getMembershipId(kennelId, userId), kennelId, userId });
    const after = update(before);
    if (hasRole(before, 'admin') && !hasRole(after, 'admin'))
      await requireAnotherAdmin(db, before, transaction);

    const { id, ...fields } = after;
    transaction.set(db.doc(`memberships/${id}`), fields, { merge: true });
    return null;
  });
}

const setRole = createHandler(setRoleEndpoint, ({ role, isGranted, ...key }, context) =>
  updateMembership(context, key, (membership) => {
    if (!isGranted) return { ...membership, roles: revokeRole(membership.roles, role) };
    if (membership.isBarred)
      throw new HttpsError('failed-precondition', "They're barred. Lift the bar first.");
    return { ...membership, roles: grantRole(membership.roles, role) };
  }),
);

const setBarred = createHandler(setBarredEndpoint, async ({ isBarred, ...key }, context) => {
  await updateMembership(context, key, (membership) => ({
    ...membership,
    isBarred,
    roles: isBarred ? [] : membership.roles,
  }));
  // This follows the bar, after which the rules refuse new RSVPs.
  if (isBarred) await removeFromUpcomingRuns(context, key.kennelId, key.userId);
  return null;
});

export const rolesFeature: BackendFeature = { handlers: [setRole, setBarred] };
