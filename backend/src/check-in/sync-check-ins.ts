import { applyOperations } from '@packhorn/domain/check-in/ledger';
import type { CheckInOperation } from '@packhorn/domain/check-in/operations';
import { indexById } from '@packhorn/domain/collections';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readByIds } from '../officers/read-by-ids';
import { requireManagedRun } from '../officers/require-managed-run';
import { prepareChargeWrites } from '../payments/charge-writes';
import type { RequestContext } from '../platform/api';
import { prepareAttendanceWrites } from './attendance-writes';
import { readAffectedLedger } from './read-ledger';

const tombstoneSchema = z.object({ id: z.string() });

/** Drops check-ins that were already undone: a retried upload must not bring them back. */
async function dropUndoneCheckIns(
  tombstones: CollectionReference,
  operations: CheckInOperation[],
  transaction: Transaction,
): Promise<CheckInOperation[]> {
  const ids = operations.flatMap((operation) => (operation.type === 'checkIn' ? operation.attendanceId : []));
  const undone = indexById(await readByIds(tombstones, ids, tombstoneSchema, transaction));
  return operations.filter(
    (operation) => operation.type !== 'checkIn' || !undone.has(operation.attendanceId),
  );
}

/** Applies a batch from one officer's outbox atomically. */
export function syncCheckIns(
  context: RequestContext,
  runId: string,
  uploadedOperations: CheckInOperation[],
): Promise<void> {
  const { db, caller, now } = context;
  const tombstones = db.collection(`runs/${runId}/undoneCheckIns`);
  return db.runTransaction(async (transaction) => {
    const run = await requireManagedRun(context, runId, 'cashier', transaction);
    const operations = await dropUndoneCheckIns(tombstones, uploadedOperations, transaction);
    const before = await readAffectedLedger(db, runId, operations, transaction);
    const after = applyOperations(before, operations, { run, officerId: caller.userId });

    // A transaction must finish every read before its first write.
    const [writeAttendances, writeCharges] = await Promise.all([
      prepareAttendanceWrites({ db, transaction, run }, before.attendances, after.attendances),
      prepareChargeWrites({ db, transaction, run }, before.charges, after.charges),
    ]);
    writeAttendances();
    writeCharges();
    for (const operation of operations) {
      if (operation.type === 'undoCheckIn')
        transaction.set(tombstones.doc(operation.attendanceId), { at: now });
    }
  });
}
