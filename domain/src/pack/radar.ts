import type { Position } from '../geo/position';
import { getDistanceM, wrapLongitude } from '../geo/sphere';
import { isLocated, type LocatedPackEntry, type PackEntry } from './pack-list';

export const RADAR_RANGE_M = 2_000;
export const RADAR_RING_SPACING_M = 250;

const RADAR_SCALES_M = [500, 1_000, 1_500, RADAR_RANGE_M];

export interface RadarReading {
  /** Everyone within `RADAR_RANGE_M`. */
  contacts: LocatedPackEntry[];
  /** The radius of the outer ring: the smallest scale that holds every contact. */
  scaleM: number;
  /** Both can lie beyond the range. */
  centroid: Position | null;
  nearest: LocatedPackEntry | null;
}

/** The mean of nearby positions, also across the antimeridian. */
export function getCentroid(positions: readonly Position[]): Position | null {
  const [origin] = positions;
  if (!origin) return null;
  const latSum = positions.reduce((sum, { lat }) => sum + lat, 0);
  const lngOffsetSum = positions.reduce((sum, { lng }) => sum + wrapLongitude(lng - origin.lng), 0);
  return { lat: latSum / positions.length, lng: wrapLongitude(origin.lng + lngOffsetSum / positions.length) };
}

/** Those still on trail with a fresh position or, when there are none, with a stale one. */
function listHashersOnTrail(others: readonly PackEntry[]): LocatedPackEntry[] {
  const located = others.filter(isLocated);
  const fresh = located.filter(({ status }) => status === 'out' || status === 'standing');
  return fresh.length > 0 ? fresh : located.filter(({ status }) => status === 'stale');
}

export function findNearestHasher(origin: Position, others: readonly PackEntry[]): LocatedPackEntry | null {
  const hashers = listHashersOnTrail(others);
  const distancesM = hashers.map(({ position }) => getDistanceM(origin, position));
  return hashers[distancesM.indexOf(Math.min(...distancesM))] ?? null;
}

/** `others` excludes the user, who is at `origin`. */
export function readRadar(origin: Position, others: readonly PackEntry[]): RadarReading {
  const contacts = others
    .filter(isLocated)
    .filter(({ position }) => getDistanceM(origin, position) <= RADAR_RANGE_M);
  const farthestM = Math.max(0, ...contacts.map(({ position }) => getDistanceM(origin, position)));
  const fittingScaleM = RADAR_SCALES_M.find((scaleM) => contacts.length > 0 && scaleM >= farthestM);
  return {
    contacts,
    scaleM: fittingScaleM ?? RADAR_RANGE_M,
    centroid: getCentroid(listHashersOnTrail(others).map(({ position }) => position)),
    nearest: findNearestHasher(origin, others),
  };
}
