import { z } from 'zod';
import { groupBy } from '../collections';
import { idSchema } from '../ids';

/** `attendance/{uuid}`. At most one record per run and user is `synced`; a record in the outbox is pending. */
export const attendanceSchema = z.object({
  id: idSchema,
  runId: idSchema,
  kennelId: idSchema,
  /** Null for a visitor without an account, and after the account is deleted. */
  userId: idSchema.nullable(),
  visitorName: z.string().nullable(),
  source: z.enum(['checkin', 'self']),
  checkedBy: idSchema.nullable(),
  at: z.number(),
  syncState: z.enum(['synced', 'conflict']),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** Ties are broken by id, so that the order does not depend on which record arrived first. */
function compareByTime(a: Attendance, b: Attendance): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

/** Marks each user's earliest record of one run as `synced` and their others as `conflict`. */
export function resolveConflicts(attendances: readonly Attendance[]): Attendance[] {
  const recordsByAttendee = groupBy(attendances, ({ id, userId }) => userId ?? id);
  return [...recordsByAttendee.values()].flatMap((records) =>
    records
      .sort(compareByTime)
      .map((record, index): Attendance => ({ ...record, syncState: index === 0 ? 'synced' : 'conflict' })),
  );
}
