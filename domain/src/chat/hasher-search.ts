import { normalizeSearchText } from '../text/search-text';

const WORD_SEPARATOR_PATTERN = /[\s\-–_.,&/()"“”!?]+/;
/** A phone's keyboard types either apostrophe, and people often omit it. */
const APOSTROPHE_PATTERN = /['‘’]/g;

export function listSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(APOSTROPHE_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}

function listPrefixes(word: string): string[] {
  const codePoints = Array.from(word);
  return codePoints.map((_codePoint, index) => codePoints.slice(0, index + 1).join(''));
}

/** The `searchPrefixes` field of `users/{uid}`: every prefix of every word, for an `array-contains` query. */
export function listSearchPrefixes(hashName: string): string[] {
  return [...new Set(listSearchWords(hashName).flatMap(listPrefixes))];
}

/** Whether each word of `searchText` starts a word of `hashName`, ignoring case and accents. */
export function matchesHashName(hashName: string, searchText: string): boolean {
  const prefixes = listSearchPrefixes(hashName);
  return listSearchWords(searchText).every((word) => prefixes.includes(word));
}
