import type { Bounds } from '@packhorn/domain/geo/bounds';
import { fitBounds, type PixelSize, projectPosition, unprojectPoint } from '@packhorn/domain/geo/mercator';
import { useState } from 'react';
import type { CameraOptions, CameraPosition } from '@/platform/map-scene';
import { space } from '@/theme';
import { useIsMotionReduced } from '../ui/use-is-motion-reduced';

const MAX_FIT_ZOOM = 17;

interface CameraPadding {
  x: number;
  y: number;
  /** Replaces `y` at the bottom edge, for a map with controls there. */
  bottom?: number;
}

const DEFAULT_PADDING: CameraPadding = { x: space.huge, y: space.huge };

interface BoundsCamera extends CameraOptions {
  bounds: Bounds;
  padding?: CameraPadding;
  maxZoom?: number;
}

export type MapCamera = CameraPosition | BoundsCamera;

function fitCamera(camera: BoundsCamera, { width, height }: PixelSize): CameraPosition {
  const { bounds, padding = DEFAULT_PADDING, maxZoom = MAX_FIT_ZOOM, ...options } = camera;
  const { x: side, y: top, bottom = top } = padding;
  const innerSize = {
    width: Math.max(width / 4, width - 2 * side),
    height: Math.max(height / 4, height - top - bottom),
  };
  const { center, zoom } = fitBounds(bounds, innerSize, maxZoom);
  const { x, y } = projectPosition(center, zoom);
  return { ...options, center: unprojectPoint({ x, y: y + (bottom - top) / 2 }, zoom), zoom };
}

function resolveCamera(camera: MapCamera, size: PixelSize) {
  const target = 'bounds' in camera ? fitCamera(camera, size) : camera;
  const position = useIsMotionReduced.getState() ? { ...target, glideDurationMs: 0 } : target;
  return { camera, size, position, isFitted: 'bounds' in camera };
}

/** Resolves `camera` to a centre and zoom. Bounds are fitted again after a resize, until `releaseFit` is called. */
export function useMapCamera(
  camera: MapCamera,
  size: PixelSize,
): { position: CameraPosition; releaseFit(): void } {
  const [resolved, setResolved] = useState(() => resolveCamera(camera, size));
  if (resolved.camera !== camera || (resolved.isFitted && resolved.size !== size))
    setResolved(resolveCamera(camera, size));
  return {
    position: resolved.position,
    releaseFit: () => setResolved((current) => ({ ...current, isFitted: false })),
  };
}
