import { HOUR_MS, TRACKING_OPENS_BEFORE_START_MS } from '@packhorn/domain/constants';
import {
  canControlRun,
  endRunEndpoint,
  getRunControl,
  startRunEndpoint,
} from '@packhorn/domain/pack/run-control';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus, isTrackingOpen } from '@packhorn/domain/runs/run-status';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createHandler, type RequestContext } from '../platform/api';
import { readMembership, requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';

async function requireControllableRun(
  { db, caller }: RequestContext,
  runId: string,
  transaction: Transaction,
): Promise<Run> {
  const run = await requireRun(db, runId, transaction);
  const membership = await readMembership(db, run.kennelId, caller.userId, transaction);
  if (!canControlRun(run, caller.userId, membership))
    throw new HttpsError('permission-denied', "Only this run's hares and the kennel's admins can do this.");
  if (run.cancelledAt !== null) throw new HttpsError('failed-precondition', 'This run was cancelled.');
  return run;
}

const startRun = createHandler(startRunEndpoint, ({ runId }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, now } = context;
    const run = await requireControllableRun(context, runId, transaction);
    if (getRunStatus(run, now) === 'finished')
      throw new HttpsError('failed-precondition', 'This run has already ended.');
    if (!isTrackingOpen(run, now)) {
      const hours = TRACKING_OPENS_BEFORE_START_MS / HOUR_MS;
      throw new HttpsError('failed-precondition', `A run can be started at most ${hours} hours early.`);
    }
    if (getRunControl(run, now) === 'start')
      transaction.update(db.doc(`runs/${runId}`), {
        startedAt: run.startedAt ?? now,
        manuallyStartedAt: now,
      });
    return null;
  }),
);

const endRun = createHandler(endRunEndpoint, ({ runId }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, now } = context;
    const status = getRunStatus(await requireControllableRun(context, runId, transaction), now);
    if (status === 'planned') throw new HttpsError('failed-precondition', "This run hasn't started yet.");
    if (status === 'live') transaction.update(db.doc(`runs/${runId}`), { finishedAt: now });
    return null;
  }),
);

export const packFeature: BackendFeature = { handlers: [startRun, endRun] };
