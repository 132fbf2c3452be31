/** Names in common use that neither GeoNames' region list nor CLDR has. Alternatives are separated by "|". */
export const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE|Emirates',
  CD: 'DRC|DR Congo|Zaire',
  CI: 'Ivory Coast',
  CV: 'Cape Verde',
  CZ: 'Czech Republic',
  GB: 'UK|Great Britain|Britain',
  IR: 'Persia',
  KR: 'Korea',
  LK: 'Ceylon',
  MK: 'Macedonia',
  MM: 'Burma',
  MO: 'Macau',
  NL: 'Holland|The Netherlands',
  NZ: 'NZ|Aotearoa',
  SZ: 'Swaziland',
  TH: 'Siam',
  TL: 'East Timor',
  TR: 'Turkey',
  US: 'US|USA|America|United States of America',
};

/** Territories with an ISO code of their own that people also qualify by another country: "Hong Kong, China". */
export const PARENT_COUNTRIES: Record<string, string[]> = {
  GP: ['FR'],
  GU: ['US'],
  HK: ['CN'],
  MO: ['CN'],
  MQ: ['FR'],
  PR: ['US'],
  RE: ['FR'],
  VI: ['US'],
};

/** Names that rank as high as a city's own, by country and name. GeoNames does not say which of its alternates are English. */
export const CITY_ALIASES: Record<string, string> = {
  'BE/Brugge': 'Bruges',
  'BE/Gent': 'Ghent',
  'CH/Luzern': 'Lucerne',
  'DE/Hannover': 'Hanover',
  'DE/Köln': 'Cologne',
  'ES/Sevilla': 'Seville',
  'MY/Kota Kinabalu': 'KK',
  'MY/Kuala Lumpur': 'KL',
  'SA/Madinah': 'Medina',
  'SA/Makkah': 'Mecca',
  'US/Los Angeles': 'LA',
  'US/Washington': 'DC',
};

/** By GeoNames admin1 code. */
export const REGION_ALIASES: Record<string, string> = {
  'DE.01': 'Baden-Wuerttemberg',
  'DE.02': 'Bayern',
  'DE.05': 'Hessen',
  'DE.06': 'Niedersachsen',
  'DE.07': 'Nordrhein-Westfalen|NRW',
  'DE.08': 'Rhineland-Palatinate',
  'DE.13': 'Sachsen',
  'DE.14': 'Sachsen-Anhalt',
  'DE.15': 'Thüringen',
  'ES.07': 'Baleares|Mallorca|Majorca',
  'ES.51': 'Andalucía',
  'ES.53': 'Canarias|Canaries',
  'ES.56': 'Catalunya|Cataluña',
  'ES.59': 'Euskadi|País Vasco',
  'FR.53': 'Bretagne',
  'GB.WLS': 'Cymru',
  'IT.09': 'Lombardia',
  'IT.12': 'Piemonte',
  'IT.13': 'Puglia',
  'IT.14': 'Sardegna',
  'IT.15': 'Sicilia',
  'IT.16': 'Toscana',
};

/** Countries whose GeoNames admin1 codes are the postal abbreviations. */
export const POSTAL_CODE_COUNTRIES = ['US', 'CH'];

/** Postal abbreviations in the order of the numeric admin1 codes, from 01. "-" marks an unused code. */
export const POSTAL_CODES: Record<string, string> = {
  AU: 'ACT NSW NT QLD SA TAS VIC WA',
  BR: 'AC AL AP AM BA CE DF ES - - MS - MA MT MG PA PB PR - PI RJ RN RS RO RR SC SP SE GO PE TO',
  CA: 'AB BC MB NB NL - NS ON PE QC SK YT NT NU',
};

/** Languages in which country names are indexed, besides each country's own. */
export const COUNTRY_NAME_LOCALES = 'ar de es fr id it ja ko nl pt ru sv th zh zh-Hant'.split(' ');
