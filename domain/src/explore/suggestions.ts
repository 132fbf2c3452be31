import type { DirectoryEntry } from '../directory/entry';
import { GENERIC_WORDS, splitKennelWords } from '../kennels/kennel-name';
import type { Gazetteer } from '../places/gazetteer';
import { formatPlace, type Place } from '../places/place';
import { isLiteralMatch, type PlaceMatch, searchPlaces } from '../places/search-places';
import { type KennelIndex, type KennelMatches, searchKennels, splitQueryWords } from './search-kennels';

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

/** Only the gazetteer knows other names, so "München H3" and "Austin TX" find kennels through their place. */
function suggestKennels(index: KennelIndex, query: string, bestMatch: PlaceMatch | undefined): KennelMatches {
  const matches = searchKennels(index, query, MAX_KENNELS);
  if (matches.kennels.length > 0 || bestMatch?.matchKind !== 'exact') return matches;
  const { kennels, isApproximate } = searchKennels(index, formatPlace(bestMatch.place), MAX_KENNELS);
  return isApproximate ? matches : { kennels, isApproximate };
}

/** Ranks kennels and places together. `gazetteer` is undefined while it is loading. */
export function listSuggestions(
  kennelIndex: KennelIndex,
  gazetteer: Gazetteer | undefined,
  query: string,
): Suggestion[] {
  const placeMatches = gazetteer ? suggestPlaces(gazetteer, query) : [];
  const { kennels, isApproximate } = suggestKennels(kennelIndex, query, placeMatches[0]);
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
