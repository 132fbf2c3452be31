import { runSchema } from '@packhorn/domain/runs/run';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';

/** Keeps the positions of a concealed hare's photos in the server-only media documents, and restores them afterwards. */
export function updatePhotoVisibility(db: Firestore, runId: string, userId: string): Promise<void> {
  const runReference = db.doc(`runs/${runId}`);
  return db.runTransaction(async (transaction) => {
    const run = await readDocument(runReference, runSchema, transaction);
    const photos = await transaction.get(runReference.collection('photos').where('userId', '==', userId));
    const media = await transaction.get(
      runReference.collection('media').where('userId', '==', userId).select('position'),
    );
    const isConcealed = run?.concealedHareIds.includes(userId);

    for (const photo of photos.docs) {
      const mediaDocument = media.docs.find(({ id }) => id === photo.id);
      if (!mediaDocument) continue;
      const { lat, lng } = photo.data();
      const savedPosition = mediaDocument.get('position');
      if (isConcealed && lat !== null) {
        transaction.update(mediaDocument.ref, { position: { lat, lng } });
        transaction.update(photo.ref, { lat: null, lng: null });
      } else if (!isConcealed && savedPosition) {
        transaction.update(photo.ref, savedPosition);
      }
    }
  });
}
