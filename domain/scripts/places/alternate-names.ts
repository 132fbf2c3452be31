/** Smaller places keep only their names in the Latin script and in their country's own. */
const MIN_MULTILINGUAL_POPULATION = 200_000;
/** ISO 15924 codes that stand for other, or several, Unicode scripts. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Han', 'Hangul'],
};

const patternsByCountry = new Map<string, RegExp>();

function createLocalScriptPattern(country: string): RegExp {
  const { script = 'Latn' } = new Intl.Locale(`und-${country}`).maximize();
  const scripts = ['Latn', ...(UNICODE_SCRIPTS[script] ?? [script])];
  return new RegExp(`^\\P{L}*[${scripts.map((name) => `\\p{Script=${name}}`).join('')}]`, 'u');
}

export function selectAlternateNames(names: string[], country: string, population: number): string[] {
  const localScriptPattern = patternsByCountry.get(country) ?? createLocalScriptPattern(country);
  patternsByCountry.set(country, localScriptPattern);
  // Names that start with a lower-case ASCII letter are machine transliterations that nobody types.
  return names.filter(
    (name) =>
      /^[^a-z]/.test(name) && (population >= MIN_MULTILINGUAL_POPULATION || localScriptPattern.test(name)),
  );
}
