import { positionSchema } from '@packhorn/domain/geo/position';
import { type Kennel, kennelSchema } from '@packhorn/domain/kennels/kennel';
import { getCountryCurrency } from '@packhorn/domain/places/countries';
import { getPlaceKey } from '@packhorn/domain/places/place';
import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { rebuildIndex } from '../../src/directory/directory-index';
import { readDocument, readQuery } from '../../src/platform/documents';
import { findTimeZone } from '../../src/platform/time-zone';
import { createKennelMatcher } from './kennel-matcher';
import type { ImportedListing } from './parse-listings';

const identitySchema = positionSchema.extend({ name: z.string() });
/** `importedAs` is the row that made the listing, which still identifies it after an admin renames or moves it. */
export const listingIdentitiesSchema = identitySchema.extend({ importedAs: identitySchema.optional() });
const storedKennelSchema = kennelSchema.extend(listingIdentitiesSchema.shape);

export type ImportCounts = Record<'created' | 'updated' | 'unchanged' | 'claimed' | 'removed', number>;

function buildUnclaimedKennel(
  { isCityCenter: _isCityCenter, ...listing }: ImportedListing,
  now: number,
): Omit<Kennel, 'id'> {
  return {
    ...listing,
    tz: findTimeZone(listing),
    description: '',
    feeMinor: null,
    currency: getCountryCurrency(listing.country),
    contact: '',
    welcomesWalkers: false,
    welcomesDogs: false,
    followerCount: 0,
    isClaimed: false,
    createdAt: now,
  };
}

/** An empty cell keeps the stored value, so that a file with fewer columns erases nothing. */
function mergeListing(kennel: Kennel, { isCityCenter, ...listing }: ImportedListing): ImportedListing {
  const { weekdays, time, frequency } = listing.schedule;
  const hasMoved = kennel.city !== '' && getPlaceKey(kennel.city) !== getPlaceKey(listing.city);
  const { lat, lng } = isCityCenter && !hasMoved ? kennel : listing;
  return {
    ...listing,
    lat,
    lng,
    shortName: listing.shortName || kennel.shortName,
    city: listing.city || kennel.city,
    region: listing.region || kennel.region,
    foundedYear: listing.foundedYear ?? kennel.foundedYear,
    website: listing.website || kennel.website,
    schedule: {
      weekdays: weekdays.length > 0 ? weekdays : kennel.schedule.weekdays,
      time: time ?? kennel.schedule.time,
      frequency: frequency ?? kennel.schedule.frequency,
    },
  };
}

async function updateUnclaimedKennel(
  db: Firestore,
  kennel: Kennel,
  listing: ImportedListing,
): Promise<keyof ImportCounts> {
  if (kennel.isClaimed) return 'claimed';
  const fields = mergeListing(kennel, listing);
  if (isDeepStrictEqual(kennel, { ...kennel, ...fields })) return 'unchanged';
  const reference = db.doc(`kennels/${kennel.id}`);
  return db.runTransaction(async (transaction) => {
    // The kennel may have been claimed or removed since the import began.
    const current = await readDocument(reference, kennelSchema, transaction);
    if (!current || current.isClaimed) return current ? 'claimed' : 'removed';
    transaction.update(reference, { ...fields, tz: findTimeZone(fields), importedAt: Date.now() });
    return 'updated';
  });
}

function indexByIdentities<T extends z.infer<typeof listingIdentitiesSchema>>(documents: T[]) {
  const matcher = createKennelMatcher<T>();
  for (const document of documents) {
    matcher.addKennel(document, document);
    if (document.importedAs) matcher.addKennel(document.importedAs, document);
  }
  return matcher;
}

/** Adds and updates unclaimed listings. Claimed kennels and removed listings are left as they are. */
export async function importListings(db: Firestore, listings: ImportedListing[]): Promise<ImportCounts> {
  const kennels = indexByIdentities(await readQuery(db.collection('kennels'), storedKennelSchema));
  const removals = indexByIdentities(
    await readQuery(db.collection('removedListings'), listingIdentitiesSchema),
  );
  const counts: ImportCounts = { created: 0, updated: 0, unchanged: 0, claimed: 0, removed: 0 };
  const newListings: ImportedListing[] = [];
  for (const listing of listings) {
    const kennel = kennels.findKennel(listing);
    if (kennel) counts[await updateUnclaimedKennel(db, kennel, listing)]++;
    else if (removals.findKennel(listing)) counts.removed++;
    else newListings.push(listing);
  }

  const now = Date.now();
  const writer = db.bulkWriter();
  const writes = newListings.map((listing) =>
    writer.set(db.collection('kennels').doc(), {
      ...buildUnclaimedKennel(listing, now),
      importedAs: identitySchema.parse(listing),
      importedAt: now,
    }),
  );
  await Promise.all([...writes, writer.close()]);
  await rebuildIndex(db);
  return { ...counts, created: newListings.length };
}
