import { z } from 'zod';
import type { Endpoint } from '../api';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import { isCountryCode } from '../places/countries';
import { createTextSchema } from '../text/text-schema';
import { kennelSchema } from './kennel';

export const MAX_NEW_KENNELS_PER_DAY = 3;
export const CITY_MAX_LENGTH = 80;
const FIRST_HASH_YEAR = 1938;

const websiteSchema = createTextSchema(300)
  .overwrite((text) => (text === '' || /^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .refine(
    (url) => url === '' || /^https?:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/i.test(url),
    'Enter a web address, such as example.org.',
  );

export const FOUNDED_YEAR_MESSAGE = `Enter a year from ${FIRST_HASH_YEAR} on, with four digits.`;

export const listingLocationSchema = positionSchema.extend({
  city: createTextSchema(CITY_MAX_LENGTH),
  region: createTextSchema(80),
  country: z.string().refine(isCountryCode, 'Choose a country.'),
});
export type ListingLocation = z.infer<typeof listingLocationSchema>;

/** The fields of a kennel that its admins, or an import, supply. */
export const listingSchema = z.object({
  name: createTextSchema(80).min(1, "Enter the kennel's name."),
  shortName: createTextSchema(30),
  ...listingLocationSchema.shape,
  description: createTextSchema(2_000),
  foundedYear: z
    .int(FOUNDED_YEAR_MESSAGE)
    .min(FIRST_HASH_YEAR, FOUNDED_YEAR_MESSAGE)
    .max(2100, FOUNDED_YEAR_MESSAGE)
    .nullable(),
  website: websiteSchema,
  contact: createTextSchema(200),
  ...kennelSchema.pick({
    schedule: true,
    feeMinor: true,
    currency: true,
    welcomesWalkers: true,
    welcomesDogs: true,
  }).shape,
});
export type Listing = z.infer<typeof listingSchema>;

/** The phone chooses `kennelId`, so that a retry does not list the kennel twice. */
export const createKennelEndpoint = {
  name: 'createKennel',
  input: z.object({ kennelId: z.uuid(), listing: listingSchema }),
  output: z.null(),
} satisfies Endpoint;

export const updateKennelEndpoint = {
  name: 'updateKennel',
  input: z.object({ kennelId: idSchema, listing: listingSchema }),
  output: z.null(),
} satisfies Endpoint;

/** The link that a public contact opens, or null when it is neither an email address nor a phone number. */
export function getContactUrl(contact: string): string | null {
  if (z.email().safeParse(contact).success) return `mailto:${contact}`;
  return /^\+?[\d\s().-]{7,20}$/.test(contact) ? `tel:${contact.replace(/\(0\)|[^\d+]/g, '')}` : null;
}
