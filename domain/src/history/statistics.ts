import dayjs from 'dayjs';
import { groupBy } from '../collections';
import { getWallClock } from '../time/zoned-time';
import { type AttendedRun, getKennelName, type History } from './history';

export const CHART_MONTH_COUNT = 12;
const MONTH_FORMAT = 'YYYY-MM';

export interface KennelTotal {
  kennelId: string;
  kennelName: string;
  runCount: number;
  haredCount: number;
}

export interface MonthTotal {
  /** YYYY-MM. */
  month: string;
  runCount: number;
}

export function countHaredRuns(runs: readonly AttendedRun[]): number {
  return runs.filter((run) => run.isHare).length;
}

/** Sorted by run count, highest first. */
export function listKennelTotals(history: History): KennelTotal[] {
  return [...groupBy(history.runs, (run) => run.kennelId)]
    .map(([kennelId, runs]) => ({
      kennelId,
      kennelName: getKennelName(history, kennelId),
      runCount: runs.length,
      haredCount: countHaredRuns(runs),
    }))
    .sort((a, b) => b.runCount - a.runCount);
}

/** The last `CHART_MONTH_COUNT` months, oldest first. A run counts in the month of its own time zone. */
export function listMonthTotals(runs: readonly AttendedRun[], now: number): MonthTotal[] {
  const firstMonth = dayjs(now)
    .startOf('month')
    .subtract(CHART_MONTH_COUNT - 1, 'month');
  // Time zone conversion is slow, so runs that are too old in every zone are dropped first.
  const earliestStartAt = firstMonth.subtract(2, 'day').valueOf();
  const runsByMonth = groupBy(
    runs.filter((run) => run.startAt >= earliestStartAt),
    (run) => getWallClock(run.startAt, run.tz).date.slice(0, MONTH_FORMAT.length),
  );
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = firstMonth.add(index, 'month').format(MONTH_FORMAT);
    return { month, runCount: runsByMonth.get(month)?.length ?? 0 };
  });
}
