import type { MediaVariant } from '@packhorn/domain/photos/media-path';
import type { Photo } from '@packhorn/domain/photos/photo';

/** What any screen or page needs in order to show a photo. */
export interface DisplayedPhoto extends Pick<Photo, 'id' | 'lat' | 'lng' | 'caption'> {
  urls: Record<MediaVariant, string>;
}

export function addPhotoUrls<T extends Pick<Photo, 'key'>>(
  photo: T,
  getUrl: (key: string, variant: MediaVariant) => string,
): T & Pick<DisplayedPhoto, 'urls'> {
  return { ...photo, urls: { full: getUrl(photo.key, 'full'), thumbnail: getUrl(photo.key, 'thumbnail') } };
}

export const describePhoto = ({ caption }: DisplayedPhoto): string =>
  caption ? `Photo: ${caption}` : 'Photo';
