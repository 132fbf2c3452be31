import { getLongitudeSpan } from '@packhorn/domain/geo/bounds';
import {
  getWorldSizePx,
  type PixelPoint,
  type PixelSize,
  projectPosition,
} from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { wrapLongitude } from '@packhorn/domain/geo/sphere';
import type { Viewport } from '@/platform/map-scene';

export interface ViewportProjection {
  size: PixelSize;
  /** Pixels from the map's top left corner. */
  toPixel(position: Position): PixelPoint;
}

export function createViewportProjection({ center, zoom, bounds }: Viewport): ViewportProjection {
  const pixelsPerDegree = getWorldSizePx(zoom) / 360;
  const top = projectPosition({ lat: bounds.north, lng: center.lng }, zoom).y;
  const bottom = projectPosition({ lat: bounds.south, lng: center.lng }, zoom).y;
  const size = { width: getLongitudeSpan(bounds) * pixelsPerDegree, height: bottom - top };
  return {
    size,
    toPixel: (position) => ({
      x: size.width / 2 + wrapLongitude(position.lng - center.lng) * pixelsPerDegree,
      y: projectPosition(position, zoom).y - top,
    }),
  };
}
