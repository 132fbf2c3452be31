import { type Bounds, containsPosition, getBounds } from '../geo/bounds';
import type { Position } from '../geo/position';
import { getDestination } from '../geo/sphere';
import { findNearest } from './results';

const DEFAULT_RADIUS_M = 30_000;
export const NEAREST_RESULT_COUNT = 3;

function listCompassPoints(center: Position, radiusM: number): Position[] {
  return [0, 90, 180, 270].map((bearing) => getDestination(center, bearing, radiusM));
}

export function getCircleBounds(center: Position, radiusM: number): Bounds {
  const { lat, lng } = center;
  return getBounds(listCompassPoints(center, radiusM)) ?? { south: lat, west: lng, north: lat, east: lng };
}

type Area = Position & { bounds?: Bounds | null };

const getAreaBounds = (area: Area) => area.bounds ?? getCircleBounds(area, DEFAULT_RADIUS_M);

export function hasResultIn(area: Area, results: readonly Position[]): boolean {
  const bounds = getAreaBounds(area);
  return results.some((result) => containsPosition(bounds, result));
}

/** The bounds that show a place, widened to the nearest results when it has none. */
export function getPlaceViewBounds(area: Area, results: readonly Position[]): Bounds {
  const bounds = getAreaBounds(area);
  if (results.length === 0 || hasResultIn(area, results)) return bounds;
  return getBounds([area, ...findNearest(results, area, NEAREST_RESULT_COUNT)]) ?? bounds;
}
