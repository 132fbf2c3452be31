import { z } from 'zod';
import type { Endpoint } from '../api';
import { runSchema } from '../runs/run';

export const attendedRunSchema = runSchema
  .pick({ id: true, kennelId: true, title: true, number: true, startAt: true, finishedAt: true, tz: true })
  .extend({ isHare: z.boolean() });
export type AttendedRun = z.infer<typeof attendedRunSchema>;

export const UNKNOWN_KENNEL_NAME = 'Unlisted kennel';

export const historySchema = z.object({
  /** Each run once, newest first. */
  runs: z.array(attendedRunSchema),
  /** A kennel that is no longer listed has no entry. */
  kennelNamesById: z.record(z.string(), z.string()),
});
export type History = z.infer<typeof historySchema>;

export const getHistoryEndpoint = {
  name: 'getHistory',
  input: z.null(),
  output: historySchema,
} satisfies Endpoint;

export function getKennelName({ kennelNamesById }: History, kennelId: string): string {
  return kennelNamesById[kennelId] ?? UNKNOWN_KENNEL_NAME;
}
