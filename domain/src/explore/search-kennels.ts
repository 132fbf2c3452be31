import type { DirectoryEntry } from '../directory/entry';
import { GENERIC_WORDS, splitKennelWords } from '../kennels/kennel-name';
import { getCountryName } from '../places/countries';
import { buildTermIndex, findPostings, type MatchKind, type TermIndex } from '../search/term-index';
import { MAX_QUERY_LENGTH } from '../search/words';

const MATCH_SCORES: Record<MatchKind, number> = { exact: 8, prefix: 6, typo: 2, typoPrefix: 1 };
const NAME_BONUS = 3;

export interface KennelIndex {
  /** Shortest name first, which is the order of equally good matches. */
  kennels: readonly DirectoryEntry[];
  nameWords: TermIndex;
  locationWords: TermIndex;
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
  const words = splitKennelWords(query.slice(0, MAX_QUERY_LENGTH));
  const lastWord = words[words.length - 1] ?? '';
  const isLastWordGeneric = [...GENERIC_WORDS, 'hhh'].some((word) => word.startsWith(lastWord));
  return removeGenericWords(isLastWordGeneric && words.length > 1 ? words.slice(0, -1) : words);
}

function listNameWords(name: string): string[] {
  const words = removeGenericWords(splitKennelWords(name));
  // "Full Moon H3" is also found by "fullmoon" and "fullmoonh3".
  return words.length === 0 ? [] : [...words, `${words.join('').replace(/h3$/, '')}h3`];
}

export function buildKennelIndex(entries: readonly DirectoryEntry[]): KennelIndex {
  const named = entries
    .map((kennel) => ({ kennel, words: listNameWords(kennel.name) }))
    .sort((a, b) => a.words.length - b.words.length);
  const wordsByLocation = new Map<string, string[]>();

  function listLocationWords({ city, region, country }: DirectoryEntry): string[] {
    const location = `${city} ${region} ${country} ${getCountryName(country)}`;
    const words = wordsByLocation.get(location) ?? splitKennelWords(location);
    wordsByLocation.set(location, words);
    return words;
  }

  const indexWords = (wordLists: string[][]) =>
    buildTermIndex(
      wordLists.flatMap((words, index) => [...new Set(words)].map((word) => [word, index] as const)),
    );
  return {
    kennels: named.map(({ kennel }) => kennel),
    nameWords: indexWords(named.map(({ kennel, words }) => [...words, ...listNameWords(kennel.shortName)])),
    locationWords: indexWords(named.map(({ kennel }) => listLocationWords(kennel))),
  };
}

/** Scores every kennel by its best match for `word`; 0 is no match. */
function scoreWord(index: KennelIndex, word: string, matchKinds: MatchKind[]): Uint8Array {
  const scores = new Uint8Array(index.kennels.length);
  const raiseScores = (kennelIndexes: number[], score: number) => {
    for (const kennelIndex of kennelIndexes) scores[kennelIndex] = Math.max(scores[kennelIndex] ?? 0, score);
  };
  for (const matchKind of matchKinds) {
    raiseScores(findPostings(index.nameWords, word, matchKind), MATCH_SCORES[matchKind] + NAME_BONUS);
    raiseScores(findPostings(index.locationWords, word, matchKind), MATCH_SCORES[matchKind]);
  }
  return scores;
}

function rankKennels(index: KennelIndex, words: string[], matchKinds: MatchKind[]): DirectoryEntry[] {
  const scoresByWord = words.map((word) => scoreWord(index, word, matchKinds));
  const matches: { kennel: DirectoryEntry; score: number }[] = [];
  scoresByWord[0]?.forEach((firstScore, kennelIndex) => {
    const kennel = firstScore > 0 && index.kennels[kennelIndex];
    if (!kennel || !scoresByWord.every((scores) => scores[kennelIndex])) return;
    matches.push({
      kennel,
      score: scoresByWord.reduce((total, scores) => total + (scores[kennelIndex] ?? 0), 0),
    });
  });
  return matches.sort((a, b) => b.score - a.score).map(({ kennel }) => kennel);
}

/** Finds the kennels that match every word of `query` in their names or location, in any order. */
export function searchKennels(index: KennelIndex, query: string, limit: number): KennelMatches {
  const words = splitQueryWords(query);
  if (words.length === 0) return { kennels: [], isApproximate: false };
  const literalMatches = rankKennels(index, words, ['exact', 'prefix']);
  const isApproximate = literalMatches.length === 0;
  const kennels = isApproximate
    ? rankKennels(index, words, ['exact', 'prefix', 'typo', 'typoPrefix'])
    : literalMatches;
  return { kennels: kennels.slice(0, limit), isApproximate };
}
