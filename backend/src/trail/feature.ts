import {
  getTrailAccess,
  getTrailStatePath,
  releaseConcealedHaresEndpoint,
  setRevealModeEndpoint,
  uncoverTrailEndpoint,
} from '@packhorn/domain/trail/reveal';
import { deleteTrailLineEndpoint } from '@packhorn/domain/trail/trail-line';
import { HttpsError } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { requireHare, requirePackAccess } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { releaseConcealedHares } from './release-hares';
import { listHaresToConceal, readTrailState } from './trail-state';
import { uncoverTrail } from './uncover-trail';

const setRevealMode = createHandler(setRevealModeEndpoint, ({ runId, revealMode }, context) => {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const run = await requireRun(db, runId, transaction);
    await requireHare(context, run);
    const isHidden = getTrailAccess(run, revealMode, now) !== 'all';
    const concealedHareIds = isHidden ? await listHaresToConceal(db, run, run.hareIds, transaction) : [];
    transaction.set(db.doc(getTrailStatePath(runId)), { revealMode }, { merge: true });
    transaction.update(db.doc(`runs/${runId}`), { concealedHareIds });
    return null;
  });
});

const uncoverReachedTrail = createHandler(uncoverTrailEndpoint, async ({ runId, since }, context) => {
  const { db, caller, now } = context;
  const [run, { revealMode }] = await Promise.all([requireRun(db, runId), readTrailState(db, runId)]);
  await requirePackAccess(context, run);
  const isHare = run.hareIds.includes(caller.userId);
  if (isHare || getTrailAccess(run, revealMode, now) !== 'uncovered') return { isNearFront: false };
  return uncoverTrail(db, { run, userId: caller.userId, since, now });
});

const releaseHares = createHandler(releaseConcealedHaresEndpoint, async ({ runId }, context) => {
  const { db, now } = context;
  const run = await requireRun(db, runId);
  await requirePackAccess(context, run);
  await releaseConcealedHares(db, run, now);
  return null;
});

const deleteTrailLine = createHandler(deleteTrailLineEndpoint, ({ runId, lineId }, context) => {
  const { db, caller } = context;
  return db.runTransaction(async (transaction) => {
    const run = await requireRun(db, runId, transaction);
    await requireHare(context, run);
    const line = await transaction.get(db.doc(`runs/${runId}/trailLines/${lineId}`));
    const ownerId: string = line.get('userId') ?? caller.userId;
    if (ownerId !== caller.userId && run.hareIds.includes(ownerId)) {
      throw new HttpsError('permission-denied', 'Only the hare who laid this line can delete it.');
    }
    transaction.delete(line.ref);
    transaction.delete(db.doc(`runs/${runId}/uncoveredLines/${lineId}`));
    return null;
  });
});

export const trailFeature: BackendFeature = {
  handlers: [setRevealMode, uncoverReachedTrail, releaseHares, deleteTrailLine],
};
