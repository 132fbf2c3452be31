import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { hasRole, type Membership } from '../kennels/membership';
import type { Run } from '../runs/run';
import { isTrackingOpen } from '../runs/run-status';

const runInputSchema = z.object({ runId: idSchema });

export const startRunEndpoint = {
  name: 'startRun',
  input: runInputSchema,
  output: z.null(),
} satisfies Endpoint;
export const endRunEndpoint = { name: 'endRun', input: runInputSchema, output: z.null() } satisfies Endpoint;

/** The run's hares and the kennel's admins start and end it. */
export function canControlRun(
  run: Pick<Run, 'hareIds'>,
  userId: string,
  membership: Membership | null | undefined,
): boolean {
  return hasRole(membership, 'admin') || (run.hareIds.includes(userId) && !membership?.isBarred);
}

export type RunControl = 'start' | 'end';

/** An early track point makes a run live, but the pack still waits to be started. */
export function getRunControl(run: Run, now: number): RunControl | null {
  if (!isTrackingOpen(run, now)) return null;
  return now < run.startAt && !run.manuallyStartedAt ? 'start' : 'end';
}
