import { type DistanceUnit, METRES_PER_UNIT } from '@packhorn/domain/text/distance';

/** Kennels and starts are placed only roughly in the directory, so its distances have no decimals. */
export function formatWholeDistance(distanceM: number, unit: DistanceUnit): string {
  return `${Math.round(distanceM / METRES_PER_UNIT[unit]).toLocaleString('en-GB')} ${unit}`;
}

export function formatResultDistance(distanceM: number, unit: DistanceUnit): string {
  return distanceM < METRES_PER_UNIT[unit] ? `< 1 ${unit}` : formatWholeDistance(distanceM, unit);
}
