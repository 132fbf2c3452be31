import type { Firestore } from 'firebase-admin/firestore';
import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { readDocument } from '../platform/documents';

/** `mailingSecrets/{kennelId}`: the key of the kennel's unsubscribe tokens. No client can read it. */
const mailingSecretSchema = z.object({ secret: z.string() });

export async function readMailingSecret(db: Firestore, kennelId: string): Promise<string | undefined> {
  return (await readDocument(db.doc(`mailingSecrets/${kennelId}`), mailingSecretSchema))?.secret;
}

export function getOrCreateMailingSecret(db: Firestore, kennelId: string): Promise<string> {
  const reference = db.doc(`mailingSecrets/${kennelId}`);
  return db.runTransaction(async (transaction) => {
    const stored = await readDocument(reference, mailingSecretSchema, transaction);
    if (stored) return stored.secret;
    const secret = randomBytes(32).toString('base64url');
    transaction.set(reference, { secret });
    return secret;
  });
}

/** Identifies an address in a link without revealing it. */
export function getUnsubscribeToken(secret: string, address: string): string {
  return createHmac('sha256', secret).update(address).digest('hex').slice(0, 32);
}
