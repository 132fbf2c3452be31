import { type Bounds, getBoundsCenter, getLongitudeSpan } from './bounds';
import type { Position } from './position';
import { toDegrees, toRadians, wrapLongitude } from './sphere';

const TILE_SIZE_PX = 256;
const MAX_LATITUDE = 85.05;

export interface PixelPoint {
  x: number;
  y: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

export const getWorldSizePx = (zoom: number): number => TILE_SIZE_PX * 2 ** zoom;

/** Web Mercator world pixels, with the origin at the north-west corner. */
export function projectPosition({ lat, lng }: Position, zoom: number): PixelPoint {
  const worldSizePx = getWorldSizePx(zoom);
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: ((lng + 180) / 360) * worldSizePx,
    y: (0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI)) * worldSizePx,
  };
}

export function unprojectPoint({ x, y }: PixelPoint, zoom: number): Position {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSizePx)))),
    lng: wrapLongitude((x / worldSizePx) * 360 - 180),
  };
}

/** Returns the centre and the largest zoom, up to `maxZoom`, at which `bounds` fit into `size`. */
export function fitBounds(
  bounds: Bounds,
  size: PixelSize,
  maxZoom: number,
): { center: Position; zoom: number } {
  const { lng } = getBoundsCenter(bounds);
  const top = projectPosition({ lat: bounds.north, lng }, 0);
  const bottom = projectPosition({ lat: bounds.south, lng }, 0);
  const width = (getLongitudeSpan(bounds) / 360) * TILE_SIZE_PX;
  const scale = Math.min(size.width / width, size.height / (bottom.y - top.y));
  return {
    center: unprojectPoint({ x: top.x, y: (top.y + bottom.y) / 2 }, 0),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}

export function getVisibleBounds(center: Position, zoom: number, size: PixelSize): Bounds {
  const { x, y } = projectPosition(center, zoom);
  const northWest = unprojectPoint({ x: x - size.width / 2, y: y - size.height / 2 }, zoom);
  const southEast = unprojectPoint({ x: x + size.width / 2, y: y + size.height / 2 }, zoom);
  const showsWholeWorld = size.width >= getWorldSizePx(zoom);
  return {
    south: southEast.lat,
    north: northWest.lat,
    west: showsWholeWorld ? -180 : northWest.lng,
    east: showsWholeWorld ? 180 : southEast.lng,
  };
}
