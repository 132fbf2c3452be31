import type { TrackPoint } from './track-point';

const COORDINATE_SCALE = 1e6;
const RADIX = 36;
const SEGMENT_START_FLAG = 1;

/** Rounds a point to the values that decoding it returns. */
export function quantizePoint(point: TrackPoint): TrackPoint {
  return {
    ...point,
    t: Math.round(point.t),
    lat: Math.round(point.lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(point.lng * COORDINATE_SCALE) / COORDINATE_SCALE,
    accuracy: Math.round(point.accuracy),
  };
}

/**
 * Encodes each point as "t,lat,lng,accuracy;" in base 36, the first three as deltas from the previous point.
 * A fifth field flags the start of a segment.
 * Appending a point only appends text, which lets the security rules check that a chunk was extended.
 */
export function encodeTrackPoints(points: readonly TrackPoint[]): string {
  let previous = { t: 0, lat: 0, lng: 0 };
  let encoded = '';
  for (const point of points) {
    const t = Math.round(point.t);
    const lat = Math.round(point.lat * COORDINATE_SCALE);
    const lng = Math.round(point.lng * COORDINATE_SCALE);
    const fields = [t - previous.t, lat - previous.lat, lng - previous.lng, Math.round(point.accuracy)];
    if (point.startsSegment) fields.push(SEGMENT_START_FLAG);
    encoded += `${fields.map((field) => field.toString(RADIX)).join(',')};`;
    previous = { t, lat, lng };
  }
  return encoded;
}

/** Decodes up to the first malformed record, because `encoded` is written by other clients. */
export function decodeTrackPoints(encoded: string): TrackPoint[] {
  const points: TrackPoint[] = [];
  const total = { t: 0, lat: 0, lng: 0 };
  for (const record of encoded.split(';')) {
    const [t = NaN, lat = NaN, lng = NaN, accuracy = NaN, flag] = record
      .split(',')
      .map((field) => parseInt(field, RADIX));
    total.t += t;
    total.lat += lat;
    total.lng += lng;
    const point = {
      t: total.t,
      lat: total.lat / COORDINATE_SCALE,
      lng: total.lng / COORDINATE_SCALE,
      accuracy,
    };
    const isValid =
      Number.isSafeInteger(point.t) &&
      Math.abs(point.lat) <= 90 &&
      Math.abs(point.lng) <= 180 &&
      Number.isSafeInteger(accuracy) &&
      accuracy >= 0;
    if (!isValid) break;
    points.push(flag === SEGMENT_START_FLAG ? { ...point, startsSegment: true } : point);
  }
  return points;
}
