import { z } from 'zod';
import { MINUTE_MS } from '../constants';
import { measurePath, type OffsetRange, samplePath, slicePath } from './measured-path';
import { extendReachedRanges, INITIAL_RANGES } from './progress';
import { decodeSegments, encodeSegments } from './segment-codec';
import { type TrailLine, trailLineSchema } from './trail-line';

/** Longer than the delay of a share link. */
const HISTORY_DURATION_MS = 3 * MINUTE_MS;
/** About the spacing of a runner's points. */
const SAMPLE_SPACING_M = 20;

const historyEntrySchema = z.object({
  at: z.number(),
  /** The end of the range that begins at the line's first point. */
  reachedM: z.number(),
  /** The ranges beyond it, which runners reached by shortcuts. */
  laterRanges: z.array(z.object({ startM: z.number(), endM: z.number() })).default([]),
});
type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `runs/{run}/uncoveredLines/{lineId}`: the server's copy of the parts of a line that the pack has reached. */
export const uncoveredLineSchema = trailLineSchema.extend({
  /** Recent progress, oldest first. The end of a range is a runner's position, so a share link delays it. */
  history: z.array(historyEntrySchema),
});
export type UncoveredLine = z.infer<typeof uncoveredLineSchema>;

const measureLine = (line: TrailLine) => measurePath(decodeSegments(line.path));

function listEntryRanges(entry: HistoryEntry | undefined): readonly OffsetRange[] {
  return entry ? [{ startM: 0, endM: entry.reachedM }, ...entry.laterRanges] : INITIAL_RANGES;
}

function sliceLine(line: TrailLine, ranges: readonly OffsetRange[]): TrailLine {
  const path = measureLine(line);
  return { ...line, path: encodeSegments(ranges.flatMap((range) => slicePath(path, range))) };
}

/** An edit of `line` invalidates the stored offsets, so the uncovered path is then matched to it like a track. */
export function getReachedRanges(
  line: TrailLine,
  uncovered: UncoveredLine | undefined,
): readonly OffsetRange[] {
  if (!uncovered || uncovered.updatedAt === line.updatedAt) return listEntryRanges(uncovered?.history.at(-1));
  const points = samplePath(measureLine(uncovered), SAMPLE_SPACING_M).map((position) => ({
    ...position,
    t: 0,
  }));
  return extendReachedRanges(measureLine(line), INITIAL_RANGES, points, 0);
}

function listValidHistory(line: TrailLine, uncovered: UncoveredLine | undefined): HistoryEntry[] {
  return uncovered?.updatedAt === line.updatedAt ? uncovered.history : [];
}

export function buildUncoveredLine(
  line: TrailLine,
  previous: UncoveredLine | undefined,
  reachedRanges: readonly OffsetRange[],
  now: number,
): UncoveredLine {
  const [firstRange, ...laterRanges] = reachedRanges;
  const entries = [
    ...listValidHistory(line, previous),
    { at: now, reachedM: firstRange?.endM ?? 0, laterRanges },
  ];
  const history = entries.filter((_, index) => (entries[index + 1]?.at ?? now) > now - HISTORY_DURATION_MS);
  return { ...sliceLine(line, reachedRanges), history };
}

/** The parts of `line` that were uncovered at `time`, or null if there were none. */
export function rewindUncoveredLine(
  line: TrailLine,
  uncovered: UncoveredLine | undefined,
  time: number,
): TrailLine | null {
  const entries = listValidHistory(line, uncovered).filter(({ at }) => at <= time);
  const slicedLine = sliceLine(line, listEntryRanges(entries.at(-1)));
  return slicedLine.path === '' ? null : slicedLine;
}
