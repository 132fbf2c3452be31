import type { Position } from '@packhorn/domain/geo/position';
import { getDistanceM, getPathLengthM, interpolatePosition } from '@packhorn/domain/geo/sphere';

/** The position after `distanceM` along a closed `route`, continuing into further laps. */
export function getRoutePosition(route: readonly Position[], distanceM: number): Position {
  let remainingM = distanceM % getPathLengthM(route);
  for (const [index, from] of route.entries()) {
    const to = route[index + 1];
    if (!to) return from;
    const stepM = getDistanceM(from, to);
    if (remainingM < stepM) return interpolatePosition(from, to, remainingM / stepM);
    remainingM -= stepM;
  }
  throw new Error('route must not be empty.');
}
