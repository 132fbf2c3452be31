import { type Bounds, getBounds } from '@packhorn/domain/geo/bounds';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { useMemo } from 'react';
import type { MapCamera } from '@/components/map/SceneMap';
import { space } from '@/theme';
import type { RunFrame } from './RunMap';

/** Bounds grow in steps of about 200 m, so the camera does not move with every new point. */
const BOUNDS_STEP_DEG = 0.002;
const MAX_ZOOM = 16;
const PADDING = { x: space.xl, y: space.xxl };
const WORLD_BOUNDS: Bounds = { south: -55, west: -170, north: 70, east: 170 };

const roundDown = (degrees: number) => Math.floor(degrees / BOUNDS_STEP_DEG) * BOUNDS_STEP_DEG;
const roundUp = (degrees: number) => Math.ceil(degrees / BOUNDS_STEP_DEG) * BOUNDS_STEP_DEG;

function getSteppedBounds({ start, runners, trail }: RunFrame): Bounds {
  const positions = [
    ...(start ? [start] : []),
    ...runners.flatMap(({ position, segments }) => [position, ...segments.flat()]),
    ...trail.lines.flatMap(({ path }) => decodeSegments(path).flat()),
  ];
  const { south, west, north, east } = getBounds(positions) ?? WORLD_BOUNDS;
  return { south: roundDown(south), west: roundDown(west), north: roundUp(north), east: roundUp(east) };
}

/** A camera that shows the start, the trail and every track. */
export function useOverviewCamera(frame: RunFrame): MapCamera {
  const { south, west, north, east } = useMemo(() => getSteppedBounds(frame), [frame]);
  return useMemo(
    () => ({ bounds: { south, west, north, east }, padding: PADDING, maxZoom: MAX_ZOOM }),
    [south, west, north, east],
  );
}
