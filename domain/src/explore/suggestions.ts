import type { DirectoryEntry } from '../directory/entry';
import { GENERIC_WORDS, splitKennelWords } from '../kennels/kennel-name';
import type { Gazetteer } from '../places/gazetteer';
import type { Place } from '../places/place';
import { isLiteralMatch, type PlaceMatch, searchPlaces } from '../places/search-places';
import { type KennelIndex, searchKennels, splitQueryWords } from './search-kennels';

const MAX_PLACES = 8;
const MAX_KENNELS = 20;
/** How many places come before the kennels; the rest follow them. */
const LEADING_PLACE_COUNT = 2;

export type Suggestion = { kind: 'place'; place: Place } | { kind: 'kennel'; kennel: DirectoryEntry };

function hasGenericWord(query: string): boolean {
  return splitKennelWords(query).some((word) => word !== 'house' && GENERIC_WORDS.includes(word));
}

const isRegionOf = (area: Place, city: Place | undefined) =>
  area.kind === 'region' && area.name === city?.region;

/** The places of the search box. "Tromsø H3" finds Tromsø even when no such kennel is listed. */
export function suggestPlaces(gazetteer: Gazetteer, query: string): PlaceMatch[] {
  return searchPlaces(
    gazetteer,
    hasGenericWord(query) ? splitQueryWords(query).join(' ') : query,
    MAX_PLACES,
  );
}

/** Ranks kennels and places together. `gazetteer` is undefined while it is loading. */
export function listSuggestions(
  kennelIndex: KennelIndex,
  gazetteer: Gazetteer | undefined,
  query: string,
): Suggestion[] {
  const { kennels, isApproximate } = searchKennels(kennelIndex, query, MAX_KENNELS);
  const placeMatches = gazetteer ? suggestPlaces(gazetteer, query) : [];
  const leadingMatches = hasGenericWord(query)
    ? []
    : placeMatches
        .slice(0, LEADING_PLACE_COUNT)
        .filter((match) => isApproximate || isLiteralMatch(match))
        .filter(({ place }) => !isRegionOf(place, placeMatches[0]?.place));
  const toSuggestion = ({ place }: PlaceMatch): Suggestion => ({ kind: 'place', place });
  return [
    ...leadingMatches.map(toSuggestion),
    ...kennels.map((kennel): Suggestion => ({ kind: 'kennel', kennel })),
    ...placeMatches.filter((match) => !leadingMatches.includes(match)).map(toSuggestion),
  ];
}
