import type { MediaVariant } from '@packhorn/domain/photos/media-path';
import { NOT_AN_IMAGE_MESSAGE, PHOTO_MAX_EDGE_PX, requireAllowedSize } from '@packhorn/domain/photos/photo';
import { UserError } from '@packhorn/domain/user-error';
import type { Sharp } from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 64_000_000;
const THUMBNAIL_EDGE_PX = 320;
const JPEG_QUALITY = 78;
/** Leaves room for the thumbnail in a Firestore document of 1 MiB. */
const FULL_IMAGE_MAX_BYTES = 850_000;
const DOWNSCALE_FACTOR = 0.75;

async function encodeFullImage(image: Sharp, maxEdgePx: number): Promise<Buffer> {
  const bytes = await image
    .clone()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  if (bytes.length <= FULL_IMAGE_MAX_BYTES) return bytes;
  return encodeFullImage(image, Math.round(maxEdgePx * DOWNSCALE_FACTOR));
}

/** Decodes an upload and encodes it again as upright JPEGs, so that none of its metadata is stored. */
export async function encodeImageVariants(upload: Buffer): Promise<Record<MediaVariant, Buffer>> {
  requireAllowedSize(upload.length);
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}".`);
    return {
      full: await encodeFullImage(image, PHOTO_MAX_EDGE_PX),
      thumbnail: await image.resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX).toBuffer(),
    };
  } catch (cause) {
    throw new UserError(NOT_AN_IMAGE_MESSAGE, { cause });
  }
}
