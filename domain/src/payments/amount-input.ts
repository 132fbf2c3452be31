import { z } from 'zod';
import { getMinorUnitDigits, parseAmount } from '../money/currency';

/** Converts the text of an amount field to minor units. An empty field is zero. */
export function createAmountInputSchema(currency: string) {
  const examples = getMinorUnitDigits(currency) === 0 ? '500' : '5 or 5.50';
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseAmount(text, currency)))
    .pipe(z.number(`Enter an amount such as ${examples}, with no thousands separator.`));
}
