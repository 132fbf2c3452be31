import { countries } from 'countries-list';

const COUNTRIES_BY_CODE = new Map(Object.entries(countries));
const FALLBACK_CURRENCY = 'USD';

export const isCountryCode = (code: string): boolean => COUNTRIES_BY_CODE.has(code);

export const getCountryName = (code: string): string => COUNTRIES_BY_CODE.get(code)?.name ?? code;

export const getCountryCurrency = (code: string): string =>
  COUNTRIES_BY_CODE.get(code)?.currency[0] ?? FALLBACK_CURRENCY;
