import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../platform/services';
import { updateQueryResults } from './update-query-results';

async function eraseEmailAddress(db: Firestore, address: string): Promise<void> {
  const removal = FieldValue.arrayRemove(address);
  await Promise.all([
    updateQueryResults(db.collection('kennelSettings').where('mailingList', 'array-contains', address), {
      mailingList: removal,
    }),
    updateQueryResults(
      db.collection('kennelSettings').where('unsubscribedAddresses', 'array-contains', address),
      { unsubscribedAddresses: removal },
    ),
    updateQueryResults(
      db.collection('writeUpMailings').where('claimedAddresses', 'array-contains', address),
      { claimedAddresses: removal },
    ),
    updateQueryResults(db.collection('writeUpMailings').where('failedAddresses', 'array-contains', address), {
      failedAddresses: removal,
    }),
    updateQueryResults(db.collection('kennels').where('contact', '==', address), { contact: '' }),
  ]);
}

/** The sign-in is deleted last, because a retry needs its email address. */
export async function eraseSignIn(
  { db, auth }: Pick<BackendContext, 'db' | 'auth'>,
  userId: string,
): Promise<void> {
  const {
    users: [user],
  } = await auth.getUsers([{ uid: userId }]);
  if (!user) return;
  // An unverified address can be someone else's.
  if (user.email && user.emailVerified) await eraseEmailAddress(db, user.email.toLowerCase());
  await auth.deleteUser(userId);
}
