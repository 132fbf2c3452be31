import { MAX_MARKS_PER_RUN } from '@packhorn/domain/marks/mark';
import { getTrailStatePath } from '@packhorn/domain/trail/reveal';
import type { Firestore } from 'firebase-admin/firestore';
import { readTrailState } from '../trail/trail-state';

/**
 * Rules cannot count documents, so they read this flag. Counting in a transaction would lock out new marks;
 * instead every write is followed by another count, until the flag and the count agree.
 */
export async function syncMarkLimit(db: Firestore, runId: string): Promise<void> {
  const [marks, state] = await Promise.all([
    db.collection(`runs/${runId}/marks`).count().get(),
    readTrailState(db, runId),
  ]);
  const isAtMarkLimit = marks.data().count >= MAX_MARKS_PER_RUN;
  if (isAtMarkLimit === state.isAtMarkLimit) return;
  await db.doc(getTrailStatePath(runId)).set({ isAtMarkLimit }, { merge: true });
  await syncMarkLimit(db, runId);
}
