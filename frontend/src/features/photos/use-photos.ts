import { type Photo, removeConcealedPosition } from '@packhorn/domain/photos/photo';
import type { Run } from '@packhorn/domain/runs/run';
import { useMemo } from 'react';
import type { Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { getServices } from '@/platform/services';
import { useUserSettings } from '../people/use-profiles';
import { addPhotoUrls, type DisplayedPhoto } from './displayed-photo';
import { getQueuedImageUri, photoLane, type QueuedPhoto } from './photo-lane';
import { getPhotosSpec } from './photo-query';

export interface GalleryPhoto extends DisplayedPhoto, Omit<Photo, 'key'> {
  /** Null while the photo is waiting to upload. */
  key: string | null;
}

function listQueuedPhotos(queue: QueuedPhoto[], runId: string, storedPhotos: Photo[]): GalleryPhoto[] {
  const storedIds = new Set(storedPhotos.map(({ id }) => id));
  return queue
    .filter((photo) => photo.runId === runId && !photo.isDeleted && !storedIds.has(photo.id))
    .flatMap((photo) => {
      const uri = getQueuedImageUri(photo);
      return uri ? [{ ...photo, key: null, urls: { full: uri, thumbnail: uri } }] : [];
    })
    .reverse();
}

/** The run's photos, newest first, with the user's unsent ones and without those of people they have blocked. */
export function usePhotos({ id: runId, concealedHareIds }: Run, isInPack: boolean): Remote<GalleryPhoto[]> {
  const stored = useQuery(isInPack ? getPhotosSpec(runId) : null, { cacheKey: `photos-${runId}` });
  const queue = usePendingPayloads(photoLane);
  const blockedUserIds = useUserSettings().data?.blockedUserIds;

  return useMemo(() => {
    const queuedPhotos = listQueuedPhotos(queue, runId, stored.data ?? []);
    if (!stored.data && queuedPhotos.length === 0) return { ...stored, data: undefined };
    const deletedIds = queue.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
    const uploadedPhotos = (stored.data ?? [])
      .filter(({ id, userId }) => !deletedIds.includes(id) && !blockedUserIds?.includes(userId))
      .map((photo) => removeConcealedPosition(photo, concealedHareIds))
      .map((photo) => addPhotoUrls(photo, getServices().mediaStore.url));
    return { ...stored, status: 'ready', data: [...queuedPhotos, ...uploadedPhotos] };
  }, [stored, queue, runId, blockedUserIds, concealedHareIds]);
}
