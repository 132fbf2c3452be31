import type { MediaVariant } from '@packhorn/domain/photos/media-path';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createSecret } from '../platform/secret';

export interface PhotoAddress {
  runId: string;
  photoId: string;
}

/** `runs/{run}/media/{photo}` holds `userId`, `key` and the bytes of each variant. */
const getMediaReference = (db: Firestore, { runId, photoId }: PhotoAddress) =>
  db.doc(`runs/${runId}/media/${photoId}`);

async function readMediaFields(db: Firestore, address: PhotoAddress, fieldMask: string[]) {
  const [snapshot] = await db.getAll(getMediaReference(db, address), { fieldMask });
  return snapshot?.data();
}

/** Resolves to the key. The first upload wins, so a retry changes nothing. */
export function saveMedia(
  db: Firestore,
  address: PhotoAddress,
  userId: string,
  variants: Record<MediaVariant, Buffer>,
): Promise<string> {
  const reference = getMediaReference(db, address);
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.exists) {
      if (stored.get('userId') !== userId)
        throw new HttpsError('permission-denied', 'This photo belongs to someone else.');
      return stored.get('key');
    }
    const key = `${address.runId}/${address.photoId}/${createSecret()}`;
    transaction.create(reference, { userId, key, ...variants });
    return key;
  });
}

/** Resolves to null unless `key` is the stored key. */
export async function readMediaBytes(
  db: Firestore,
  address: PhotoAddress,
  key: string,
  variant: MediaVariant,
): Promise<Buffer | null> {
  const fields = await readMediaFields(db, address, ['key', variant]);
  return fields?.key === key ? fields[variant] : null;
}

export async function readMediaOwnerId(db: Firestore, address: PhotoAddress): Promise<string | null> {
  return (await readMediaFields(db, address, ['userId']))?.userId ?? null;
}

export async function countUserMedia(db: Firestore, runId: string, userId: string): Promise<number> {
  const query = db.doc(`runs/${runId}`).collection('media').where('userId', '==', userId);
  return (await query.count().get()).data().count;
}

/** Deletes a photo's document and its bytes atomically. */
export async function deletePhoto(db: Firestore, address: PhotoAddress): Promise<void> {
  const photoReference = db.doc(`runs/${address.runId}/photos/${address.photoId}`);
  await db.batch().delete(photoReference).delete(getMediaReference(db, address)).commit();
}
