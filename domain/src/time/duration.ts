import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "4:05" or "1:04:05". */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
