import { hasRole, type Role } from '@packhorn/domain/kennels/membership';
import type { Run } from '@packhorn/domain/runs/run';
import { isInPack, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { RequestContext } from './api';
import { readDocument, readMembership } from './documents';

export async function requireRole(
  { db, caller }: RequestContext,
  kennelId: string,
  role: Role,
  transaction?: Transaction,
): Promise<void> {
  if (!hasRole(await readMembership(db, kennelId, caller.userId, transaction), role)) {
    throw new HttpsError('permission-denied', `Only this kennel's ${role}s can do this.`);
  }
}

export async function requirePackAccess({ db, caller: { userId } }: RequestContext, run: Run): Promise<void> {
  const [membership, packMember] = await Promise.all([
    readMembership(db, run.kennelId, userId),
    readDocument(db.doc(`runs/${run.id}/packMembers/${userId}`), packMemberSchema),
  ]);
  if (!isInPack(run, { userId, membership, packMember })) {
    throw new HttpsError('permission-denied', "Only this run's pack can do this. Start tracking to join it.");
  }
}

export async function requireHare({ db, caller }: RequestContext, run: Run): Promise<void> {
  const membership = await readMembership(db, run.kennelId, caller.userId);
  if (!run.hareIds.includes(caller.userId) || membership?.isBarred) {
    throw new HttpsError('permission-denied', "Only this run's hares can do this.");
  }
}
