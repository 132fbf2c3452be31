import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants';
import { type DistanceUnit, METRES_PER_UNIT } from '../text/distance';
import { MAX_USABLE_ACCURACY_M } from './fix-screening';
import type { Fix } from './track-point';

const MIN_PACE_DISTANCE_M = 100;
const MAX_FIX_AGE_MS = 20 * SECOND_MS;
const MAX_GOOD_ACCURACY_M = 15;
const MAX_FAIR_ACCURACY_M = 40;

export type GpsQuality = 'good' | 'fair' | 'weak' | 'none';

export function getGpsQuality(fix: Fix | null, now: number): GpsQuality {
  if (!fix || now - fix.t > MAX_FIX_AGE_MS || fix.accuracy > MAX_USABLE_ACCURACY_M) return 'none';
  if (fix.accuracy <= MAX_GOOD_ACCURACY_M) return 'good';
  return fix.accuracy <= MAX_FAIR_ACCURACY_M ? 'fair' : 'weak';
}

/** "7:05" or "1:07:05". */
export function formatElapsedTime(durationMs: number): string {
  const totalMs = Math.max(0, durationMs);
  const hours = Math.floor(totalMs / HOUR_MS);
  const minutes = String(Math.floor((totalMs % HOUR_MS) / MINUTE_MS));
  const seconds = String(Math.floor((totalMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The time per kilometre or mile, or null while `distanceM` is too short to give one. */
export function formatPace(durationMs: number, distanceM: number, unit: DistanceUnit): string | null {
  if (distanceM < MIN_PACE_DISTANCE_M) return null;
  return formatElapsedTime((durationMs * METRES_PER_UNIT[unit]) / distanceM);
}
