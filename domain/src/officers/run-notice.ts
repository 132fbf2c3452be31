import { z } from 'zod';
import { idSchema } from '../ids';
import { type NotificationPayload, notificationPayloadSchema } from '../notification';
import { formatRunStart, formatRunTitle, type Run } from '../runs/run';
import { acceptsRsvps } from '../runs/run-status';
import { formatLocalDateTime } from '../time/format';

/** `runNotices/{runId}_{userId}`: the latest change to a run, kept until its recipient dismisses it. */
export const runNoticeSchema = notificationPayloadSchema.extend({
  id: idSchema,
  runId: idSchema,
  userId: idSchema,
  at: z.number(),
  expiresAt: z.number(),
});
export type RunNotice = z.infer<typeof runNoticeSchema>;

function hasSameStart(before: Run, after: Run): boolean {
  return (
    before.start?.lat === after.start?.lat &&
    before.start?.lng === after.start?.lng &&
    before.startName === after.startName
  );
}

/** What those going need to hear about a change, or null. `after` is null for a deleted run. */
export function describeRunChange(before: Run, after: Run | null, now: number): NotificationPayload | null {
  const run = after ?? before;
  const title = formatRunTitle(run);
  const startTime = formatLocalDateTime(run.startAt, run.tz, now);
  const path = after ? `/run/${run.id}` : `/kennel/${run.kennelId}`;

  if (!after || after.cancelledAt !== null) {
    if (!acceptsRsvps(before, now)) return null;
    return { title: `${title} is cancelled`, body: `It was set for ${startTime}.`, path };
  }
  if (!acceptsRsvps(after, now)) return null;

  const body = `${startTime} · ${formatRunStart(after)}`;
  if (before.cancelledAt !== null) return { title: `${title} is back on`, body, path };
  if (before.startAt !== after.startAt) return { title: `${title} has moved`, body, path };
  if (hasSameStart(before, after)) return null;
  return { title: before.start ? `${title} has moved` : `${title} has a start`, body, path };
}
