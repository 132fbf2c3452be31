import { z } from 'zod';
import { HASH_NAME_MAX_LENGTH } from '../constants';
import { idSchema } from '../ids';
import { DISTANCE_UNITS } from '../text/distance';

export const profileFormSchema = z.object({
  hashName: z
    .string()
    .trim()
    .min(1, 'Enter your hash name. Not named yet? Use "Just" and your first name.')
    .max(HASH_NAME_MAX_LENGTH, `Keep it to ${HASH_NAME_MAX_LENGTH} characters.`),
  homeKennelId: idSchema.nullable(),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

/** `users/{uid}`: the part of a user that other signed-in users can read. */
export const profileSchema = profileFormSchema.extend({
  id: idSchema,
  /** `hashName` after `normalizeSearchText`. */
  searchName: z.string(),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

/** `userSettings/{uid}`: the part of a user that only its owner can read. */
export const userSettingsSchema = z.object({
  id: idSchema,
  authSubject: idSchema,
  email: z.string().nullable(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  blockedUserIds: z.array(idSchema),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const UNKNOWN_HASH_NAME = 'Unknown hasher';
