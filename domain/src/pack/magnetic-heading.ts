import { normalizeBearing, toDegrees } from '../geo/sphere';

/** In the phone's axes: x to the right of the screen, y to its top, z out of it. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

const getLength = ({ x, y, z }: Vector) => Math.hypot(x, y, z);

/**
 * The bearing of the phone's top edge from magnetic north, corrected for tilt.
 * Returns null when `field` has no horizontal part.
 */
export function getMagneticHeadingDeg(field: Vector, up: Vector): number | null {
  const east = getCrossProduct(field, up);
  if (getLength(east) === 0) return null;
  const north = getCrossProduct(up, east);
  return normalizeBearing(toDegrees(Math.atan2(east.y / getLength(east), north.y / getLength(north))));
}
