import { RUN_FREQUENCIES, type RunFrequency } from '@packhorn/domain/kennels/kennel';
import { FREQUENCY_LABELS, WEEKDAY_NAMES } from '@packhorn/domain/kennels/schedule';
import { splitWords } from '@packhorn/domain/search/words';
import { UserError } from '@packhorn/domain/user-error';

const FREQUENCY_SYNONYMS: Partial<Record<RunFrequency, string[]>> = {
  weekly: ['every week'],
  fortnightly: ['biweekly', 'every two weeks', 'every 2 weeks', 'every other week'],
  monthly: ['every month', 'once a month'],
  yearly: ['annual', 'annually'],
  irregular: ['irregularly', 'occasionally', 'ad hoc'],
};
const WEEKDAY_FILLER_WORDS = ['and', 'or', 'every'];
/** What people and spreadsheets write in a cell that has no value. "NA" is Namibia, and "Nan" is in Thailand. */
const MISSING_VALUE_PATTERN = /^(#?n\/a|null|none|unknown|tb[acd]|[-–—?]+)$/i;

const toKey = (text: string) => splitWords(text).join('');

export const removeMissingValueMarker = (cell: string): string =>
  MISSING_VALUE_PATTERN.test(cell) || cell === 'NaN' ? '' : cell;

/** Accepts "-33.87", "-33,87", "33.87° S" and the accounting formats "(33.87)" and "33.87-". */
export function parseCoordinate(text: string, column: 'lat' | 'lng'): number {
  const [limit, hemispheres] = column === 'lat' ? [90, 'NS'] : [180, 'EW'];
  const pattern = new RegExp(`^([-+−–]?) ?(\\d+(?:[.,]\\d+)?(?:e[-+]?\\d+)?) ?°? ?([${hemispheres}]?)$`, 'i');
  const signedText = text.normalize('NFKC').replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');
  const [, sign = '', digits, hemisphere = ''] = pattern.exec(signedText) ?? [];
  const degrees = Number(digits?.replace(',', '.'));
  if (!(degrees <= limit))
    throw new UserError(`${column} "${text}" is not a number from -${limit} to ${limit}.`);
  return /[-−–SW]/i.test(sign + hemisphere) ? -degrees : degrees;
}

/** Accepts "Monday", "mon", "Mondays" and lists such as "Sat/Sun". */
export function parseWeekdays(text: string): number[] {
  const words = text.toLowerCase().split(/[\s,;/&+|.]+/);
  const weekdays = words
    .filter((word) => word !== '' && !WEEKDAY_FILLER_WORDS.includes(word))
    .map((word) => word.replace(/s$/, ''))
    .map((stem) =>
      WEEKDAY_NAMES.findIndex((name) => stem.length >= 2 && name.toLowerCase().startsWith(stem)),
    );
  if (weekdays.includes(-1))
    throw new UserError(`weekday "${text}" is not a list of days, such as "Saturday;Sunday".`);
  return [...new Set(weekdays)];
}

/** Accepts "18:30", "18:30:00", "18.30", "1830", "18h30", "6:30 PM" and "7pm". */
export function parseTime(text: string): string | null {
  if (text === '') return null;
  const [, hourText, minutes, meridiem] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.0+)?)?)? ?(?:([ap])\.? ?m\.?)?$/.exec(
      text.normalize('NFKC').toLowerCase(),
    ) ?? [];
  const hour = Number(hourText);
  const isValid = meridiem ? hour >= 1 && hour <= 12 : hour <= 23 && minutes !== undefined;
  if (!isValid) throw new UserError(`time "${text}" is not a time of day, such as "18:30" or "6:30 PM".`);
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes ?? '00'}`;
}

const FREQUENCIES_BY_KEY = new Map(
  RUN_FREQUENCIES.flatMap((frequency) =>
    [frequency, FREQUENCY_LABELS[frequency], ...(FREQUENCY_SYNONYMS[frequency] ?? [])].map(
      (name) => [toKey(name), frequency] as const,
    ),
  ),
);

export function parseFrequency(text: string): RunFrequency | null {
  if (text === '') return null;
  const frequency = FREQUENCIES_BY_KEY.get(toKey(text));
  if (!frequency) throw new UserError(`frequency "${text}" is not one of: ${RUN_FREQUENCIES.join(', ')}.`);
  return frequency;
}

/** Accepts a year that a spreadsheet formatted as a number, such as "1,979" or "1979.00". */
export function parseYear(text: string): number | null {
  if (text === '') return null;
  const [, thousands, rest] = /^([12])[,.'’ ]?(\d{3})(?:[.,]0+)?$/.exec(text.normalize('NFKC')) ?? [];
  if (!thousands) throw new UserError(`founded "${text}" is not a year with four digits.`);
  return Number(thousands + rest);
}
