import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import type { Firestore } from 'firebase-admin/firestore';
import { requireRun } from '../platform/documents';
import { updateTrackVisibility } from '../tracking/track-visibility';

/** Reads the run again in a transaction, because an admin may have postponed it since the caller read it. */
function clearConcealedHareIds(db: Firestore, runId: string, now: number): Promise<Run> {
  return db.runTransaction(async (transaction) => {
    const run = await requireRun(db, runId, transaction);
    if (getRunStatus(run, now) !== 'finished') return run;
    transaction.update(db.doc(`runs/${runId}`), { concealedHareIds: [] });
    return { ...run, concealedHareIds: [] };
  });
}

/**
 * If `run` has finished, resolves to the updated run once its hares' chunks are in `trackPoints`.
 * A run can finish by time alone, without a write that a trigger could observe.
 */
export async function releaseConcealedHares(db: Firestore, run: Run, now: number): Promise<Run> {
  if (getRunStatus(run, now) !== 'finished') return run;
  const releasedRun = run.concealedHareIds.length > 0 ? await clearConcealedHareIds(db, run.id, now) : run;
  // Includes `hareIds`, because a concurrent caller may have cleared the list and still be moving chunks.
  const hareIds = new Set([...run.hareIds, ...run.concealedHareIds]);
  await Promise.all([...hareIds].map((hareId) => updateTrackVisibility(db, run.id, hareId)));
  return releasedRun;
}
