import { z } from 'zod';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import { currencySchema, minorAmountSchema } from '../money/currency';

/** `runs/{id}`. Timestamps are epoch milliseconds; `getRunStatus` derives the status from them. */
export const runSchema = z.object({
  id: idSchema,
  kennelId: idSchema,
  title: z.string(),
  number: z.number().int().positive().nullable(),
  startAt: z.number(),
  tz: z.string(),
  /** Null while the start is still to be announced. */
  start: positionSchema.nullable(),
  startName: z.string(),
  /** `getGridCell` of the start, or of the kennel while there is no start. */
  gridCell: z.string(),
  feeMinor: minorAmountSchema,
  currency: currencySchema,
  description: z.string(),
  hareIds: z.array(idSchema),
  /** Hares whose trail is hidden, and whose position must therefore not reach the pack. */
  concealedHareIds: z.array(idSchema),
  /** Set by a manual start or by the first track point. */
  startedAt: z.number().nullable(),
  /** Set by a manual start alone, which triggers auto-start. */
  manuallyStartedAt: z.number().optional(),
  /** Set by a manual end. */
  finishedAt: z.number().nullable(),
  cancelledAt: z.number().nullable(),
  createdAt: z.number(),
});
export type Run = z.infer<typeof runSchema>;

export function formatRunTitle({ title, number }: Pick<Run, 'title' | 'number'>): string {
  return number === null ? title : `#${number} ${title}`;
}

export function formatRunStart({ start, startName }: Pick<Run, 'start' | 'startName'>): string {
  if (!start) return 'Start to be announced';
  return startName || 'Start pinned on the map';
}
