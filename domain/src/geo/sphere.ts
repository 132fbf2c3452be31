import type { Position } from './position';

export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Maps an angle into [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Maps a longitude, or a difference of longitudes, into [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : normalizeBearing(lng + 180) - 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(toRadians(to.lat - from.lat) / 2);
  const sinHalfLng = Math.sin(toRadians(to.lng - from.lng) / 2);
  const haversine =
    sinHalfLat ** 2 + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * sinHalfLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getPathLengthM(path: readonly Position[]): number {
  return path.reduce(
    (total, position, index) => total + getDistanceM(path[index - 1] ?? position, position),
    0,
  );
}

/** Initial bearing in degrees clockwise from true north. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLng = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function getDestination(from: Position, bearingDeg: number, distanceM: number): Position {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const fromLat = toRadians(from.lat);
  const sinLat =
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * sinLat,
  );
  return { lat: toDegrees(Math.asin(sinLat)), lng: wrapLongitude(from.lng + toDegrees(deltaLng)) };
}

/** Linear interpolation along the shorter way round; accurate for nearby positions. */
export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}
