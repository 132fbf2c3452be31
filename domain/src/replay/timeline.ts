import simplify from 'simplify-js';
import { POSITION_STALE_AFTER_MS } from '../constants';
import { projectPosition } from '../geo/mercator';
import { interpolatePosition } from '../geo/sphere';
import { continuesSegment } from '../tracking/odometer';
import type { Runner } from '../tracking/pack-state';
import { buildTrack } from '../tracking/track';
import { decodeChunk } from '../tracking/track-chunk';
import type { TrackPoint } from '../tracking/track-point';
import type { Recording } from './recording';

/** One pixel at this zoom is under 5 m. */
const OUTLINE_ZOOM = 15;
const OUTLINE_TOLERANCE_PX = 1;

/** A recording, decoded for looking up any moment of it. */
export interface Timeline extends Omit<Recording, 'chunks'> {
  /** In time order. */
  points: TrackPoint[];
  /** The track's segments, simplified for drawing. */
  outline: TrackPoint[][];
}

/** A runner at one moment. `distanceM` is that of the whole timeline. */
export interface TrackedRunner extends Runner {
  /** The track up to that moment. */
  segments: TrackPoint[][];
}

function simplifySegment(segment: TrackPoint[]): TrackPoint[] {
  const pixels = segment.map((point) => projectPosition(point, OUTLINE_ZOOM));
  const keptPixels = new Set<unknown>(simplify(pixels, OUTLINE_TOLERANCE_PX, true));
  return segment.filter((_point, index) => keptPixels.has(pixels[index]));
}

function buildOutline(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (!continuesSegment(points[index - 1] ?? null, point)) segments.push([]);
    segments.at(-1)?.push(point);
  });
  return segments.map(simplifySegment);
}

const decodeChunks = (chunks: Recording['chunks']) => chunks.flatMap(decodeChunk).sort((a, b) => a.t - b.t);

export function buildTimeline({ chunks, ...runner }: Recording): Timeline {
  const points = decodeChunks(chunks);
  return { ...runner, points, outline: buildOutline(points) };
}

/** Points later than `until` are dropped first, so neither the outline nor the distance derives from them. */
export function buildTimelineUntil({ chunks, ...runner }: Recording, until: number): Timeline {
  const points = decodeChunks(chunks).filter((point) => point.t <= until);
  return { ...runner, points, outline: buildOutline(points), distanceM: buildTrack(points).distanceM };
}

function countPointsUntil(points: readonly TrackPoint[], time: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((points[middle]?.t ?? Infinity) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Across a gap in the signal, the position stays at the last point before it. */
function getPositionAt(points: readonly TrackPoint[], time: number): TrackPoint | undefined {
  const count = countPointsUntil(points, time);
  const previous = points[count - 1];
  const next = points[count];
  if (!previous || !next || next.t - previous.t > POSITION_STALE_AFTER_MS) return previous;
  const fraction = (time - previous.t) / (next.t - previous.t);
  return { ...previous, ...interpolatePosition(previous, next, fraction), t: time };
}

function cutOutline(outline: TrackPoint[][], position: TrackPoint): TrackPoint[][] {
  return outline.flatMap((segment) => {
    const count = countPointsUntil(segment, position.t);
    if (count === 0) return [];
    return [count === segment.length ? segment : [...segment.slice(0, count), position]];
  });
}

/** The runners who had sent a position by `time`. */
export function getRunnersAt(timelines: readonly Timeline[], time: number): TrackedRunner[] {
  return timelines.flatMap(({ points, outline, stoppedAt, ...runner }): TrackedRunner[] => {
    const position = getPositionAt(points, time);
    if (!position) return [];
    const activity = stoppedAt !== null && stoppedAt <= time ? 'finished' : 'moving';
    return [
      {
        ...runner,
        position,
        activity,
        segments: cutOutline(outline, position),
        tail: [],
        batteryPercent: null,
      },
    ];
  });
}

export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** From the first point to the last. Null unless there are points at two different times. */
export function getTimeRange(timelines: readonly Timeline[]): TimeRange | null {
  const startAt = Math.min(...timelines.map(({ points }) => points[0]?.t ?? Infinity));
  const endAt = Math.max(...timelines.map(({ points }) => points.at(-1)?.t ?? -Infinity));
  return startAt < endAt ? { startAt, endAt } : null;
}
