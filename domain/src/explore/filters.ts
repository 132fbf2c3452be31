import dayjs from 'dayjs';
import { z } from 'zod';

const dateFilterSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['today', 'weekend']) }),
  /** Both ends are inclusive, as YYYY-MM-DD. */
  z.object({ kind: z.literal('range'), from: z.string(), to: z.string() }),
]);
export type DateFilter = z.infer<typeof dateFilterSchema>;

export const filtersSchema = z.object({
  dates: dateFilterSchema.nullable(),
  weekdays: z.array(z.number()),
  maxDistanceM: z.number().nullable(),
  isActiveOnly: z.boolean(),
  isFollowedOnly: z.boolean(),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = {
  dates: null,
  weekdays: [],
  maxDistanceM: null,
  isActiveOnly: false,
  isFollowedOnly: false,
};

export const hasDayFilter = ({ dates, weekdays }: Filters): boolean => dates !== null || weekdays.length > 0;

export function countFilters({ weekdays, ...others }: Filters): number {
  return [weekdays.length, ...Object.values(others)].filter(Boolean).length;
}

/** "Today", "This weekend", "12 Jan" or "12 Jan – 15 Jan". */
export function formatDateFilter(dates: DateFilter): string {
  if (dates.kind !== 'range') return dates.kind === 'today' ? 'Today' : 'This weekend';
  return [...new Set([dates.from, dates.to])].map((date) => dayjs(date).format('D MMM')).join(' – ');
}
