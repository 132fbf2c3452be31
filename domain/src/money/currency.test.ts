import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmountInput, parseAmount } from './currency';

test.each([
  ['5', 500],
  ['5.50', 550],
  ['5,50', 550],
  ['5.5', 550],
  [' £5 ', 500],
  ['.5', 50],
])('"%s" is %i pence', (text, expected) => {
  expect(parseAmount(text, 'GBP')).toBe(expected);
});

test.each(['', '.', 'five', '-5', '1,500', '1e3'])('"%s" is not an amount', (text) => {
  expect(parseAmount(text, 'GBP')).toBeNull();
});

test('parsing inverts formatting in currencies with 0, 2 and 3 decimals', () => {
  fc.assert(
    fc.property(
      fc.nat(1e8),
      fc.constantFrom('JPY', 'GBP', 'KWD'),
      (amount, currency) => parseAmount(formatAmountInput(amount, currency), currency) === amount,
    ),
  );
});
