import type { Position } from './position';
import { EARTH_RADIUS_M, normalizeBearing, toDegrees, toRadians } from './sphere';

/** Identifies the one-degree cell of a position, so that proximity becomes an equality query. */
export function getGridCell({ lat, lng }: Position): string {
  return `${Math.floor(lat)}:${normalizeBearing(Math.floor(lng))}`;
}

/** Lists the cells that together cover the circle of `radiusM` around `center`. */
export function listGridCells(center: Position, radiusM: number): string[] {
  const angle = radiusM / EARTH_RADIUS_M;
  const latRadius = toDegrees(angle);
  const sinLngRadius = Math.sin(angle) / Math.cos(toRadians(center.lat));
  const lngRadius = sinLngRadius >= 1 ? 180 : toDegrees(Math.asin(sinLngRadius));
  const cells = new Set<string>();
  for (let lat = Math.floor(center.lat - latRadius); lat <= center.lat + latRadius; lat++) {
    for (let lng = Math.floor(center.lng - lngRadius); lng <= center.lng + lngRadius; lng++) {
      cells.add(getGridCell({ lat, lng }));
    }
  }
  return [...cells];
}
