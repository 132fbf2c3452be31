import { getDestination } from '../geo/sphere';

export const ORIGIN = { lat: 57.686, lng: 11.943 };

export function createPosition(eastM, northM = 0, origin = ORIGIN) {
  return getDestination(getDestination(origin, 90, eastM), 0, northM);
}

/** Each corner is `[eastM, northM]`. */
export const createPath = (...corners) => corners.map(([eastM, northM]) => createPosition(eastM, northM));

/** A 4 km square that starts and ends at `ORIGIN` and leaves to the east. */
export const LOOP = createPath([0, 0], [1_000, 0], [1_000, 1_000], [0, 1_000], [0, 0]);
