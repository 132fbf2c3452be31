import {
  getSelfAttendanceId,
  getSelfAttendanceRefusal,
  setSelfAttendanceEndpoint,
} from '@packhorn/domain/history/self-attendance';
import { HttpsError } from 'firebase-functions/https';
import { recordAttendance, removeAttendance } from '../check-in/record-attendance';
import { createHandler, type RequestContext } from '../platform/api';
import { readMembership, requireRun } from '../platform/documents';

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

function removeSelfAttendance({ db, caller: { userId } }: RequestContext, runId: string): Promise<void> {
  return removeAttendance(db, { id: getSelfAttendanceId(runId, userId), runId, userId });
}

export const setSelfAttendance = createHandler(
  setSelfAttendanceEndpoint,
  async ({ runId, hasAttended }, context) => {
    if (hasAttended) await addSelfAttendance(context, runId);
    else await removeSelfAttendance(context, runId);
    return null;
  },
);
