export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const METRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1_000, mi: 1_609.344 };
const METRES_PER_YARD = 0.9144;
const YARDS_PER_QUARTER_MILE = 440;

/** Returns the figure and its unit apart, for layouts that style them differently. */
export function getDistanceParts(distanceM: number, unit: DistanceUnit): { value: string; unit: string } {
  const metres = Math.round(distanceM);
  const yards = Math.round(distanceM / METRES_PER_YARD);
  if (unit === 'km' && metres < METRES_PER_UNIT.km) return { value: String(metres), unit: 'm' };
  if (unit === 'mi' && yards < YARDS_PER_QUARTER_MILE) return { value: String(yards), unit: 'yd' };
  const value = distanceM / METRES_PER_UNIT[unit];
  return { value: value < 100 ? value.toFixed(1) : Math.round(value).toLocaleString('en-GB'), unit };
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  const parts = getDistanceParts(distanceM, unit);
  return `${parts.value} ${parts.unit}`;
}
