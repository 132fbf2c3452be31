import { groupBy } from '../collections';
import { findPostings, type MatchKind } from '../search/term-index';
import { MAX_QUERY_LENGTH } from '../search/words';
import {
  type Gazetteer,
  type GazetteerEntry,
  getCityNameIndex,
  getNameKind,
  getRowIndex,
  NAME_KINDS,
  type NameKind,
} from './gazetteer';
import { getPlaceKey, type Place, splitPlaceWords } from './place';

// Scores are in units of weight: a bonus of 1 counts as much as ten times the population.
const MATCH_BONUSES: Record<MatchKind, number> = { exact: 3, prefix: 0, typo: -0.9, typoPrefix: -2.5 };
const NAME_BONUSES: Record<NameKind, number> = { primary: 0, alternate: -1.8, partial: -2, code: -2.5 };
/** A few letters are more often the start of a large place's name than the whole of a small one's. */
const SHORT_KEY = { maxLength: 3, prefixBonus: 1 };
/** In "Salem, IN" the code is more likely a state's than a country's. */
const REGION_CODE_BONUS = 2.6;
const MISSING_COMMA_BONUS = -1.5;
/** Tells "San José" from "San Jose". */
const SAME_SPELLING_BONUS = 0.25;
/** A shorter prefix is looked up among major cities only. */
const MIN_FULL_PREFIX_LENGTH = 3;
const MAX_QUALIFIERS = 2;
/** A corrected spelling that scores this much below the best match is noise. */
const MAX_TYPO_SCORE_GAP = 2.5;
const POSTAL_CODE_PATTERN = /\b\d{4,6}\b/g;

export interface PlaceMatch {
  place: Place;
  matchKind: MatchKind;
  score: number;
}

export const isLiteralMatch = ({ matchKind }: PlaceMatch): boolean =>
  matchKind === 'exact' || matchKind === 'prefix';

/** The bonus for each area that a qualifier such as "TX" or "Germany" can mean, by row index. */
type AreaBonuses = Map<number, number>;

/** One way to read a query. */
interface Interpretation {
  nameKey: string;
  qualifiers: AreaBonuses[];
  matchKinds: MatchKind[];
  nameKinds: readonly NameKind[];
  bonus: number;
}

function resolveQualifier(gazetteer: Gazetteer, key: string, regionCodeBonus: number): AreaBonuses {
  for (const matchKind of ['exact', 'prefix', 'typo'] as const) {
    const bonuses: AreaBonuses = new Map();
    for (const posting of findPostings(gazetteer.areaNames, key, matchKind)) {
      const rowIndex = getRowIndex(posting);
      const isCode = getNameKind(posting) === 'code';
      if (isCode && matchKind !== 'exact') continue;
      const isRegionCode = isCode && gazetteer.getEntry(rowIndex).place.kind === 'region';
      bonuses.set(rowIndex, isRegionCode ? regionCodeBonus : 0);
    }
    if (matchKind === 'exact' && bonuses.size > 0) {
      // "Paris, Fr" and "Warsaw, Ind" may also be names that are still being typed.
      for (const rowIndex of findPostings(gazetteer.areaNames, key, 'prefix').map(getRowIndex))
        if (!bonuses.has(rowIndex)) bonuses.set(rowIndex, -MATCH_BONUSES.exact);
    }
    if (bonuses.size > 0) return bonuses;
  }
  return new Map();
}

/** Reads the last words as areas, as in "Austin TX USA". */
function splitOffQualifiers(
  gazetteer: Gazetteer,
  words: string[],
  outerQualifiers: AreaBonuses[],
): Interpretation[] {
  if (outerQualifiers.length >= MAX_QUALIFIERS) return [];
  return words.flatMap((_, index): Interpretation[] => {
    if (index === 0) return [];
    const areas = resolveQualifier(gazetteer, words.slice(index).join(''), -MISSING_COMMA_BONUS);
    if (areas.size === 0) return [];
    const nameWords = words.slice(0, index);
    const qualifiers = [areas, ...outerQualifiers];
    return [
      {
        nameKey: nameWords.join(''),
        qualifiers,
        matchKinds: ['exact', 'typo'],
        nameKinds: ['primary', 'alternate'],
        bonus: MISSING_COMMA_BONUS,
      },
      ...splitOffQualifiers(gazetteer, nameWords, qualifiers),
    ];
  });
}

