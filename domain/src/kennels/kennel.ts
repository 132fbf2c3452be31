import { z } from 'zod';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import { currencySchema, minorAmountSchema } from '../money/currency';

export const RUN_FREQUENCIES = [
  'weekly',
  'fortnightly',
  'twice monthly',
  'monthly',
  'full moon',
  'quarterly',
  'yearly',
  'irregular',
] as const;
export type RunFrequency = (typeof RUN_FREQUENCIES)[number];

export const scheduleSchema = z.object({
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: z.array(z.number().int().min(0).max(6)).max(7),
  /** Local HH:mm. */
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  frequency: z.enum(RUN_FREQUENCIES).nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** `kennels/{id}`: the public listing. */
export const kennelSchema = positionSchema.extend({
  id: idSchema,
  name: z.string(),
  shortName: z.string(),
  city: z.string(),
  region: z.string(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  tz: z.string(),
  description: z.string(),
  schedule: scheduleSchema,
  feeMinor: minorAmountSchema.nullable(),
  currency: currencySchema,
  foundedYear: z.number().int().nullable(),
  website: z.string(),
  contact: z.string(),
  welcomesWalkers: z.boolean(),
  welcomesDogs: z.boolean(),
  followerCount: z.number().int(),
  /** False while the listing has no admin. */
  isClaimed: z.boolean(),
  createdAt: z.number(),
});
export type Kennel = z.infer<typeof kennelSchema>;
