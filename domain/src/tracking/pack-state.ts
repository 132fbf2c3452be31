import { z } from 'zod';
import { MINUTE_MS } from '../constants';
import { continuesSegment } from './odometer';
import { decodeChunk, runnerTelemetrySchema, type TrackChunk } from './track-chunk';
import { type TrackPoint, trackPointSchema } from './track-point';

export const TAIL_DURATION_MS = MINUTE_MS;
const MAX_TAIL_POINT_COUNT = 16;

export const runnerStateSchema = runnerTelemetrySchema.extend({
  id: z.string(),
  position: trackPointSchema,
  /** Recent points of one segment in time order, ending with `position`. */
  tail: z.array(trackPointSchema),
});
export type RunnerState = z.infer<typeof runnerStateSchema>;

/** A runner as the maps draw it. */
export interface Runner extends RunnerState {
  hashName: string;
  isHare: boolean;
}

export type PackState = ReadonlyMap<string, RunnerState>;

/** A runner's latest points, in time order, with the telemetry as of the last one. */
export interface RunnerUpdate extends Omit<RunnerState, 'position' | 'tail'> {
  points: TrackPoint[];
}

function extendTail(tail: readonly TrackPoint[], points: readonly TrackPoint[], endAt: number): TrackPoint[] {
  let segment = [...tail];
  for (const point of points) {
    const previous = segment.at(-1) ?? null;
    if (previous && point.t <= previous.t) continue;
    if (continuesSegment(previous, point)) segment.push(point);
    else segment = [point];
  }
  return segment.filter((point) => endAt - point.t <= TAIL_DURATION_MS).slice(-MAX_TAIL_POINT_COUNT);
}

/** Returns `current` itself when `update` holds nothing newer. */
function applyUpdate(current: RunnerState | undefined, update: RunnerUpdate): RunnerState | undefined {
  const { id, points, distanceM, batteryPercent, activity } = update;
  const position = points.at(-1);
  if (!position || (current && position.t < current.position.t)) return current;
  // Finishing is the only change that comes without a new point.
  const isFinishing = activity === 'finished' && current?.activity !== 'finished';
  if (position.t === current?.position.t && !isFinishing) return current;
  const tail = extendTail(current?.tail ?? [], points, position.t);
  return { id, position, tail, distanceM, batteryPercent, activity };
}

/** A runner's position never moves back in time. */
export function applyUpdates(pack: PackState, updates: readonly RunnerUpdate[]): PackState {
  const next = new Map(pack);
  for (const update of updates) {
    const runner = applyUpdate(next.get(update.id), update);
    if (runner) next.set(runner.id, runner);
  }
  return next;
}

/** Applies chunks that arrive in any order. */
export function applyChunks(pack: PackState, chunks: readonly TrackChunk[]): PackState {
  const updates = [...chunks]
    .sort((a, b) => a.endAt - b.endAt)
    .map((chunk) => ({ ...chunk, id: chunk.userId, points: decodeChunk(chunk) }));
  return applyUpdates(pack, updates);
}

export function filterPack(pack: PackState, isKept: (userId: string) => boolean): PackState {
  return new Map([...pack].filter(([userId]) => isKept(userId)));
}
