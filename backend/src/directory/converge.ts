import { GrpcStatus } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_ATTEMPTS = 40;
const BACKOFF_STEP_MS = 50;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export type PassResult = 'unchanged' | 'changed';

export const isWriteConflict = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);

/**
 * Repeats `runPass`, which recomputes a derived document and writes it under a precondition, until a pass finds
 * nothing to change. Every writer verifies its own write, so repeated and reordered triggers end in the right
 * state, and no lock is held on the source documents.
 */
export async function repeatUntilUnchanged(runPass: () => Promise<PassResult>): Promise<void> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      if ((await runPass()) === 'unchanged') return;
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
    }
  }
  throw new Error(`A derived document was still changing after ${MAX_ATTEMPTS} passes.`);
}
