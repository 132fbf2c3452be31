import { getWorldSizePx, type PixelPoint } from '../geo/mercator';
import type { Position } from '../geo/position';
import { EARTH_RADIUS_M, toRadians, wrapLongitude } from '../geo/sphere';

const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

const getMetresPerDegreeLng = ({ lat }: Position) => METRES_PER_DEGREE * Math.cos(toRadians(lat));

export function getMetresPerPixel(position: Position, zoom: number): number {
  return (360 * getMetresPerDegreeLng(position)) / getWorldSizePx(zoom);
}

/** Projects positions to metres east and north of `origin`. Accurate over the extent of a trail. */
export function createPlaneProjection(origin: Position): (position: Position) => PixelPoint {
  const metresPerDegreeLng = getMetresPerDegreeLng(origin);
  return ({ lat, lng }) => ({
    x: wrapLongitude(lng - origin.lng) * metresPerDegreeLng,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  });
}
