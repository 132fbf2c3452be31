import { removeMarkEndpoint } from '@packhorn/domain/marks/mark';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createHandler } from '../platform/api';
import { requireHare } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { syncMarkLimit } from './mark-limit';

const removeMark = createHandler(removeMarkEndpoint, async ({ runId, markId }, context) => {
  await requireHare(context, await requireRun(context.db, runId));
  await context.db.doc(`runs/${runId}/marks/${markId}`).delete();
  return null;
});

export const marksFeature: BackendFeature = {
  handlers: [removeMark],
  createFunctions: (getContext) => ({
    onMarkWritten: onDocumentWritten('runs/{runId}/marks/{markId}', async ({ data, params }) => {
      if (data?.before.exists !== data?.after.exists) await syncMarkLimit(getContext().db, params.runId);
    }),
  }),
};
