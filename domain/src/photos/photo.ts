import { z } from 'zod';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import type { Run } from '../runs/run';
import { UserError } from '../user-error';

export const PHOTO_MAX_BYTES = 15 * 1024 * 1024;
export const PHOTO_MAX_EDGE_PX = 1_600;
export const CAPTION_MAX_LENGTH = 280;
export const MAX_PHOTOS_PER_USER_AND_RUN = 100;

export const NOT_AN_IMAGE_MESSAGE = "That file isn't a picture that Packhorn can open.";

export const photoFormSchema = z.object({
  caption: z.string().trim().max(CAPTION_MAX_LENGTH, `Keep it to ${CAPTION_MAX_LENGTH} characters.`),
});

/** `runs/{run}/photos/{id}`. Its bytes are in `runs/{run}/media/{id}`, which only the server reads. */
export const photoSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Identifies the bytes in the `MediaStore`. */
  key: z.string(),
  lat: positionSchema.shape.lat.nullable(),
  lng: positionSchema.shape.lng.nullable(),
  caption: z.string(),
  takenAt: z.number(),
  /** When the owner posted it. Never earlier than `takenAt`. */
  postedAt: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

/** A hare may have posted a photo with a position before hiding their trail. */
export function removeConcealedPosition(photo: Photo, concealedHareIds: Run['concealedHareIds']): Photo {
  return concealedHareIds.includes(photo.userId) ? { ...photo, lat: null, lng: null } : photo;
}

export function requireAllowedSize(byteCount: number): void {
  if (byteCount > PHOTO_MAX_BYTES) throw new UserError('That photo is over 15 MB. Choose a smaller one.');
}
