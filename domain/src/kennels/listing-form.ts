import { z } from 'zod';
import { currencySchema, formatAmountInput, parseAmount } from '../money/currency';
import { type Listing, listingLocationSchema, listingSchema } from './listing';

/** Turns the text of the listing form into a `Listing`. */
export const listingFormSchema = listingSchema
  .omit({ lat: true, lng: true, city: true, region: true, country: true, feeMinor: true })
  .extend({
    location: listingLocationSchema
      .nullable()
      .pipe(z.object(listingLocationSchema.shape, 'Choose where the kennel runs.')),
    fee: z.string().trim(),
    currency: z.string().trim().toUpperCase().pipe(currencySchema),
    foundedYear: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : Number(text)))
      .pipe(listingSchema.shape.foundedYear),
  })
  .refine(({ fee, currency }) => fee === '' || parseAmount(fee, currency) !== null, {
    path: ['fee'],
    message: 'Enter an amount without thousands separators, or 0 if runs are free.',
  })
  .transform(({ location, fee, ...fields }): Listing => ({
    ...fields,
    ...location,
    feeMinor: parseAmount(fee, fields.currency),
  }));
export type ListingFormValues = z.input<typeof listingFormSchema>;

export const EMPTY_LISTING_FORM: ListingFormValues = {
  name: '',
  shortName: '',
  location: null,
  description: '',
  schedule: { weekdays: [], time: null, frequency: null },
  fee: '',
  currency: 'GBP',
  foundedYear: '',
  website: '',
  contact: '',
  welcomesWalkers: false,
  welcomesDogs: false,
};

export function toListingFormValues(listing: Listing): ListingFormValues {
  const { lat, lng, city, region, country, feeMinor, currency } = listing;
  return {
    name: listing.name,
    shortName: listing.shortName,
    location: { lat, lng, city, region, country },
    description: listing.description,
    schedule: listing.schedule,
    fee: feeMinor === null ? '' : formatAmountInput(feeMinor, currency),
    currency,
    foundedYear: String(listing.foundedYear ?? ''),
    website: listing.website,
    contact: listing.contact,
    welcomesWalkers: listing.welcomesWalkers,
    welcomesDogs: listing.welcomesDogs,
  };
}
