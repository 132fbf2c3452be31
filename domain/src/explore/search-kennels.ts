import type { DirectoryEntry } from '../directory/entry';
import { GENERIC_WORDS, splitKennelWords } from '../kennels/kennel-name';
import { getCountryName } from '../places/countries';
import { ABBREVIATIONS } from '../places/place';
import { buildTermIndex, findPostings, type MatchKind, type TermIndex } from '../search/term-index';
import { MAX_QUERY_LENGTH, splitWords } from '../search/words';

const MATCH_SCORES: Record<MatchKind, number> = { exact: 8, prefix: 6, typo: 2, typoPrefix: 1 };
const NAME_BONUS = 3;
const WHOLE_NAME_BONUS = 1;
const GENERIC_WORD_INDEX = buildTermIndex(GENERIC_WORDS.map((word, index) => [word, index]));
/** Words that a query may have although the kennel's name does not: "the london hash", "kennels in thailand". */
const QUERY_STOP_WORDS = ['the', 'in', 'near', 'kennel', 'kennels', 'hashers', 'hashes'];
/** "st" for "saint", and "saint" for "st". */
const ALTERNATE_SPELLINGS = new Map([
  ...ABBREVIATIONS,
  ...[...ABBREVIATIONS].map(([abbreviation, word]) => [word, abbreviation] as const),
]);

export interface KennelIndex {
  /** Shortest name first, which is the order of equally good matches. */
  kennels: readonly DirectoryEntry[];
  nameWords: TermIndex;
  /** Each city, region and country is indexed once. A posting is an index of `kennelIndexesByLocation`. */
  locationWords: TermIndex;
  kennelIndexesByLocation: number[][];
}

export interface KennelMatches {
  kennels: DirectoryEntry[];
  /** Whether they match only with a corrected typo. */
  isApproximate: boolean;
}

/** Generic words count only in a text that has no others, such as the mother hash's name. */
function removeGenericWords(words: string[]): string[] {
  const specificWords = words.filter((word) => !GENERIC_WORDS.includes(word));
  return specificWords.length > 0 ? specificWords : words;
}

/** Also drops a last word that is becoming a generic one, as in "bangkok hash ho". */
export function splitQueryWords(query: string): string[] {
  const typedWords = splitKennelWords(query.slice(0, MAX_QUERY_LENGTH));
  const lastWord = typedWords.pop();
  if (lastWord === undefined) return [];
  const words = typedWords.filter((word) => !QUERY_STOP_WORDS.includes(word));
  const isLastWordGeneric = [...GENERIC_WORDS, 'hhh', 'hashers'].some((word) => word.startsWith(lastWord));
  return removeGenericWords(isLastWordGeneric && words.length > 0 ? words : [...words, lastWord]);
}

/** "Full Moon H3" is also found by "fullmoon" and "fullmoonh3". */
function getWholeNameTerm(words: string[]): string {
  const text = words.join('');
  return text.endsWith('h3') ? text : `${text}h3`;
}

function listNameWords(name: string): string[] {
  const words = removeGenericWords(splitKennelWords(name));
  return words.length === 0 ? [] : [...words, getWholeNameTerm(words)];
}

/** A word's posting is the index of its list. */
function buildWordIndex(wordLists: string[][]): TermIndex {
  const entries: [string, number][] = [];
  wordLists.forEach((words, index) => {
    for (const word of words) {
      entries.push([word, index]);
      const alternateSpelling = ALTERNATE_SPELLINGS.get(word);
      if (alternateSpelling) entries.push([alternateSpelling, index]);
    }
  });
  return buildTermIndex(entries);
}

