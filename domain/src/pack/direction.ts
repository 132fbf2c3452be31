import type { Position } from '../geo/position';
import { getBearingDeg, getDistanceM, normalizeBearing } from '../geo/sphere';
import { type DistanceUnit, formatDistance } from '../text/distance';

const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'north-east' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'south-east' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'south-west' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'north-west' },
] as const;

const MAX_AHEAD_DEG = 20;
const MAX_BEAR_DEG = 60;
const MAX_TURN_DEG = 135;

export interface Direction {
  distanceM: number;
  bearingDeg: number;
}

export function getDirection(from: Position, to: Position): Direction {
  return { distanceM: getDistanceM(from, to), bearingDeg: getBearingDeg(from, to) };
}

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  const index = Math.round((normalizeBearing(bearingDeg) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index] ?? COMPASS_POINTS[0];
}

/** "NE 47°". */
export function formatBearing(bearingDeg: number): string {
  return `${getCompassPoint(bearingDeg).abbreviation} ${normalizeBearing(Math.round(bearingDeg))}°`;
}

/** "350 m NE". */
export function formatDirection({ distanceM, bearingDeg }: Direction, unit: DistanceUnit): string {
  return `${formatDistance(distanceM, unit)} ${getCompassPoint(bearingDeg).abbreviation}`;
}

/** The shorter rotation from one bearing to another, in [-180, 180). Positive is clockwise. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearing(toDeg - fromDeg + 180) - 180;
}

export const isStraightAhead = (turnDeg: number): boolean => Math.abs(turnDeg) <= MAX_AHEAD_DEG;

export function describeTurn(turnDeg: number): string {
  const side = turnDeg > 0 ? 'right' : 'left';
  const angleDeg = Math.abs(turnDeg);
  if (isStraightAhead(turnDeg)) return 'Straight ahead';
  if (angleDeg <= MAX_BEAR_DEG) return `Bear ${side}`;
  return angleDeg <= MAX_TURN_DEG ? `Turn ${side}` : 'Turn around';
}
