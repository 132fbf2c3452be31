import {
  getSelfAttendanceId,
  getSelfAttendanceRefusal,
  setSelfAttendanceEndpoint,
} from '@packhorn/domain/history/self-attendance';
import { HttpsError } from 'firebase-functions/https';
import { recordAttendance } from '../check-in/record-attendance';
import { createHandler, type RequestContext } from '../platform/api';
import { readMembership, readQuery, requireRun } from '../platform/documents';
import { attendanceSchema, resolveConflicts } from '@packhorn/domain/runs/attendance';
import { writeChanges } from '../check-in/write-changes';

async function addSelfAttendance(
  { db, caller: { userId }, now }: RequestContext,
  runId: string,
): Promise<void> {
  const run = await requireRun(db, runId);
  const refusal = getSelfAttendanceRefusal(run, now);
  if (refusal) throw new HttpsError('failed-precondition', refusal);
  if ((await readMembership(db, run.kennelId, userId))?.isBarred) {
    throw new HttpsError('permission-denied', "You can't add this kennel's runs.");
  }
  await recordAttendance(db, {
    id: getSelfAttendanceId(runId, userId),
    runId,
    kennelId: run.kennelId,
    userId,
    visitorName: null,
    source: 'self',
    checkedBy: null,
    at: now,
  });
}

/** A check-in that was in conflict with the removed record becomes the synced one. */
function removeSelfAttendance({ db, caller }: RequestContext, runId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = await readQuery(
      db.collection('attendance').where('runId', '==', runId).where('userId', '==', caller.userId),
      attendanceSchema,
      transaction,
    );
    const remaining = resolveConflicts(stored.filter(({ source }) => source !== 'self'));
    writeChanges(transaction, db.collection('attendance'), stored, remaining);
  });
}

export const setSelfAttendance = createHandler(
  setSelfAttendanceEndpoint,
  async ({ runId, hasAttended }, context) => {
    if (hasAttended) await addSelfAttendance(context, runId);
    else await removeSelfAttendance(context, runId);
    return null;
  },
);
