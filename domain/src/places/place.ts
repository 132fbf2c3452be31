import { z } from 'zod';
import { positionSchema } from '../geo/position';
import { splitWords } from '../search/words';
import { getCountryName } from './countries';

export const PLACE_KINDS = ['city', 'county', 'region', 'country'] as const;

export const placeSchema = positionSchema.extend({
  kind: z.enum(PLACE_KINDS),
  name: z.string(),
  /** The state or province that contains a city or county; otherwise empty. */
  region: z.string(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  /** Null for a city. */
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }).nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** The last word is not expanded, because "st" may be the start of "Stockholm". */
export function splitPlaceWords(name: string): string[] {
  return splitWords(name.replaceAll('&', ' and ')).map((word, index, words) =>
    index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
  );
}

/** Spaces are dropped, so that "Chiangmai" and "Chiang Mai" have the same key. */
export const getPlaceKey = (name: string): string => splitPlaceWords(name).join('');

/** "Warsaw, Indiana, United States", without empty or repeated parts. */
export function formatLocation(location: { city: string; region: string; country: string }): string {
  const parts = new Set([location.city, location.region, getCountryName(location.country)]);
  return [...parts].filter(Boolean).join(', ');
}

export const formatPlace = (place: Place): string => formatLocation({ ...place, city: place.name });
