import { idSchema } from '@packhorn/domain/ids';
import { photoSchema } from '@packhorn/domain/photos/photo';
import { doc, setDoc } from 'firebase/firestore';
import type { z } from 'zod';
import { getStoredImageUri, readImageBytes, storeImage } from '@/platform/media/image-files';
import { getLaneSender } from '@/platform/outbox/outbox';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';
import { getServices } from '@/platform/services';
import { files } from '@/platform/storage/files';

const queuedPhotoSchema = photoSchema.omit({ key: true }).extend({ runId: idSchema });
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

const getFileName = ({ userId, id }: QueuedPhoto) => `${userId}.photo.${id}.jpg`;

export const getQueuedImageUri = (photo: QueuedPhoto): string | null => getStoredImageUri(getFileName(photo));

export const photoLane: OutboxLane<QueuedPhoto> = {
  name: 'photos',
  schema: queuedPhotoSchema,
  batchSize: 1,
  describe: ({ caption }) => (caption ? `Your photo: ${caption}` : 'Your photo'),
  async send({ db }, photos) {
    for (const photo of photos) {
      const { id, runId, ...fields } = photo;
      const imageUri = getQueuedImageUri(photo);
      // The file is removed only after both steps, so a record without one has already been sent.
      if (!imageUri) continue;
      const key = await getServices().mediaStore.put({
        runId,
        photoId: id,
        bytes: await readImageBytes(imageUri),
      });
      await setDoc(doc(db, `runs/${runId}/photos/${id}`), { ...fields, key });
      files.remove(getFileName(photo));
    }
  },
  discard: (photo) => files.remove(getFileName(photo)),
};

/** Resolves once the image and its record are on disk. */
export async function enqueuePhoto(photo: QueuedPhoto, jpegUri: string): Promise<void> {
  await storeImage(getFileName(photo), jpegUri);
  getLaneSender(photoLane, photo.userId).enqueue(photo.id, photo);
}
