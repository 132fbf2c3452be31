import {
  acceptInviteEndpoint,
  createInviteEndpoint,
  findInviteEndpoint,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteSchema,
  revokeInviteEndpoint,
} from '@packhorn/domain/kennels/invite';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomInt } from 'node:crypto';
import { createHandler } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readMembership, readQuery } from '../platform/documents';
import { grantRoles } from './grant-roles';

export const INVALID_INVITE_MESSAGE = 'This invite is no longer valid. Ask the kennel for a new one.';

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export async function findInvitingKennelId(
  db: Firestore,
  code: string,
  transaction?: Transaction,
): Promise<string | undefined> {
  const [invite] = await readQuery(
    db.collection('kennelInvites').where('code', '==', code),
    inviteSchema,
    transaction,
  );
  return invite?.id;
}

async function requireInvitingKennelId(
  db: Firestore,
  code: string,
  transaction?: Transaction,
): Promise<string> {
  const kennelId = await findInvitingKennelId(db, code, transaction);
  if (!kennelId) throw new HttpsError('not-found', INVALID_INVITE_MESSAGE);
  return kennelId;
}

const createInvite = createHandler(createInviteEndpoint, async ({ kennelId }, context) => {
  await requireRole(context, kennelId, 'admin');
  const reference = context.db.doc(`kennelInvites/${kennelId}`);
  await context.db.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists)
      transaction.create(reference, { code: generateInviteCode(), createdAt: context.now });
  });
  return null;
});

const revokeInvite = createHandler(revokeInviteEndpoint, async ({ kennelId }, context) => {
  await requireRole(context, kennelId, 'admin');
  await context.db.doc(`kennelInvites/${kennelId}`).delete();
  return null;
});

const findInvite = createHandler(findInviteEndpoint, async ({ code }, { db }) => ({
  kennelId: await requireInvitingKennelId(db, code),
}));

const acceptInvite = createHandler(acceptInviteEndpoint, ({ code }, { db, caller: { userId } }) =>
  db.runTransaction(async (transaction) => {
    const kennelId = await requireInvitingKennelId(db, code, transaction);
    if ((await readMembership(db, kennelId, userId, transaction))?.isBarred)
      throw new HttpsError('permission-denied', "You can't join this kennel. Talk to one of its admins.");
    grantRoles(db, transaction, { kennelId, userId }, ['member']);
    return { kennelId };
  }),
);

export const inviteHandlers = [createInvite, revokeInvite, findInvite, acceptInvite];
