import { z } from 'zod';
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
