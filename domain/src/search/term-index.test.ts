import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTermIndex, findPostings } from './term-index';

const createTermArbitrary = (letters, minLength) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength: 7 });
const termArbitrary = createTermArbitrary('ab東', 1);

function findTerms(terms, query, matchKind) {
  const index = buildTermIndex(terms.map((term, posting) => [term, posting]));
  return findPostings(index, query, matchKind).map((posting) => terms[posting]);
}

test('an exact lookup agrees with a linear scan', () => {
  fc.assert(
    fc.property(fc.array(termArbitrary), termArbitrary, (terms, query) => {
      expect(findTerms(terms, query, 'exact')).toEqual(terms.filter((term) => term === query));
    }),
  );
});

test('a prefix lookup agrees with a linear scan', () => {
  fc.assert(
    fc.property(fc.array(termArbitrary), termArbitrary, (terms, query) => {
      const prefix = query.slice(0, 2);
      expect(findTerms(terms, prefix, 'prefix')).toEqual(
        terms.filter((term) => term.startsWith(prefix)).sort(),
      );
    }),
  );
});

test.each([
  ['deletion', (tail) => tail.slice(1)],
  ['insertion', (tail) => `z${tail}`],
  ['substitution', (tail) => `z${tail.slice(1)}`],
  ['transposition', (tail) => tail.charAt(1) + tail.charAt(0) + tail.slice(2)],
])('a typo lookup undoes any %s', (_kind, editTail) => {
  const longTerm = createTermArbitrary('abcde', 5);
  fc.assert(
    fc.property(fc.array(longTerm), longTerm, fc.nat(7), (otherTerms, term, position) => {
      const query = term.slice(0, position) + editTail(term.slice(position));
      fc.pre(query !== term);
      expect(findTerms([...otherTerms, term], query, 'typo')).toContain(term);
    }),
  );
});
