import { MINUTE_MS, POSITION_STALE_AFTER_MS } from '../constants';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { RunnerTelemetry, TrackChunk } from './track-chunk';
import { decodeTrackPoints } from './track-codec';
import type { TrackPoint } from './track-point';

export const TAIL_DURATION_MS = MINUTE_MS;

export interface RunnerState extends RunnerTelemetry {
  id: string;
  position: TrackPoint;
  /** Recent points in time order, ending with `position`. */
  tail: TrackPoint[];
}

/** A runner as the maps draw it. */
export interface Runner extends RunnerState {
  hashName: string;
  isHare: boolean;
}

export type PackState = ReadonlyMap<string, RunnerState>;

/** Applies chunks that arrive in any order. A runner's position never moves back in time. */
export function applyChunks(pack: PackState, chunks: readonly TrackChunk[]): PackState {
  const next = new Map(pack);
  for (const chunk of [...chunks].sort((a, b) => a.endAt - b.endAt)) {
    const current = next.get(chunk.userId);
    const points = decodeTrackPoints(chunk.points);
    const position = points.at(-1);
    if (!position || (current && position.t < current.position.t)) continue;
    const earlierPoints = current?.tail.filter((point) => point.t < chunk.startAt) ?? [];
    const tail = [...earlierPoints, ...points].filter((point) => position.t - point.t <= TAIL_DURATION_MS);
    const { userId: id, distanceM, batteryPercent, activity } = chunk;
    next.set(id, { id, position, tail, distanceM, batteryPercent, activity });
  }
  return next;
}

export function isStale(runner: Pick<RunnerState, 'position'>, now: number): boolean {
  return now - runner.position.t > POSITION_STALE_AFTER_MS;
}

/** The runner farthest from `start` in a straight line, among those still tracking with a fresh position. */
export function findFrontRunner<T extends RunnerState>(
  runners: readonly T[],
  start: Position,
  now: number,
): T | null {
  let frontRunner: T | null = null;
  let maxDistanceM = -1;
  for (const runner of runners) {
    if (runner.activity === 'finished' || isStale(runner, now)) continue;
    const distanceM = getDistanceM(start, runner.position);
    if (distanceM > maxDistanceM) {
      frontRunner = runner;
      maxDistanceM = distanceM;
    }
  }
  return frontRunner;
}
