import type { PixelPoint, PixelSize } from '../geo/mercator';
import { PHOTO_MAX_EDGE_PX } from './photo';

const MAX_ZOOM = 6;

/** A rectangle in the image's own pixels. */
export type Crop = PixelPoint & PixelSize;

const clampValue = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** The largest centred crop whose width divided by its height is `aspectRatio`. */
export function getLargestCrop(image: PixelSize, aspectRatio: number): Crop {
  const width = Math.min(image.width, image.height * aspectRatio);
  const height = Math.min(image.height, image.width / aspectRatio);
  return { x: (image.width - width) / 2, y: (image.height - height) / 2, width, height };
}

/** Moves the crop by `offset`, as far as the image's edges allow. */
export function moveCrop(crop: Crop, image: PixelSize, offset: PixelPoint): Crop {
  return {
    ...crop,
    x: clampValue(crop.x + offset.x, 0, image.width - crop.width),
    y: clampValue(crop.y + offset.y, 0, image.height - crop.height),
  };
}

/** Zooms about the crop's centre. A `factor` above 1 makes the crop smaller. */
export function zoomCrop(crop: Crop, image: PixelSize, factor: number): Crop {
  const aspectRatio = crop.width / crop.height;
  const maxWidth = getLargestCrop(image, aspectRatio).width;
  const width = clampValue(crop.width / factor, maxWidth / MAX_ZOOM, maxWidth);
  const height = width / aspectRatio;
  const offset = { x: (crop.width - width) / 2, y: (crop.height - height) / 2 };
  return moveCrop({ ...crop, width, height }, image, offset);
}

/** Native croppers throw unless the rectangle has whole pixels and lies inside the image. */
export function roundCrop(crop: Crop, image: PixelSize): Crop {
  const width = clampValue(Math.round(crop.width), 1, image.width);
  const height = clampValue(Math.round(crop.height), 1, image.height);
  return moveCrop({ x: 0, y: 0, width, height }, image, { x: Math.round(crop.x), y: Math.round(crop.y) });
}

/** The size at which a crop is uploaded. A small crop is not enlarged. */
export function getUploadSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
