import { splitWords } from '../search/words';

/** Words that nearly every kennel's name has, after `splitKennelWords`. */
export const GENERIC_WORDS = ['h3', 'hash', 'house', 'harriers'];

/** Spells "Hash House Harriers", "HHH" and "H.H.H." as "h3", also at the end of a short name such as "BHHH". */
export function splitKennelWords(name: string): string[] {
  return splitWords(name)
    .join(' ')
    .replace(/\bhash ?house harriers?\b|\bh h h\b|hhh\b/g, 'h3')
    .split(' ')
    .filter(Boolean);
}

/** Equal for the spellings of one name: "The Bangkok Hash" and "Bangkok H3". */
export function getKennelNameKey(name: string): string {
  const words = splitKennelWords(name);
  return words.filter((word) => word !== 'the' && !GENERIC_WORDS.includes(word)).join('') || words.join('');
}
