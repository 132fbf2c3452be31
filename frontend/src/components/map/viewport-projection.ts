import { getLongitudeSpan } from '@packhorn/domain/geo/bounds';
import {
  getWorldSizePx,
  type PixelPoint,
  type PixelSize,
  projectPosition,
} from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { toRadians, wrapLongitude } from '@packhorn/domain/geo/sphere';
import type { Viewport } from '@/platform/map-scene';

export interface ViewportProjection {
  size: PixelSize;
  /** Pixels from the map's top left corner. */
  toPixel(position: Position): PixelPoint;
  getDistancePx(from: Position, to: Position): number;
  isVisible(position: Position): boolean;
}

export function createViewportProjection({
  center,
  zoom,
  bounds,
  headingDeg = 0,
}: Viewport): ViewportProjection {
  const pixelsPerDegree = getWorldSizePx(zoom) / 360;
  const getY = (lat: number) => projectPosition({ lat, lng: 0 }, zoom).y;
  const size = {
    width: getLongitudeSpan(bounds) * pixelsPerDegree,
    height: getY(bounds.south) - getY(bounds.north),
  };
  const centerY = getY(center.lat);
  const sin = Math.sin(toRadians(headingDeg));
  const cos = Math.cos(toRadians(headingDeg));

  function toPixel({ lat, lng }: Position): PixelPoint {
    const east = wrapLongitude(lng - center.lng) * pixelsPerDegree;
    const south = getY(lat) - centerY;
    return { x: size.width / 2 + east * cos + south * sin, y: size.height / 2 + south * cos - east * sin };
  }

  function getDistancePx(from: Position, to: Position): number {
    const fromPixel = toPixel(from);
    const toPixelPoint = toPixel(to);
    return Math.hypot(toPixelPoint.x - fromPixel.x, toPixelPoint.y - fromPixel.y);
  }

  function isVisible(position: Position): boolean {
    const { x, y } = toPixel(position);
    return x >= 0 && y >= 0 && x <= size.width && y <= size.height;
  }

  return { size, toPixel, getDistancePx, isVisible };
}
