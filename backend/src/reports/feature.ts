import { createReportEndpoint, getReportTargetPath } from '@packhorn/domain/reports/report';
import { HttpsError } from 'firebase-functions/https';
import { hash } from 'node:crypto';
import { createHandler } from '../platform/api';
import type { BackendFeature } from '../platform/feature';

const createReport = createHandler(createReportEndpoint, async ({ target, reason }, { db, caller, now }) => {
  const targetPath = getReportTargetPath(target);
  if (!(await db.doc(targetPath).get()).exists)
    throw new HttpsError('not-found', `This ${target.kind} has already been removed.`);
  // One report per reporter and target: a repeat replaces it.
  const reportId = hash('sha256', `${caller.userId}/${targetPath}`).slice(0, 20);
  await db.doc(`reports/${reportId}`).set({ target, reason, userId: caller.userId, at: now });
  return null;
});

export const reportsFeature: BackendFeature = { handlers: [createReport] };
