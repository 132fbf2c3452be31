import type { RunFrequency, Schedule } from './kennel';

/** By `Date.getDay`. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const FREQUENCY_LABELS: Record<RunFrequency, string> = {
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  'twice monthly': 'Twice a month',
  monthly: 'Monthly',
  'full moon': 'Full moon',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
  irregular: 'Now and then',
};

export const getShortWeekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';

/** "Monday" or "Sat, Sun". */
export function formatWeekdays(weekdays: readonly number[]): string {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => (weekdays.length === 1 ? WEEKDAY_NAMES[weekday] : getShortWeekdayName(weekday)))
    .join(', ');
}

/** "Weekly · Monday 18:30", or an empty string when nothing is known. */
export function formatSchedule({ weekdays, time, frequency }: Schedule): string {
  const dayAndTime = [formatWeekdays(weekdays), time].filter(Boolean).join(' ');
  return [frequency && FREQUENCY_LABELS[frequency], dayAndTime].filter(Boolean).join(' · ');
}
