import { DAY_MS } from '../constants';
import type { DirectoryEntry, DirectoryRun } from '../directory/entry';
import type { RunFrequency } from '../kennels/kennel';
import { getWallClock } from '../time/zoned-time';
import type { DateFilter, Filters } from './filters';

const DAYS_PER_WEEK = 7;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;
/** A kennel that runs this rarely is not worth suggesting for particular dates. */
const RARE_FREQUENCIES: (RunFrequency | null)[] = ['quarterly', 'yearly'];

/** Inclusive, in days since the epoch. */
interface DayRange {
  first: number;
  last: number;
}

export interface DayMatcher {
  matchesRun(run: DirectoryRun, kennel: DirectoryEntry): boolean;
  /** Whether the kennel's usual day falls in the filter, on a date for which it has not cancelled or held a run. */
  matchesSchedule(kennel: DirectoryEntry): boolean;
}

const toDayNumber = (date: string) => Date.parse(date) / DAY_MS;
const getWeekday = (dayNumber: number) => (dayNumber + EPOCH_WEEKDAY) % DAYS_PER_WEEK;

/** Falls back to solar time at `lng`, so that one zone unknown to the phone does not break the whole list. */
function getLocalDay(now: number, timeZone: string, lng: number): number {
  try {
    return toDayNumber(getWallClock(now, timeZone).date);
  } catch {
    return Math.floor(now / DAY_MS + lng / 360);
  }
}

function resolveDayRange(dates: DateFilter, today: number): DayRange {
  if (dates.kind === 'range')
    return { first: Math.max(today, toDayNumber(dates.from)), last: toDayNumber(dates.to) };
  if (dates.kind === 'today') return { first: today, last: today };
  const sunday = today + ((DAYS_PER_WEEK - getWeekday(today)) % DAYS_PER_WEEK);
  return { first: Math.max(today, sunday - 1), last: sunday };
}

/** "Today" and "this weekend" are resolved in the time zone of each run or kennel, not the viewer's. */
export function createDayMatcher({ dates, weekdays }: Filters, now: number): DayMatcher {
  const isSelectedWeekday = (weekday: number) => weekdays.length === 0 || weekdays.includes(weekday);
  if (!dates) {
    return {
      matchesRun: (run) => weekdays.length === 0 || isSelectedWeekday(getWeekday(toDayNumber(run.date))),
      matchesSchedule: ({ schedule }) => schedule.weekdays.some(isSelectedWeekday),
    };
  }

  const rangesByZone = new Map<string, DayRange>();
  const getDayRange = (timeZone: string, lng: number): DayRange => {
    const range = rangesByZone.get(timeZone) ?? resolveDayRange(dates, getLocalDay(now, timeZone, lng));
    rangesByZone.set(timeZone, range);
    return range;
  };

  return {
    matchesRun(run, { lng }) {
      const { first, last } = getDayRange(run.tz, lng);
      const day = toDayNumber(run.date);
      return day >= first && day <= last && isSelectedWeekday(getWeekday(day));
    },
    matchesSchedule({ schedule, runs, tz, lng }) {
      const usualWeekdays = schedule.weekdays.filter(isSelectedWeekday);
      if (usualWeekdays.length === 0 || RARE_FREQUENCIES.includes(schedule.frequency)) return false;
      const { first, last } = getDayRange(tz, lng);
      const runDays = runs.map((run) => toDayNumber(run.date));
      for (let day = first; day <= last; day++) {
        if (usualWeekdays.includes(getWeekday(day)) && !runDays.includes(day)) return true;
      }
      return false;
    },
  };
}
