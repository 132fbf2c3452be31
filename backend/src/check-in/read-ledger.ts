import type { Ledger } from '@packhorn/domain/check-in/ledger';
import type { CheckInOperation } from '@packhorn/domain/check-in/operations';
import { indexById, splitIntoBatches } from '@packhorn/domain/collections';
import { chargeSchema, getChargeId } from '@packhorn/domain/payments/charge';
import { attendanceSchema } from '@packhorn/domain/runs/attendance';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { readByIds } from '../officers/read-by-ids';
import { readQuery } from '../platform/documents';

const MAX_IN_FILTER_VALUES = 30;

interface References {
  attendanceId?: string;
  chargeIds?: string[];
  userId?: string | null;
}

function getReferences(operation: CheckInOperation): References {
  switch (operation.type) {
    case 'checkIn':
    case 'undoCheckIn':
      return operation;
    case 'takeCash':
      return {
        ...operation.payer,
        chargeIds: operation.items.map((_item, index) => getChargeId(operation.paymentId, index)),
      };
    case 'voidCash':
      return { chargeIds: [operation.chargeId] };
  }
}

export function listUserIds(records: readonly { userId?: string | null }[]): string[] {
  return [...new Set(records.flatMap(({ userId }) => userId ?? []))];
}

/** Reads the records that `operations` name, and every other record of the same users in the run. */
export async function readAffectedLedger(
  db: Firestore,
  runId: string,
  operations: readonly CheckInOperation[],
  transaction: Transaction,
): Promise<Ledger> {
  const references = operations.map(getReferences);
  const attendanceIds = references.flatMap(({ attendanceId }) => attendanceId ?? []);
  const chargeIds = references.flatMap((reference) => reference.chargeIds ?? []);
  const [attendances, charges] = await Promise.all([
    readByIds(db.collection('attendance'), attendanceIds, attendanceSchema, transaction),
    readByIds(db.collection('charges'), chargeIds, chargeSchema, transaction),
  ]);
  // Ids come from the device, and the caller's role was checked for `runId` only.
  if ([...attendances, ...charges].some((record) => record.runId !== runId)) {
    throw new HttpsError('permission-denied', 'That record belongs to another run.');
  }

  const userIds = listUserIds([...references, ...attendances, ...charges]);
  await Promise.all(
    splitIntoBatches(userIds, MAX_IN_FILTER_VALUES).map(async (batch) => {
      const attendanceQuery = db
        .collection('attendance')
        .where('runId', '==', runId)
        .where('userId', 'in', batch);
      const chargeQuery = db.collection('charges').where('runId', '==', runId).where('userId', 'in', batch);
      attendances.push(...(await readQuery(attendanceQuery, attendanceSchema, transaction)));
      charges.push(...(await readQuery(chargeQuery, chargeSchema, transaction)));
    }),
  );
  return { attendances: [...indexById(attendances).values()], charges: [...indexById(charges).values()] };
}
