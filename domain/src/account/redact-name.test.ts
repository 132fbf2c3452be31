import { expect, test } from 'vitest';
import { redactName } from './redact-name';

test('every occurrence is replaced', () => {
  expect(redactName("Al laid it. Al's fault.", 'Al')).toBe(
    "A former hasher laid it. A former hasher's fault.",
  );
});

test('a longer word that contains the name is kept', () => {
  expect(redactName('Always Alé', 'Al')).toBe('Always Alé');
});

test('a name is matched literally', () => {
  expect(redactName('Hares: Who? (Me)', 'Who? (Me)')).toBe('Hares: A former hasher');
});
