import dayjs from 'dayjs';
import { formatCount } from '../text/count';
import type { ExploreResult, ResultMode } from './results';

/** A `YYYY-MM-DD` date, or the start of the kennels that only usually run then. */
export interface HeadingRow {
  id: string;
  heading: string;
}
export type ResultRow = ExploreResult | HeadingRow;

export const USUAL_HEADING = 'usual';

function getHeading({ status, runDate }: ExploreResult, mode: ResultMode): string | null {
  if (status === 'usual') return USUAL_HEADING;
  return mode === 'runs' ? runDate : null;
}

/** Inserts a heading before each day of runs, and before the kennels that have posted nothing. */
export function listResultRows(results: readonly ExploreResult[], mode: ResultMode): ResultRow[] {
  const rows: ResultRow[] = [];
  let previousHeading: string | null = null;
  for (const result of results) {
    const heading = getHeading(result, mode);
    if (heading !== null && heading !== previousHeading) rows.push({ id: `heading-${heading}`, heading });
    rows.push(result);
    previousHeading = heading;
  }
  return rows;
}

/** "12 kennels", or "3 runs · 2 maybe" where `usualCount` of the results only usually run on the chosen days. */
export function formatCounts(resultCount: number, usualCount: number, mode: ResultMode): string {
  const countText = formatCount(resultCount - usualCount, mode === 'runs' ? 'run' : 'kennel');
  return usualCount === 0 ? countText : `${countText} · ${formatCount(usualCount, 'maybe', 'maybe')}`;
}

export function formatResultCount(results: readonly ExploreResult[], mode: ResultMode): string {
  return formatCounts(results.length, results.filter(({ status }) => status === 'usual').length, mode);
}

/** "Tue 12 Jan", with the year when it is not the year of `now`. */
export function formatRunDate(date: string, now: number): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}
