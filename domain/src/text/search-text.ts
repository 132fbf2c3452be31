/** Letters that Unicode decomposition leaves unchanged. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  þ: 'th',
};

/** Folds case, accents and runs of whitespace, so that differently typed names compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðłıħþ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
