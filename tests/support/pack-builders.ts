import { DEFAULT_POSITION } from '../../dev/seed/builders';
import { getDestination } from '../../domain/src/geo/sphere';

/** A position relative to the default run start. */
export const getPositionFromStart = (bearingDeg, distanceM) =>
  getDestination(DEFAULT_POSITION, bearingDeg, distanceM);

/** A moving runner whose last point is at `position` and time `t`. */
export function buildRunner(id, position, { t = Date.now(), ...overrides } = {}) {
  const point = { ...position, t, accuracy: 5 };
  return {
    id,
    hashName: id,
    isHare: false,
    position: point,
    tail: [{ ...point, ...getDestination(position, 180, 15), t: t - 5_000 }, point],
    distanceM: 1_200,
    batteryPercent: 80,
    activity: 'moving',
    ...overrides,
  };
}

export function buildLostAlert(userId, overrides = {}) {
  const at = overrides.at ?? Date.now();
  return {
    id: userId,
    userId,
    ...DEFAULT_POSITION,
    fixAt: at,
    raisedAt: at,
    at,
    resolved: false,
    ...overrides,
  };
}
