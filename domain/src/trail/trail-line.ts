import { z } from 'zod';
import type { Endpoint } from '../api';
import type { Position } from '../geo/position';
import { getPathLengthM } from '../geo/sphere';
import { idSchema } from '../ids';
import { CHALK_COLORS, type ChalkColor } from '../symbols/symbol';

export const LINE_NAME_MAX_LENGTH = 30;
export const MAX_POINTS_PER_LINE = 2_000;
/** An encoded point takes at most 20 characters, and a segment separator one more. */
export const ENCODED_PATH_MAX_LENGTH = 21 * MAX_POINTS_PER_LINE;

const LINE_COLORS = ['pink', 'blue', 'yellow', 'violet', 'orange', 'white'] as const;

/** A path with gaps: nothing is drawn or measured between two segments. */
export type Segments = readonly (readonly Position[])[];

/** What a map needs to draw a line. It names nobody, so a share link can carry it. */
export const mapLineSchema = z.object({
  id: idSchema,
  name: z.string(),
  color: z.enum(CHALK_COLORS),
  /** The output of `encodeSegments`. */
  path: z.string(),
});
export type MapLine = z.infer<typeof mapLineSchema>;

/** `runs/{run}/trailLines/{id}`: one named line of the official trail. */
export const trailLineSchema = mapLineSchema.extend({ userId: idSchema, updatedAt: z.number() });
export type TrailLine = z.infer<typeof trailLineSchema>;

export const lineFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the line a name, such as Runners or Walkers.')
    .max(LINE_NAME_MAX_LENGTH, `Keep it to ${LINE_NAME_MAX_LENGTH} characters.`),
});

/** Deletes a line with its uncovered copy. A hare may delete their own line, or that of a former hare. */
export const deleteTrailLineEndpoint = {
  name: 'deleteTrailLine',
  input: z.object({ runId: idSchema, lineId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

export function getSegmentsLengthM(segments: Segments): number {
  return segments.reduce((total, segment) => total + getPathLengthM(segment), 0);
}

export function countPoints(segments: Segments): number {
  return segments.reduce((total, segment) => total + segment.length, 0);
}

export function chooseLineColor(otherLines: readonly MapLine[]): ChalkColor {
  return LINE_COLORS.find((color) => otherLines.every((line) => line.color !== color)) ?? LINE_COLORS[0];
}