export function buildKennelIndex(entries: readonly DirectoryEntry[]): KennelIndex {
  const named = entries
    .map((kennel) => ({ kennel, words: listNameWords(kennel.name) }))
    .sort((a, b) => a.words.length - b.words.length);
  const kennels = named.map(({ kennel }) => kennel);

  const kennelIndexesByLocation = new Map<string, number[]>();
  kennels.forEach(({ city, region, country }, kennelIndex) => {
    for (const location of [city, region, country, getCountryName(country)]) {
      const kennelIndexes = kennelIndexesByLocation.get(location);
      if (kennelIndexes) kennelIndexes.push(kennelIndex);
      else kennelIndexesByLocation.set(location, [kennelIndex]);
    }
  });

  return {
    kennels,
    nameWords: buildWordIndex(
      named.map(({ kennel, words }) => words.concat(listNameWords(kennel.shortName))),
    ),
    locationWords: buildWordIndex([...kennelIndexesByLocation.keys()].map(splitWords)),
    kennelIndexesByLocation: [...kennelIndexesByLocation.values()],
  };
}

/** Scores every kennel by its best match for `word`; 0 is no match. Returns null when no kennel matches. */
function scoreWord(index: KennelIndex, word: string, matchKinds: MatchKind[]): Uint8Array | null {
  const scores = new Uint8Array(index.kennels.length);
  let hasMatch = false;
  const raiseScores = (kennelIndexes: number[], score: number) => {
    hasMatch ||= kennelIndexes.length > 0;
    for (const kennelIndex of kennelIndexes) scores[kennelIndex] = Math.max(scores[kennelIndex] ?? 0, score);
  };
  for (const matchKind of matchKinds) {
    raiseScores(findPostings(index.nameWords, word, matchKind), MATCH_SCORES[matchKind] + NAME_BONUS);
    for (const locationIndex of findPostings(index.locationWords, word, matchKind))
      raiseScores(index.kennelIndexesByLocation[locationIndex] ?? [], MATCH_SCORES[matchKind]);
  }
  return hasMatch ? scores : null;
}

function rankKennels(index: KennelIndex, words: string[], matchKinds: MatchKind[]): DirectoryEntry[] {
  const scoresByWord: Uint8Array[] = [];
  for (const word of words) {
    const scores = scoreWord(index, word, matchKinds);
    if (!scores) return [];
    scoresByWord.push(scores);
  }
  const wholeNameMatches = new Set(findPostings(index.nameWords, getWholeNameTerm(words), 'exact'));
  const matches: { kennel: DirectoryEntry; score: number }[] = [];
  scoresByWord[0]?.forEach((firstScore, kennelIndex) => {
    const kennel = firstScore > 0 && index.kennels[kennelIndex];
    if (!kennel || !scoresByWord.every((scores) => scores[kennelIndex])) return;
    const bonus = wholeNameMatches.has(kennelIndex) ? WHOLE_NAME_BONUS : 0;
    matches.push({
      kennel,
      score: scoresByWord.reduce((total, scores) => total + (scores[kennelIndex] ?? 0), bonus),
    });
  });
  return matches.sort((a, b) => b.score - a.score).map(({ kennel }) => kennel);
}

/** Allows a typo in each word or, failing that, in a generic one: "berlin hash house harriors". */
function rankApproximateKennels(index: KennelIndex, words: string[]): DirectoryEntry[] {
  const kennels = rankKennels(index, words, ['exact', 'prefix', 'typo', 'typoPrefix']);
  if (kennels.length > 0) return kennels;
  const specificWords = words.filter((word) => findPostings(GENERIC_WORD_INDEX, word, 'typo').length === 0);
  return specificWords.length < words.length ? rankKennels(index, specificWords, ['exact']) : [];
}

/** Finds the kennels that match every word of `query` in their names or location, in any order. */
export function searchKennels(index: KennelIndex, query: string, limit: number): KennelMatches {
  const words = splitQueryWords(query);
  if (words.length === 0) return { kennels: [], isApproximate: false };
  const literalMatches = rankKennels(index, words, ['exact', 'prefix']);
  const isApproximate = literalMatches.length === 0;
  const kennels = isApproximate ? rankApproximateKennels(index, words) : literalMatches;
  return { kennels: kennels.slice(0, limit), isApproximate };
}
