import { type Bounds, containsPosition, getBounds, getCircleBounds } from '../geo/bounds';
import type { Position } from '../geo/position';
import { findNearest } from './results';

const DEFAULT_RADIUS_M = 30_000;
export const NEAREST_RESULT_COUNT = 3;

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
