import { expect, test } from 'vitest';
import { listSearchPrefixes, matchesHashName } from './hasher-search';

test.each([
  ['Sir Lost-a-Lot', 'lost'],
  ['Sir Lost-a-Lot', 'lot sir'],
  ['Just Åsa', 'AS'],
  ['Captain O’Blivious', "o'bliv"],
  ['Captain O’Blivious', 'obliv'],
])('"%s" matches "%s"', (hashName, searchText) => {
  expect(matchesHashName(hashName, searchText)).toBe(true);
});

test('a name that lacks one of the words does not match', () => {
  expect(matchesHashName('Sir Lost-a-Lot', 'lost cause')).toBe(false);
});

test('a prefix never splits a surrogate pair', () => {
  expect(listSearchPrefixes('🍺x')).toEqual(['🍺', '🍺x']);
});
