import {
  DEFAULT_TRAIL_STATE,
  getTrailStatePath,
  type TrailState,
  trailStateSchema,
} from '@packhorn/domain/trail/reveal';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';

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

/** The `concealedHareIds` to store in the transaction that changes a run's `hareIds`. */
export async function readConcealedHareIds(
  db: Firestore,
  runId: string,
  hareIds: string[],
  transaction: Transaction,
): Promise<string[]> {
  const { revealMode } = await readTrailState(db, runId, transaction);
  return revealMode === 'now' ? [] : hareIds;
}
