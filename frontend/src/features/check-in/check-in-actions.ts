import type { CheckInOperation } from '@packhorn/domain/check-in/operations';
import { formatMoney } from '@packhorn/domain/money/currency';
import { type Charge, type LineItem, type Payer, sumAmounts } from '@packhorn/domain/payments/charge';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { randomUUID } from 'expo-crypto';
import { getNow } from '@/platform/clock';
import { getLaneSender } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { storeAcknowledgedOperations } from './acknowledged-operations';
import { createCheckInLane } from './check-in-lane';

export const checkInLane = createCheckInLane(storeAcknowledgedOperations);

/** Each action is stored in the outbox before it returns. `name` is the attendee's. */
export function useCheckInActions(run: Run) {
  const officerId = useUserId();

  function enqueueOperation(operation: CheckInOperation, summary: string): void {
    const description = `${summary} at ${formatRunTitle(run)}`;
    getLaneSender(checkInLane, officerId).enqueue(randomUUID(), {
      runId: run.id,
      officerId,
      description,
      operation,
    });
  }

  return {
    checkIn(name: string, { userId, visitorName }: Omit<Payer, 'attendanceId'>): Payer {
      const payer = { attendanceId: randomUUID(), userId, visitorName };
      enqueueOperation({ type: 'checkIn', ...payer, at: getNow() }, `Check-in of ${name}`);
      return payer;
    },
    undoCheckIn(name: string, attendanceId: string): void {
      enqueueOperation({ type: 'undoCheckIn', attendanceId }, `Undoing the check-in of ${name}`);
    },
    takeCash(name: string, payment: { paymentId: string; payer: Payer; items: LineItem[] }): void {
      const total = formatMoney(sumAmounts(payment.items), run.currency);
      enqueueOperation({ type: 'takeCash', ...payment, at: getNow() }, `${total} cash from ${name}`);
    },
    voidCash(name: string, { id, amountMinor, currency }: Charge): void {
      enqueueOperation(
        { type: 'voidCash', chargeId: id },
        `${formatMoney(amountMinor, currency)} handed back to ${name}`,
      );
    },
  };
}
