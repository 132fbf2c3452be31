import { normalizeSearchText } from '../text/search-text';

export const MAX_QUERY_LENGTH = 100;

const APOSTROPHE_PATTERN = /['`‘’ʻʼʽʾʿ]/g;
/** Anything but ASCII, Latin-1, general and CJK punctuation, white space and the noncharacter U+FFFF. */
const WORD_PATTERN = /[^\0-/:-@[-`{-\u00bf\u2000-\u206f\u3000-\u3003\u30fb\uffff]+/g;

export const isAscii = (text: string): boolean => !/[\u0080-\uffff]/.test(text);

/** Splits text into words without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  // On Android each Unicode normalisation is a call into Java, and ASCII text needs none.
  const foldedText = isAscii(text) ? text.toLowerCase() : normalizeSearchText(text);
  return foldedText.replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? [];
}
