import type { Run } from '@packhorn/domain/runs/run';
import {
  DEFAULT_TRAIL_STATE,
  getTrailStatePath,
  type TrailState,
  trailStateSchema,
} from '@packhorn/domain/trail/reveal';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument, requireRun } from '../platform/documents';

export async function readTrailState(
  db: Firestore,
  runId: string,
  transaction?: Transaction,
): Promise<TrailState> {
  return (
    (await readDocument(db.doc(getTrailStatePath(runId)), trailStateSchema, transaction)) ??
    DEFAULT_TRAIL_STATE
  );
}

/** `hareIds`, plus each concealed former hare who has a track, because that track follows the hidden trail. */
export async function listHaresToConceal(
  db: Firestore,
  storedRun: Run,
  hareIds: string[],
  transaction: Transaction,
): Promise<string[]> {
  const concealedHareIds = [...hareIds];
  for (const formerHareId of storedRun.concealedHareIds.filter((id) => !hareIds.includes(id))) {
    const chunks = await transaction.get(
      db
        .doc(`runs/${storedRun.id}`)
        .collection('privateTrackPoints')
        .where('userId', '==', formerHareId)
        .limit(1),
    );
    if (!chunks.empty) concealedHareIds.push(formerHareId);
  }
  return concealedHareIds;
}

/** The `concealedHareIds` to store in the transaction that changes a run's `hareIds`. */
export async function readConcealedHareIds(
  db: Firestore,
  runId: string,
  hareIds: string[],
  transaction: Transaction,
): Promise<string[]> {
  const { revealMode } = await readTrailState(db, runId, transaction);
  if (revealMode === 'now') return [];
  return listHaresToConceal(db, await requireRun(db, runId, transaction), hareIds, transaction);
}
