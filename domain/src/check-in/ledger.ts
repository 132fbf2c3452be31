import { indexById } from '../collections';
import { type Charge, createCharges } from '../payments/charge';
import { type Attendance, resolveConflicts } from '../runs/attendance';
import type { Run } from '../runs/run';
import type { CheckInOperation } from './operations';

/** The attendance and charges of one run. */
export interface Ledger {
  attendances: Attendance[];
  charges: Charge[];
}

export interface LedgerContext {
  run: Pick<Run, 'id' | 'kennelId' | 'currency'>;
  officerId: string;
}

function addIfAbsent<T extends { id: string }>(documents: Map<string, T>, document: T): void {
  if (!documents.has(document.id)) documents.set(document.id, document);
}

/** Moves a charge whose attendance was removed to its payer's remaining one. */
function reattachCharge(charge: Charge, attendances: readonly Attendance[]): Charge {
  const remaining = attendances.find(
    ({ userId, syncState }) => userId !== null && userId === charge.userId && syncState === 'synced',
  );
  return remaining ? { ...charge, attendanceId: remaining.id } : charge;
}

/**
 * Applies one officer's operations in order. The app previews its outbox with it and the server stores its result.
 * No operation removes a charge.
 */
export function applyOperations(
  ledger: Ledger,
  operations: readonly CheckInOperation[],
  { run, officerId }: LedgerContext,
): Ledger {
  const attendancesById = indexById(ledger.attendances);
  const chargesById = indexById(ledger.charges);

  for (const operation of operations) {
    switch (operation.type) {
      case 'checkIn':
        addIfAbsent(attendancesById, {
          id: operation.attendanceId,
          runId: run.id,
          kennelId: run.kennelId,
          userId: operation.userId,
          visitorName: operation.visitorName,
          source: 'checkin',
          checkedBy: officerId,
          at: operation.at,
          syncState: 'synced',
        });
        break;
      case 'undoCheckIn':
        attendancesById.delete(operation.attendanceId);
        break;
      case 'takeCash':
        for (const charge of createCharges(run, { ...operation, method: 'cash', takenBy: officerId })) {
          addIfAbsent(chargesById, charge);
        }
        break;
      case 'voidCash': {
        const charge = chargesById.get(operation.chargeId);
        if (charge?.method === 'cash') chargesById.set(charge.id, { ...charge, status: 'voided' });
        break;
      }
    }
  }

  const attendances = resolveConflicts([...attendancesById.values()]);
  const charges = [...chargesById.values()].map((charge) =>
    attendancesById.has(charge.attendanceId) ? charge : reattachCharge(charge, attendances),
  );
  return { attendances, charges };
}

/** Counts the people that `operations` concern: a check-in and its cash are one. */
export function countAffectedAttendees(operations: readonly CheckInOperation[], ledger: Ledger): number {
  const chargesById = indexById(ledger.charges);
  const attendanceIds = operations.map((operation) => {
    if (operation.type === 'takeCash') return operation.payer.attendanceId;
    if (operation.type === 'voidCash') return chargesById.get(operation.chargeId)?.attendanceId;
    return operation.attendanceId;
  });
  return new Set(attendanceIds).size;
}

export function countCheckedIn({ attendances }: Ledger): number {
  return attendances.filter(({ syncState }) => syncState === 'synced').length;
}
