import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants';
import { formatCount } from '../text/count';
import { getUtcOffsetMs, getWallClock } from './zoned-time';

/** "Sat 9 Jan", with the year when it differs from the year of `now`. */
export function formatLocalDate(timestamp: number, timeZone: string, now: number): string {
  const date = dayjs(getWallClock(timestamp, timeZone).date);
  const isCurrentYear = date.isSame(getWallClock(now, timeZone).date, 'year');
  return date.format(isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** "Sat 9 Jan, 09:00". */
export function formatLocalDateTime(timestamp: number, timeZone: string, now: number): string {
  return `${formatLocalDate(timestamp, timeZone, now)}, ${getWallClock(timestamp, timeZone).time}`;
}

/** "Auckland time (UTC+13)". */
export function formatTimeZone(timestamp: number, timeZone: string): string {
  const offsetMs = getUtcOffsetMs(timestamp, timeZone);
  const hours = Math.floor(Math.abs(offsetMs) / HOUR_MS);
  const minutes = (Math.abs(offsetMs) % HOUR_MS) / MINUTE_MS;
  const offset = `UTC${offsetMs < 0 ? '-' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
  const hasCityName = timeZone.includes('/') && !timeZone.startsWith('Etc/');
  if (!hasCityName) return offset;
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time (${offset})`;
}

/** "45 s", "3 min", "2 h" or "4 days". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return formatCount(Math.floor(ageMs / DAY_MS), 'day');
}
