import { splitIntoBatches } from '@packhorn/domain/collections';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { formatAddressCount } from '@packhorn/domain/write-ups/mailing-list';
import { writeUpSchema } from '@packhorn/domain/write-ups/write-up';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { RequestContext } from '../platform/api';
import { readDocument, requireKennel } from '../platform/documents';
import { sendMail } from '../platform/mail';
import { acquireMailingLease, releaseMailingLease } from './mailing-lease';
import { getOrCreateMailingSecret, getUnsubscribeToken } from './unsubscribe-token';

const MAX_SMTP_CONNECTIONS = 5;

/**
 * Returns the number of addresses that the SMTP server accepted. Each group's results are stored before the next
 * starts, so a retry after a crash skips nobody and repeats at most `MAX_SMTP_CONNECTIONS` messages.
 */
async function sendToEach(
  mailingReference: DocumentReference,
  addresses: string[],
  sendTo: (address: string) => Promise<void>,
): Promise<number> {
  let sentCount = 0;
  for (const group of splitIntoBatches(addresses, MAX_SMTP_CONNECTIONS)) {
    const results = mailingReference.firestore.batch();
    await Promise.all(
      group.map(async (address) => {
        try {
          await sendTo(address);
          sentCount += 1;
          results.update(mailingReference, { claimedAddresses: FieldValue.arrayUnion(address) });
        } catch (error) {
          logger.warn('The SMTP server did not accept a write-up.', error);
          results.update(mailingReference, { failedAddresses: FieldValue.arrayUnion(address) });
        }
      }),
    );
    await results.commit();
  }
  return sentCount;
}

/** Mails the next batch of subscribers one message each, so that no recipient sees another's address. */
export async function sendWriteUp(context: RequestContext, run: Run) {
  const { db, settings, caller, now } = context;
  const { email: replyTo, isEmailVerified } = caller;
  if (!replyTo || !isEmailVerified) {
    throw new HttpsError('failed-precondition', 'Verify your email address before you send a write-up.');
  }
  const writeUpReference = db.doc(`writeUps/${run.id}`);
  const writeUp = await readDocument(writeUpReference, writeUpSchema);
  if (!writeUp?.final) throw new HttpsError('failed-precondition', 'Save the write-up before you send it.');

  const kennel = await requireKennel(db, run.kennelId);
  const secret = await getOrCreateMailingSecret(db, kennel.id);
  const { addresses, unmailedCount } = await acquireMailingLease(context, run);
  const sentCount = await sendToEach(db.doc(`writeUpMailings/${run.id}`), addresses, (address) => {
    const unsubscribeUrl = `${settings.publicUrl}/unsubscribe/${kennel.id}/${getUnsubscribeToken(secret, address)}`;
    return sendMail(settings, {
      to: address,
      replyTo,
      subject: `${kennel.name}: ${formatRunTitle(run)}`,
      text: `${writeUp.final}\n\n-- \nYou're on the mailing list of ${kennel.name}.\nUnsubscribe: ${unsubscribeUrl}\n`,
      list: { unsubscribe: unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    });
  });
  await releaseMailingLease(context, run, addresses.length - sentCount);

  if (sentCount === 0) {
    const remaining = formatAddressCount(unmailedCount);
    throw new HttpsError('aborted', `Couldn't mail ${remaining}. Try again later; nobody will get it twice.`);
  }
  if (writeUp.sentAt === null) await writeUpReference.update({ sentAt: now });
  return { sentCount, remainingCount: unmailedCount - sentCount };
}
