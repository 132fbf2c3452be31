import { MAX_MARKS_PER_RUN, removeMarkEndpoint } from '@packhorn/domain/marks/mark';
import { getTrailStatePath } from '@packhorn/domain/trail/reveal';
import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createHandler } from '../platform/api';
import { requireHare } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { readTrailState } from '../trail/trail-state';

const removeMark = createHandler(removeMarkEndpoint, async ({ runId, markId }, context) => {
  await requireHare(context, await requireRun(context.db, runId));
  await context.db.doc(`runs/${runId}/marks/${markId}`).delete();
  return null;
});

/**
 * Rules cannot count documents, so they read this flag. Counting in a transaction would lock out new marks;
 * instead every write is followed by another count, until the flag and the count agree.
 */
async function syncMarkLimit(db: Firestore, runId: string): Promise<void> {
  const [marks, state] = await Promise.all([
    db.collection(`runs/${runId}/marks`).count().get(),
    readTrailState(db, runId),
  ]);
  const isAtMarkLimit = marks.data().count >= MAX_MARKS_PER_RUN;
  if (isAtMarkLimit === state.isAtMarkLimit) return;
  await db.doc(getTrailStatePath(runId)).set({ isAtMarkLimit }, { merge: true });
  await syncMarkLimit(db, runId);
}

export const marksFeature: BackendFeature = {
  handlers: [removeMark],
  createFunctions: (getContext) => ({
    onMarkWritten: onDocumentWritten('runs/{runId}/marks/{markId}', async ({ data, params }) => {
      if (data?.before.exists !== data?.after.exists) await syncMarkLimit(getContext().db, params.runId);
    }),
  }),
};
