import { z } from 'zod';
import type { Endpoint } from '../api';
import { DAY_MS } from '../constants';
import { idSchema } from '../ids';
import { getRunStatus, type RunTimes } from '../runs/run-status';

const SELF_ATTENDANCE_WINDOW_DAYS = 365;

/** The id is fixed, so that the security rules can look the record up. */
export const getSelfAttendanceId = (runId: string, userId: string): string => `self_${runId}_${userId}`;

/** Returns the message that explains why a user cannot mark the run as attended, or null if they can. */
export function getSelfAttendanceRefusal(run: RunTimes, now: number): string | null {
  const status = getRunStatus(run, now);
  if (status === 'cancelled') return 'This run was cancelled.';
  if (status !== 'finished') return "This run hasn't finished yet.";
  if (now - run.startAt > SELF_ATTENDANCE_WINDOW_DAYS * DAY_MS) {
    return `You can only add runs from the last ${SELF_ATTENDANCE_WINDOW_DAYS} days.`;
  }
  return null;
}

export const setSelfAttendanceEndpoint = {
  name: 'setSelfAttendance',
  input: z.object({ runId: idSchema, hasAttended: z.boolean() }),
  output: z.null(),
} satisfies Endpoint;
