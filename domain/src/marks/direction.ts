import { normalizeBearing } from '../geo/sphere';

const DIRECTION_NAMES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const DIRECTION_STEP_DEG = 360 / DIRECTION_NAMES.length;

export const DIRECTION_BEARINGS_DEG = DIRECTION_NAMES.map((_, index) => index * DIRECTION_STEP_DEG);

export function formatDirection(bearingDeg: number): string {
  const index = Math.round(normalizeBearing(bearingDeg) / DIRECTION_STEP_DEG);
  return DIRECTION_NAMES[index] ?? 'north';
}
