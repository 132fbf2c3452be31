import { decodeTrackPoints, encodeTrackPoints } from '../tracking/track-codec';
import type { Segments } from './trail-line';

const SEGMENT_SEPARATOR = '|';

export function encodeSegments(segments: Segments): string {
  return segments
    .map((segment) => encodeTrackPoints(segment.map(({ lat, lng }) => ({ lat, lng, t: 0, accuracy: 0 }))))
    .join(SEGMENT_SEPARATOR);
}

export function decodeSegments(path: string): Segments {
  return path
    .split(SEGMENT_SEPARATOR)
    .map((encoded) => decodeTrackPoints(encoded).map(({ lat, lng }) => ({ lat, lng })))
    .filter((segment) => segment.length > 0);
}
