import { getAccountDeletionPath } from '@packhorn/domain/account/account-deletion';
import { splitIntoBatches } from '@packhorn/domain/collections';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { updateChatSummary } from '../chat/update-chat-summary';
import { deleteQueryResults } from '../platform/documents';
import type { BackendContext } from '../platform/services';
import { deleteTrack } from '../tracking/delete-track';
import { eraseProfile } from './erase-profile';
import { eraseSignIn } from './erase-sign-in';
import { updateQueryResults } from './update-query-results';

const MAX_CONCURRENT_TRACK_DELETIONS = 10;

async function eraseTracks(db: Firestore, userId: string): Promise<void> {
  const packMembers = await db.collectionGroup('packMembers').where('userId', '==', userId).select().get();
  const runIds = packMembers.docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  for (const batch of splitIntoBatches(runIds, MAX_CONCURRENT_TRACK_DELETIONS)) {
    await Promise.all(batch.map((runId) => deleteTrack(db, runId, userId)));
  }
}

/** A source collection comes before the collections that the server derives from it. */
async function eraseOwnedDocuments(db: Firestore, userId: string): Promise<void> {
  const queries = [
    db.collection('memberships').where('userId', '==', userId),
    db.collection('rsvps').where('userId', '==', userId),
    db.collectionGroup('privateTrackPoints').where('userId', '==', userId),
    db.collectionGroup('trackPoints').where('userId', '==', userId),
    db.collectionGroup('packMembers').where('userId', '==', userId),
    db.collectionGroup('trackingRefusals').where('userId', '==', userId),
    db.collectionGroup('marks').where('userId', '==', userId),
    db.collectionGroup('trailLines').where('userId', '==', userId),
    db.collectionGroup('uncoveredLines').where('userId', '==', userId),
    db.collectionGroup('lostAlerts').where('userId', '==', userId),
    db.collectionGroup('lostAlertDeliveries').where('userId', '==', userId),
    db.collectionGroup('photos').where('userId', '==', userId),
    db.collectionGroup('media').where('userId', '==', userId),
    db.collectionGroup('songState').where('setBy', '==', userId),
    db.collection('attendance').where('userId', '==', userId).where('source', '==', 'self'),
    db.collection('priorRuns').where('userId', '==', userId),
    db.collection('historyExports').where('userId', '==', userId),
    db.collection('runNotices').where('userId', '==', userId),
    db.collection('kennelClaims').where('userId', '==', userId),
    db.collection('listingQuotas').where('userId', '==', userId),
    db.collection('mailingQuotas').where('userId', '==', userId),
    db.collection('reports').where('userId', '==', userId),
  ];
  for (const query of queries) await deleteQueryResults(query);
}

async function eraseMessages(db: Firestore, userId: string): Promise<void> {
  await deleteQueryResults(db.collectionGroup('messages').where('userId', '==', userId));
  const chats = await db.collection('chats').where('lastMessage.userId', '==', userId).select().get();
  for (const { id } of chats.docs) await updateChatSummary(db, id);
}

/** Kennels keep their head counts and money records, without the link to the user. */
async function anonymizeKennelRecords(db: Firestore, userId: string): Promise<void> {
  // Without its user id, a duplicate would count as another attendee.
  await deleteQueryResults(
    db.collection('attendance').where('userId', '==', userId).where('syncState', '==', 'conflict'),
  );
  await updateQueryResults(db.collection('attendance').where('userId', '==', userId), { userId: null });
  await updateQueryResults(db.collection('attendance').where('checkedBy', '==', userId), { checkedBy: null });
  await updateQueryResults(db.collection('charges').where('userId', '==', userId), { userId: null });
  await updateQueryResults(db.collection('charges').where('takenBy', '==', userId), { takenBy: null });
}

/** Idempotent: after an interruption, calling it again finishes the work. */
export async function eraseAccount(
  context: Pick<BackendContext, 'db' | 'auth'>,
  userId: string,
): Promise<void> {
  const { db } = context;
  await eraseSignIn(context, userId);
  // Without a profile, no trigger or officer can add the user to a pack or a kennel again.
  await eraseProfile(db, userId);
  await eraseTracks(db, userId);
  await eraseOwnedDocuments(db, userId);
  await eraseMessages(db, userId);
  await anonymizeKennelRecords(db, userId);
  // This follows the tracks, because removing a concealed hare publishes their track.
  await updateQueryResults(db.collection('runs').where('hareIds', 'array-contains', userId), {
    hareIds: FieldValue.arrayRemove(userId),
    concealedHareIds: FieldValue.arrayRemove(userId),
  });
  await db.doc(getAccountDeletionPath(userId)).update({ completedAt: Date.now() });
}
