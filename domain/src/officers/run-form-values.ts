import dayjs from 'dayjs';
import type { Kennel } from '../kennels/kennel';
import { formatAmountInput } from '../money/currency';
import type { Run } from '../runs/run';
import { getWallClock } from '../time/zoned-time';
import type { RunFormValues } from './run-editor';

const DEFAULT_START_TIME = '19:00';
const DAYS_PER_WEEK = 7;

export function getRunFormValues(run: Run): RunFormValues {
  return {
    title: run.title,
    number: run.number === null ? '' : String(run.number),
    ...getWallClock(run.startAt, run.tz),
    start: run.start,
    startName: run.startName,
    hareIds: run.hareIds,
    feeMinor: formatAmountInput(run.feeMinor, run.currency),
    description: run.description,
  };
}

/** The kennel's next usual weekday after today, or tomorrow if it has none. */
function suggestDate(kennel: Kennel, now: number): string {
  const tomorrow = dayjs(getWallClock(now, kennel.tz).date).add(1, 'day');
  const nextWeek = Array.from({ length: DAYS_PER_WEEK }, (_, index) => tomorrow.add(index, 'day'));
  const usualDay = nextWeek.find((date) => kennel.schedule.weekdays.includes(date.day()));
  return (usualDay ?? tomorrow).format('YYYY-MM-DD');
}

/** `highestNumber` is null when none of the kennel's runs is numbered. */
export function suggestRunFormValues(
  kennel: Kennel,
  highestNumber: number | null,
  now: number,
): RunFormValues {
  return {
    title: '',
    number: highestNumber === null ? '' : String(highestNumber + 1),
    date: suggestDate(kennel, now),
    time: kennel.schedule.time ?? DEFAULT_START_TIME,
    start: null,
    startName: '',
    hareIds: [],
    feeMinor: kennel.feeMinor === null ? '' : formatAmountInput(kennel.feeMinor, kennel.currency),
    description: '',
  };
}
