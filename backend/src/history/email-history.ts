import { UNKNOWN_KENNEL_NAME } from '@packhorn/domain/history/history';
import {
  getExportRefusal,
  type HistoryExport,
  historyExportSchema,
} from '@packhorn/domain/history/history-export';
import { priorRunsSchema } from '@packhorn/domain/history/prior-runs';
import { formatCount } from '@packhorn/domain/text/count';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { RequestContext } from '../platform/api';
import { readDocument, readQuery } from '../platform/documents';
import { sendMail } from '../platform/mail';
import { buildHistoryWorkbook, type PriorRunsRow } from './history-workbook';
import { readHistory, readKennelNames } from './read-history';

async function readPriorRunsRows(db: Firestore, userId: string): Promise<PriorRunsRow[]> {
  const priorRuns = await readQuery(
    db.collection('priorRuns').where('userId', '==', userId),
    priorRunsSchema,
  );
  const kennelIds = priorRuns.map(({ kennelId }) => kennelId);
  const kennelNamesById = await readKennelNames(db, kennelIds);
  return priorRuns.map(({ kennelId, runCount }) => ({
    kennelName: kennelNamesById[kennelId] ?? UNKNOWN_KENNEL_NAME,
    runCount,
  }));
}

async function sendWorkbook({ db, settings, caller, now }: RequestContext, address: string): Promise<void> {
  const [history, priorRunsRows] = await Promise.all([
    readHistory(db, caller.userId, now),
    readPriorRunsRows(db, caller.userId),
  ]);
  await sendMail(settings, {
    to: { name: '', address },
    subject: 'Your Packhorn run history',
    text: `Here is your spreadsheet, with ${formatCount(history.runs.length, 'run')}.\n\nOn on!\nPackhorn`,
    attachments: [
      { filename: 'packhorn-history.xlsx', content: await buildHistoryWorkbook(history, priorRunsRows) },
    ],
  });
}

/** Reserves the hourly export in a transaction before sending, and releases the reservation if sending fails. */
export async function emailHistory(context: RequestContext): Promise<void> {
  const {
    db,
    now,
    caller: { userId, email, isEmailVerified },
  } = context;
  if (!email) throw new HttpsError('failed-precondition', 'Your account has no email address.');
  if (!isEmailVerified) throw new HttpsError('failed-precondition', 'Verify your email address first.');

  const reservation = db.doc(`historyExports/${userId}`);
  await db.runTransaction(async (transaction) => {
    const refusal = getExportRefusal(await readDocument(reservation, historyExportSchema, transaction), now);
    if (refusal) throw new HttpsError('resource-exhausted', refusal);
    transaction.set(reservation, { userId, requestedAt: now, isSent: false } satisfies HistoryExport);
  });

  try {
    await sendWorkbook(context, email);
  } catch (error) {
    logger.error(`History export failed for userId=${userId}.`, error);
    await reservation.delete();
    throw new HttpsError('aborted', "The email couldn't be sent. You can try again straight away.");
  }
  await reservation.update({ isSent: true });
}
