import { idSchema } from '@packhorn/domain/ids';
import { photoSchema } from '@packhorn/domain/photos/photo';
import { doc, type Firestore, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { getErrorCode } from '@/platform/errors';
import { getStoredImageUri, readImageBytes, storeImage } from '@/platform/media/image-files';
import { getLaneSender } from '@/platform/outbox/outbox';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';
import { getServices } from '@/platform/services';
import { files } from '@/platform/storage/files';

const queuedPhotoSchema = photoSchema
  .omit({ key: true })
  .extend({ runId: idSchema, isDeleted: z.boolean().optional() });
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

const getFileName = ({ userId, id }: QueuedPhoto) => `${userId}.photo.${id}.jpg`;

export const getQueuedImageUri = (photo: QueuedPhoto): string | null => getStoredImageUri(getFileName(photo));

const removeQueuedImage = (photo: QueuedPhoto) => files.remove(getFileName(photo));

async function writePhotoDocument(db: Firestore, photo: QueuedPhoto, key: string): Promise<void> {
  const { id, ...fields } = photoSchema.parse({ ...photo, key });
  const reference = doc(db, `runs/${photo.runId}/photos/${id}`);
  try {
    await setDoc(reference, fields);
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied' || fields.lat === null) throw error;
    // The rules refuse the position of a hare whose trail was hidden while the photo was queued.
    await setDoc(reference, { ...fields, lat: null, lng: null });
  }
}

async function uploadPhoto(db: Firestore, photo: QueuedPhoto): Promise<void> {
  const imageUri = getQueuedImageUri(photo);
  // The file is removed only after both steps, so a record without one has already been sent.
  if (!imageUri) return;
  const bytes = await readImageBytes(imageUri);
  const key = await getServices().mediaStore.put({ runId: photo.runId, photoId: photo.id, bytes });
  // The file is also gone if the owner deleted the photo during the upload.
  if (getQueuedImageUri(photo)) await writePhotoDocument(db, photo, key);
}

export const photoLane: OutboxLane<QueuedPhoto> = {
  name: 'photos',
  schema: queuedPhotoSchema,
  batchSize: 1,
  describe: ({ caption }) => (caption ? `Your photo: ${caption}` : 'Your photo'),
  async send({ db }, photos) {
    for (const photo of photos) {
      if (photo.isDeleted) await getServices().mediaStore.delete(`${photo.runId}/${photo.id}`);
      else await uploadPhoto(db, photo);
      removeQueuedImage(photo);
    }
  },
  discard: removeQueuedImage,
};

/** Resolves once the image and its record are on disk. */
export async function enqueuePhoto(photo: QueuedPhoto, jpegUri: string): Promise<void> {
  await storeImage(getFileName(photo), jpegUri);
  getLaneSender(photoLane, photo.userId).enqueue(photo.id, photo);
}

/** Replaces the upload with a deletion, because part of the upload may already have reached the server. */
export function deleteQueuedPhoto(photo: QueuedPhoto): void {
  const deletion = queuedPhotoSchema.parse({ ...photo, isDeleted: true });
  getLaneSender(photoLane, photo.userId).enqueue(photo.id, deletion);
  removeQueuedImage(photo);
}
