import { normalizeSearchText } from '../text/search-text';

export const MAX_QUERY_LENGTH = 100;

const APOSTROPHE_PATTERN = /['`‘’ʻʼʽʾʿ]/g;
/** ASCII, Latin-1, general and CJK punctuation, white space and the noncharacter U+FFFF. */
const SEPARATOR_PATTERN = /[\0-/:-@[-`{-\u00bf\u2000-\u206f\u3000-\u3003\u30fb\uffff]+/;

/** Splits text into words without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).replace(APOSTROPHE_PATTERN, '').split(SEPARATOR_PATTERN).filter(Boolean);
}
