import { z } from 'zod';

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as GBP.');
export const minorAmountSchema = z.number().int().min(0).max(1e12);

const createFormatter = (currency: string) => new Intl.NumberFormat('en-GB', { style: 'currency', currency });

// ISO 4217 exponents are fixed here because Intl's differ between runtimes, and stored amounts depend on them.
const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function formatMoney(amountMinor: number, currency: string): string {
  return createFormatter(currency).format(amountMinor / 10 ** getMinorUnitDigits(currency));
}

export function formatFee(amountMinor: number, currency: string): string {
  return amountMinor === 0 ? 'Free' : formatMoney(amountMinor, currency);
}

/** The inverse of `parseAmount`, for the initial text of an amount field. */
export function formatAmountInput(amountMinor: number, currency: string): string {
  const digits = getMinorUnitDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

/**
 * Parses "5", "5.50", "5,50" or "£5" into minor units.
 * Returns null for anything else, including "1,500", whose separator is ambiguous.
 */
export function parseAmount(text: string, currency: string): number | null {
  const digits = getMinorUnitDigits(currency);
  const [, whole = '', fraction = ''] =
    /^[£$€¥]?(\d{0,9})(?:[.,](\d*))?$/.exec(text.replace(/\s/g, '')) ?? [];
  if (whole + fraction === '' || fraction.length > digits) return null;
  return Number(whole + fraction.padEnd(digits, '0'));
}
