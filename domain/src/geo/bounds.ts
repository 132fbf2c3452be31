import type { Position } from './position';
import { getDestination, wrapLongitude } from './sphere';

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the narrowest bounds that contain all positions, or null for an empty list. */
export function getBounds(positions: readonly Position[]): Bounds | null {
  const longitudes = Float64Array.from(positions, (position) => position.lng).sort();
  let west = longitudes[0];
  let east = longitudes[longitudes.length - 1];
  if (west === undefined || east === undefined) return null;

  // The bounds are the complement of the widest gap between neighbouring longitudes.
  let widestGap = west + 360 - east;
  let previous = west;
  for (const lng of longitudes) {
    if (lng - previous > widestGap) {
      widestGap = lng - previous;
      west = lng;
      east = previous;
    }
    previous = lng;
  }
  const south = positions.reduce((min, { lat }) => Math.min(min, lat), 90);
  const north = positions.reduce((max, { lat }) => Math.max(max, lat), -90);
  return { south, west, north, east };
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east + 360 - west;
}

export function getBoundsCenter(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function containsPosition({ south, west, north, east }: Bounds, { lat, lng }: Position): boolean {
  const containsLng = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return containsLng && lat >= south && lat <= north;
}

function listCompassPoints(center: Position, radiusM: number): Position[] {
  return [0, 90, 180, 270].map((bearing) => getDestination(center, bearing, radiusM));
}

export function getCircleBounds(center: Position, radiusM: number): Bounds {
  const { lat, lng } = center;
  return getBounds(listCompassPoints(center, radiusM)) ?? { south: lat, west: lng, north: lat, east: lng };
}
