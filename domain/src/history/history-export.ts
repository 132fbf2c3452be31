import { z } from 'zod';
import type { Endpoint } from '../api';
import { HOUR_MS, MINUTE_MS } from '../constants';
import { idSchema } from '../ids';
import { formatCount } from '../text/count';

const EXPORT_INTERVAL_MS = HOUR_MS;
/** Longer than a request can run, so an older export that is not marked as sent was interrupted. */
const EXPORT_LEASE_MS = 2 * MINUTE_MS;

/** `historyExports/{userId}`: the user's latest export. Only the server reads it. */
export const historyExportSchema = z.object({
  userId: idSchema,
  requestedAt: z.number(),
  isSent: z.boolean(),
});
export type HistoryExport = z.infer<typeof historyExportSchema>;

/** Returns the rate limit's message, or null if another export is allowed. */
export function getExportRefusal(latestExport: HistoryExport | null, now: number): string | null {
  if (!latestExport) return null;
  const ageMs = Math.max(0, now - latestExport.requestedAt);
  if (ageMs >= (latestExport.isSent ? EXPORT_INTERVAL_MS : EXPORT_LEASE_MS)) return null;
  const remainingMinutes = Math.ceil((EXPORT_INTERVAL_MS - ageMs) / MINUTE_MS);
  return `The limit is one spreadsheet an hour. Try again in ${formatCount(remainingMinutes, 'minute')}.`;
}

export const emailHistoryEndpoint = {
  name: 'emailHistory',
  input: z.null(),
  output: z.null(),
} satisfies Endpoint;
