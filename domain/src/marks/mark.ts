import { z } from 'zod';
import type { Endpoint } from '../api';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import { MEANINGS } from '../symbols/symbol';

export const MAX_MARKS_PER_RUN = 2_000;
export const MARK_LIMIT_MESSAGE = 'A run can have 2,000 marks. Delete some to make room.';
export const MARK_NOTE_MAX_LENGTH = 80;

/** What a map needs to draw a mark. It names nobody, so a share link can carry it. */
export const mapMarkSchema = positionSchema.extend({
  id: idSchema,
  /** The id of a built-in symbol or of one of the kennel's. */
  typeId: idSchema,
  /** A copy of the symbol's meaning, which lets a query select the hazards of a hidden trail. */
  meaning: z.enum(MEANINGS),
  at: z.number(),
  official: z.boolean(),
  bearingDeg: z.number().nullable(),
});
export type MapMark = z.infer<typeof mapMarkSchema>;

/** `runs/{run}/marks/{id}`. */
export const markSchema = mapMarkSchema.extend({
  userId: idSchema,
  note: z.string(),
  /** Set by the server when the pack reaches an official mark of a hidden trail. */
  uncoveredAt: z.number().optional(),
});
export type Mark = z.infer<typeof markSchema>;

export type MarkAnnotation = Pick<Mark, 'note' | 'bearingDeg'>;
export const EMPTY_ANNOTATION: MarkAnnotation = { note: '', bearingDeg: null };

/** Lets a hare remove anyone's mark. */
export const removeMarkEndpoint = {
  name: 'removeMark',
  input: z.object({ runId: idSchema, markId: idSchema }),
  output: z.null(),
} satisfies Endpoint;
