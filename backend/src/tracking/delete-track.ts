import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { deleteQueryResults, readDocument } from '../platform/documents';
import { deleteStalePackDocument } from './pack-lease';

/** Deletes every stored position of a user's track in one run. A check-in keeps them in the pack. */
export async function deleteTrack(db: Firestore, runId: string, userId: string): Promise<void> {
  const runReference = db.doc(`runs/${runId}`);
  const memberReference = runReference.collection('packMembers').doc(userId);

  // Private chunks go first, so that a pending trigger finds none to publish.
  await deleteQueryResults(runReference.collection('privateTrackPoints').where('userId', '==', userId));
  await deleteQueryResults(runReference.collection('trackPoints').where('userId', '==', userId));
  await db.runTransaction(async (transaction) => {
    const packMember = await readDocument(memberReference, packMemberSchema, transaction);
    if (packMember?.isCheckedIn)
      transaction.update(memberReference, { hasTracked: false, publicFrom: FieldValue.delete() });
    else transaction.delete(memberReference);
    transaction.delete(runReference.collection('trackingRefusals').doc(userId));
  });
  await deleteStalePackDocument(db, runId);
}
