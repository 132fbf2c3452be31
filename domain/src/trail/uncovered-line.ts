import { z } from 'zod';
import { MINUTE_MS } from '../constants';
import type { Position } from '../geo/position';
import { findNearestOffsetM, type MeasuredPath, measurePath, slicePath } from './measured-path';
import { MATCH_WINDOW_M, ON_LINE_RADIUS_M } from './progress';
import { decodeSegments, encodeSegments } from './segment-codec';
import { type MapLine, type TrailLine, trailLineSchema } from './trail-line';

/** Longer than the delay of a share link. */
const HISTORY_DURATION_MS = 3 * MINUTE_MS;

/** `runs/{run}/uncoveredLines/{lineId}`: the server's copy of the part of a line that the pack has reached. */
export const uncoveredLineSchema = trailLineSchema.extend({
  /** Recent progress, oldest first. The end of the line is the front runner's position, so a share link delays it. */
  history: z.array(z.object({ at: z.number(), reachedM: z.number() })),
});
export type UncoveredLine = z.infer<typeof uncoveredLineSchema>;

export const getLineEnd = (line: MapLine): Position | undefined => decodeSegments(line.path).at(-1)?.at(-1);

/** The reached offset on `path`, the geometry of `line`. After an edit it is found again from the old position. */
export function getReachedOffsetM(
  line: TrailLine,
  path: MeasuredPath,
  uncovered: UncoveredLine | undefined,
): number {
  const reachedM = uncovered?.history.at(-1)?.reachedM ?? 0;
  const end = uncovered && uncovered.updatedAt !== line.updatedAt && getLineEnd(uncovered);
  if (!end) return reachedM;
  return (
    findNearestOffsetM(path, end, { radiusM: ON_LINE_RADIUS_M, maxOffsetM: reachedM + MATCH_WINDOW_M }) ?? 0
  );
}

function sliceLine<T extends MapLine>(line: T, endOffsetM: number): T {
  return { ...line, path: encodeSegments(slicePath(measurePath(decodeSegments(line.path)), endOffsetM)) };
}

export function buildUncoveredLine(
  line: TrailLine,
  previous: UncoveredLine | undefined,
  reachedM: number,
  now: number,
): UncoveredLine {
  const entries = [...(previous?.history ?? []), { at: now, reachedM }];
  const history = entries.filter((_, index) => (entries[index + 1]?.at ?? now) > now - HISTORY_DURATION_MS);
  return { ...sliceLine(line, reachedM), history };
}

/** The line as it was at `time`, or null if none of it was uncovered then. */
export function rewindUncoveredLine(line: UncoveredLine, time: number): TrailLine | null {
  const reachedM = line.history.filter(({ at }) => at <= time).at(-1)?.reachedM ?? 0;
  return reachedM > 0 ? sliceLine(line, reachedM) : null;
}
