import { z } from 'zod';
import { idSchema } from '../ids';
import { LIBRARY_NAMES } from './library-paths';
import { MAX_POINTS_PER_STROKE, SYMBOL_BOX_SIZE } from './strokes';

export const MAX_SYMBOLS_PER_KENNEL = 100;
export const SYMBOL_LIMIT_MESSAGE = `A kennel can have ${MAX_SYMBOLS_PER_KENNEL} symbols. Retire one to make room.`;

export const MAX_STROKES = 16;
export const SYMBOL_TEXT_MAX_LENGTH = 4;
const LABEL_MAX_LENGTH = 24;
const EXPLANATION_MAX_LENGTH = 100;

export const MEANINGS = ['onTrail', 'check', 'falseTrail', 'stop', 'hazard', 'finish', 'other'] as const;
export type Meaning = (typeof MEANINGS)[number];

export const CHALK_COLORS = ['white', 'yellow', 'orange', 'red', 'pink', 'violet', 'blue', 'green'] as const;
export type ChalkColor = (typeof CHALK_COLORS)[number];

const coordinateSchema = z.number().int().min(0).max(SYMBOL_BOX_SIZE);

const strokeSchema = z.object({
  points: z
    .array(z.object({ x: coordinateSchema, y: coordinateSchema }))
    .min(1)
    .max(MAX_POINTS_PER_STROKE),
});
export type Stroke = z.infer<typeof strokeSchema>;

const glyphSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('library'), name: z.enum(LIBRARY_NAMES) }),
  z.object({
    kind: z.literal('text'),
    text: z
      .string()
      .trim()
      .min(1, 'Type the letters that you chalk.')
      .max(SYMBOL_TEXT_MAX_LENGTH, `Keep it to ${SYMBOL_TEXT_MAX_LENGTH} letters.`),
  }),
  z.object({
    kind: z.literal('drawing'),
    strokes: z
      .array(strokeSchema)
      .min(1, 'Draw the symbol first.')
      .max(MAX_STROKES, `Keep it to ${MAX_STROKES} strokes.`),
  }),
]);
export type Glyph = z.infer<typeof glyphSchema>;

export const symbolDesignSchema = z.object({
  glyph: glyphSchema,
  color: z.enum(CHALK_COLORS),
  label: z
    .string()
    .trim()
    .min(1, 'Give the symbol a name.')
    .max(LABEL_MAX_LENGTH, `Keep it to ${LABEL_MAX_LENGTH} characters.`),
  explanation: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(EXPLANATION_MAX_LENGTH, `Keep it to ${EXPLANATION_MAX_LENGTH} characters.`),
  meaning: z.enum(MEANINGS),
});
export type SymbolDesign = z.infer<typeof symbolDesignSchema>;

/**
 * `kennels/{kennel}/markTypes/{id}`. The design is immutable: an edit retires the document and creates another,
 * so marks that refer to the old id keep their appearance.
 */
export const symbolSchema = symbolDesignSchema.extend({
  id: idSchema,
  sortIndex: z.number(),
  status: z.enum(['active', 'retired', 'replaced']),
});
export type MarkSymbol = z.infer<typeof symbolSchema>;
