import type { Role } from '@packhorn/domain/kennels/membership';
import type { Run } from '@packhorn/domain/runs/run';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { requireRun } from '../platform/documents';

/** Reads a run on behalf of a caller who must hold `role` in its kennel. */
export async function requireManagedRun(
  context: RequestContext,
  runId: string,
  role: Role,
  transaction?: Transaction,
): Promise<Run> {
  const run = await requireRun(context.db, runId, transaction);
  await requireRole(context, run.kennelId, role, transaction);
  return run;
}
