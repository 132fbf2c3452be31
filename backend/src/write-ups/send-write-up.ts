import { splitIntoBatches } from '@packhorn/domain/collections';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { formatAddressCount } from '@packhorn/domain/write-ups/mailing-list';
import {
  EMPTY_MAILING,
  listUnmailedAddresses,
  writeUpMailingSchema,
  writeUpSchema,
} from '@packhorn/domain/write-ups/write-up';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { RequestContext } from '../platform/api';
import { readDocument, requireKennel } from '../platform/documents';
import { sendMail } from '../platform/mail';
import { readKennelSettings } from './kennel-settings';
import { getOrCreateMailingSecret, getUnsubscribeToken } from './unsubscribe-token';

/** Keeps one request well inside the callable's 60 s timeout. */
export const ADDRESSES_PER_REQUEST = 25;
const MAX_SMTP_CONNECTIONS = 5;

/** Claims the next addresses before they are mailed, so that parallel requests never mail one twice. */
async function claimAddresses(
  db: Firestore,
  run: Run,
): Promise<{ addresses: string[]; unmailedCount: number }> {
  const settings = await readKennelSettings(db, run.kennelId);
  const reference = db.doc(`writeUpMailings/${run.id}`);
  return db.runTransaction(async (transaction) => {
    const mailing = (await readDocument(reference, writeUpMailingSchema, transaction)) ?? EMPTY_MAILING;
    const unmailed = listUnmailedAddresses(settings, mailing);
    if (unmailed.length === 0) {
      throw mailing.claimedAddresses.length > 0
        ? new HttpsError('already-exists', 'This write-up has already been sent.')
        : new HttpsError('failed-precondition', "There's nobody on the kennel's mailing list.");
    }
    const addresses = unmailed.slice(0, ADDRESSES_PER_REQUEST);
    transaction.set(reference, { claimedAddresses: FieldValue.arrayUnion(...addresses) }, { merge: true });
    return { addresses, unmailedCount: unmailed.length };
  });
}

/** Returns the addresses for which `sendTo` rejected. */
async function sendToEach(
  addresses: string[],
  sendTo: (address: string) => Promise<void>,
): Promise<string[]> {
  const failedAddresses: string[] = [];
  for (const batch of splitIntoBatches(addresses, MAX_SMTP_CONNECTIONS)) {
    await Promise.all(
      batch.map((address) =>
        sendTo(address).catch((error: unknown) => {
          logger.warn('The SMTP server did not accept a write-up.', error);
          failedAddresses.push(address);
        }),
      ),
    );
  }
  return failedAddresses;
}

/** Mails the next batch of subscribers one message each, so that no recipient sees another's address. */
export async function sendWriteUp({ db, settings, caller, now }: RequestContext, run: Run) {
  const { email: replyTo, isEmailVerified } = caller;
  if (!replyTo || !isEmailVerified) {
    throw new HttpsError('failed-precondition', 'Verify your email address before you send a write-up.');
  }
  const writeUpReference = db.doc(`writeUps/${run.id}`);
  const writeUp = await readDocument(writeUpReference, writeUpSchema);
  if (!writeUp?.final) throw new HttpsError('failed-precondition', 'Save the write-up before you send it.');

  const kennel = await requireKennel(db, run.kennelId);
  const secret = await getOrCreateMailingSecret(db, kennel.id);
  const { addresses, unmailedCount } = await claimAddresses(db, run);
  const failedAddresses = await sendToEach(addresses, (address) => {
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

  if (failedAddresses.length > 0) {
    await db.doc(`writeUpMailings/${run.id}`).update({
      claimedAddresses: FieldValue.arrayRemove(...failedAddresses),
      failedAddresses: FieldValue.arrayUnion(...failedAddresses),
    });
  }
  const sentCount = addresses.length - failedAddresses.length;
  if (sentCount === 0) {
    const remaining = formatAddressCount(unmailedCount);
    throw new HttpsError('aborted', `Couldn't mail ${remaining}. Try again later; nobody will get it twice.`);
  }
  if (writeUp.sentAt === null) await writeUpReference.update({ sentAt: now });
  return { sentCount, remainingCount: unmailedCount - sentCount };
}
