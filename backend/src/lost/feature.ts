import { lostAlertSchema, resolveLostAlertEndpoint } from '@packhorn/domain/lost/lost-alert';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { requireHare } from '../platform/authorization';
import { readDocument, requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { fanOutLostAlert } from './fan-out';

const resolveLostAlert = createHandler(
  resolveLostAlertEndpoint,
  async ({ runId, userId, raisedAt }, context) => {
    const { db } = context;
    await requireHare(context, await requireRun(db, runId));
    const reference = db.doc(`runs/${runId}/lostAlerts/${userId}`);
    await db.runTransaction(async (transaction) => {
      const alert = await readDocument(reference, lostAlertSchema, transaction);
      if (!alert || alert.resolved) return;
      if (alert.raisedAt !== raisedAt)
        throw new HttpsError('failed-precondition', "They've sent a new alert since. Check the map again.");
      transaction.update(reference, { resolved: true });
    });
    return null;
  },
);

export const lostFeature: BackendFeature = {
  handlers: [resolveLostAlert],
  createFunctions: (getContext) => ({
    onLostAlertWritten: onDocumentWritten(
      { document: 'runs/{runId}/lostAlerts/{userId}', retry: true },
      ({ id, params }) => fanOutLostAlert(getContext(), { ...params, eventId: id }, Date.now()),
    ),
  }),
};
