import { idSchema } from '@packhorn/domain/ids';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { readDocument } from '../platform/documents';
import type { BackendContext } from '../platform/services';
import { readKennelSettings } from './kennel-settings';
import { renderInvalidLinkPage, renderSubscriptionPage } from './unsubscribe-page';
import { getUnsubscribeToken, readMailingSecret } from './unsubscribe-token';

/** `path` ends in `/{kennelId}/{token}`. */
async function findSubscription(db: Firestore, path: string) {
  const [kennelSegment, token] = path.split('/').slice(-2);
  const { data: kennelId } = idSchema.safeParse(kennelSegment);
  if (!kennelId) return null;
  const [kennel, secret, { mailingList, unsubscribedAddresses }] = await Promise.all([
    readDocument(db.doc(`kennels/${kennelId}`), kennelSchema),
    readMailingSecret(db, kennelId),
    readKennelSettings(db, kennelId),
  ]);
  if (!kennel || !secret) return null;
  const address = [...mailingList, ...unsubscribedAddresses].find(
    (candidate) => getUnsubscribeToken(secret, candidate) === token,
  );
  return address ? { kennel, address, isSubscribed: !unsubscribedAddresses.includes(address) } : null;
}

/** A GET changes nothing, because mail scanners open links. A POST also serves one-click unsubscribe (RFC 8058). */
export function createUnsubscribeFunction(getContext: () => BackendContext) {
  return onRequest(async (request, response) => {
    const { db } = getContext();
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
    const subscription = await findSubscription(db, request.path);
    if (!subscription) {
      response.status(404).send(renderInvalidLinkPage());
      return;
    }

    const { kennel, address } = subscription;
    if (request.method !== 'POST') {
      response.send(renderSubscriptionPage(kennel.name, subscription.isSubscribed));
      return;
    }
    const isSubscribed = request.body?.intent === 'resubscribe';
    await db.doc(`kennelSettings/${kennel.id}`).update({
      unsubscribedAddresses: isSubscribed ? FieldValue.arrayRemove(address) : FieldValue.arrayUnion(address),
    });
    response.send(renderSubscriptionPage(kennel.name, isSubscribed));
  });
}
