import { getRunChatId } from '@packhorn/domain/chat/chat';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { RequestContext } from '../platform/api';
import { deleteQueryResults } from '../platform/documents';
import { announceRunChange } from './announce-run-change';
import { requireManagedRun } from './require-managed-run';

async function requireNoCheckIns(db: Firestore, runId: string, transaction: Transaction): Promise<void> {
  const [attendances, charges] = await Promise.all([
    transaction.get(db.collection('attendance').where('runId', '==', runId).limit(1)),
    transaction.get(
      db
        .collection('charges')
        .where('runId', '==', runId)
        .where('status', 'in', ['paid', 'pending'])
        .limit(1),
    ),
  ]);
  if (!attendances.empty || !charges.empty) {
    throw new HttpsError(
      'failed-precondition',
      "This run has check-ins or payments, so it can't be deleted. Cancel it instead.",
    );
  }
}

async function deleteDependents(db: Firestore, runId: string): Promise<void> {
  await Promise.all([
    db.recursiveDelete(db.doc(`runs/${runId}`)),
    db.recursiveDelete(db.doc(`chats/${getRunChatId(runId)}`)),
    db.doc(`writeUps/${runId}`).delete(),
    db.doc(`writeUpDrafts/${runId}`).delete(),
    db.doc(`writeUpMailings/${runId}`).delete(),
    deleteQueryResults(db.collection('rsvps').where('runId', '==', runId)),
    deleteQueryResults(db.collection('charges').where('runId', '==', runId)),
  ]);
}

export async function deleteRun(context: RequestContext, runId: string): Promise<void> {
  const { db } = context;
  const deletedRun = await db.runTransaction(async (transaction) => {
    const run = await requireManagedRun(context, runId, 'admin', transaction);
    await requireNoCheckIns(db, runId, transaction);
    transaction.delete(db.doc(`runs/${runId}`));
    return run;
  });
  try {
    // The recipients are read from the RSVPs, so this comes first.
    await announceRunChange(context, deletedRun, null);
  } finally {
    await deleteDependents(db, runId);
  }
}
