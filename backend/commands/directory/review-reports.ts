import { getReportTargetPath, type Report, reportSchema } from '@packhorn/domain/reports/report';
import { UserError } from '@packhorn/domain/user-error';
import type { Firestore } from 'firebase-admin/firestore';
import { deletePhoto } from '../../src/photos/media-documents';
import { deleteQueryResults, readDocument, readQuery } from '../../src/platform/documents';

/** The fields of a listing, message or photo that show what was reported and whose it is. */
const CONTENT_FIELDS = [
  'name',
  'city',
  'country',
  'description',
  'website',
  'body',
  'caption',
  'key',
  'userId',
];

async function requireReport(db: Firestore, reportId: string): Promise<Report> {
  const report = await readDocument(db.doc(`reports/${reportId}`), reportSchema);
  if (!report) throw new UserError(`No report has the id "${reportId}".`);
  return report;
}

/** Oldest first. `content` is null when it has been deleted since. */
export async function listReports(db: Firestore) {
  const reports = await readQuery(db.collection('reports').orderBy('at'), reportSchema);
  return Promise.all(
    reports.map(async ({ id, at, userId, reason, target }) => {
      const [content] = await db.getAll(db.doc(getReportTargetPath(target)), { fieldMask: CONTENT_FIELDS });
      return {
        id,
        at: new Date(at).toISOString(),
        reporterId: userId,
        reason,
        target,
        content: content?.data() ?? null,
      };
    }),
  );
}

export async function dismissReport(db: Firestore, reportId: string): Promise<void> {
  await requireReport(db, reportId);
  await db.doc(`reports/${reportId}`).delete();
}

/** Deletes a reported message or photo, and closes every report of it. */
export async function removeReportedContent(db: Firestore, reportId: string): Promise<void> {
  const { target } = await requireReport(db, reportId);
  if (target.kind === 'listing')
    throw new UserError(`This report is of a listing. Use "remove ${target.kennelId}".`);
  if (target.kind === 'photo') await deletePhoto(db, target);
  else await db.doc(getReportTargetPath(target)).delete();
  await deleteQueryResults(db.collection('reports').where('target', '==', target));
}