/** A qualifier that names no area is ignored. */
function listInterpretations(gazetteer: Gazetteer, name: string, qualifierTexts: string[]): Interpretation[] {
  const words = splitPlaceWords(name);
  const qualifiers = qualifierTexts
    .map((text) => resolveQualifier(gazetteer, getPlaceKey(text), REGION_CODE_BONUS))
    .filter((areas) => areas.size > 0);
  return [
    {
      nameKey: words.join(''),
      qualifiers,
      matchKinds: ['exact', 'prefix', 'typo', 'typoPrefix'],
      nameKinds: NAME_KINDS,
      bonus: 0,
    },
    ...splitOffQualifiers(gazetteer, words, qualifiers),
  ];
}

/** Returns -Infinity when the place lies outside the areas of some qualifier. */
function getQualifierBonus({ areaIndexes }: GazetteerEntry, qualifiers: AreaBonuses[]): number {
  return qualifiers.reduce(
    (total, areas) => total + Math.max(...areaIndexes.map((index) => areas.get(index) ?? -Infinity)),
    0,
  );
}

function findNamePostings(gazetteer: Gazetteer, key: string, matchKind: MatchKind): number[] {
  const isShortPrefix =
    matchKind === 'prefix' && key.length < MIN_FULL_PREFIX_LENGTH && /^[a-zа-я]/.test(key);
  const cityNames = isShortPrefix ? gazetteer.majorCityNames : getCityNameIndex(gazetteer, key);
  return findPostings(cityNames, key, matchKind).concat(findPostings(gazetteer.areaNames, key, matchKind));
}

/** Returns up to `limit` matches for each kind of name. */
function findMatches(
  gazetteer: Gazetteer,
  { nameKey, qualifiers, nameKinds, bonus }: Interpretation,
  matchKind: MatchKind,
  limit: number,
): PlaceMatch[] {
  const isShortPrefix = matchKind === 'prefix' && nameKey.length <= SHORT_KEY.maxLength;
  const matchBonus = bonus + (isShortPrefix ? SHORT_KEY.prefixBonus : MATCH_BONUSES[matchKind]);
  const postingsByKind = groupBy(findNamePostings(gazetteer, nameKey, matchKind), getNameKind);
  if (matchKind !== 'exact') postingsByKind.delete('code');

  return nameKinds.flatMap((nameKind) => {
    const matches: PlaceMatch[] = [];
    // Rows are in order of weight, so the lowest postings are the best.
    for (const posting of [...new Set(postingsByKind.get(nameKind))].sort((a, b) => a - b)) {
      const entry = gazetteer.getEntry(getRowIndex(posting));
      const score = entry.weight + matchBonus + NAME_BONUSES[nameKind] + getQualifierBonus(entry, qualifiers);
      if (score > -Infinity) matches.push({ place: entry.place, matchKind, score });
      if (matches.length === limit) break;
    }
    return matches;
  });
}

function rankPlaces(gazetteer: Gazetteer, queryParts: string[], limit: number): PlaceMatch[] {
  const [name = '', ...qualifierTexts] = queryParts;
  const typedName = name.trim().normalize().toLowerCase();
  const bestMatches = new Map<Place, PlaceMatch>();

  for (const interpretation of listInterpretations(gazetteer, name, qualifierTexts)) {
    for (const matchKind of interpretation.matchKinds) {
      if (matchKind === 'typoPrefix' && bestMatches.size > 0) continue;
      for (const { place, score: baseScore } of findMatches(gazetteer, interpretation, matchKind, limit)) {
        const score = baseScore + (place.name.toLowerCase() === typedName ? SAME_SPELLING_BONUS : 0);
        if (score > (bestMatches.get(place)?.score ?? -Infinity))
          bestMatches.set(place, { place, matchKind, score });
      }
    }
  }
  const matches = [...bestMatches.values()].sort((a, b) => b.score - a.score);
  const minTypoScore = (matches[0]?.score ?? 0) - MAX_TYPO_SCORE_GAP;
  return matches.filter((match) => isLiteralMatch(match) || match.score > minTypoScore).slice(0, limit);
}

/** Ranks the cities, regions and countries that a query such as "munchen" or "Warsaw, IN" can mean. */
export function searchPlaces(gazetteer: Gazetteer, query: string, limit: number): PlaceMatch[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).replace(POSTAL_CODE_PATTERN, '').trim();
  const parts = text.split(/[,，、،]/);
  const matches = rankPlaces(gazetteer, parts, limit);
  if (matches.length > 0) return matches;

  // The area may come first, as in "Thailand, Bangkok" or "thailand bangkok".
  const [area = '', name, ...otherParts] = parts.length > 1 ? parts : text.split(/\s+/);
  if (name === undefined || otherParts.length > 0) return [];
  if (findPostings(gazetteer.areaNames, getPlaceKey(area), 'exact').length === 0) return [];
  return rankPlaces(gazetteer, [name, area], limit).filter(({ matchKind }) => matchKind === 'exact');
}
