import type { CheckInOperation } from '@packhorn/domain/check-in/operations';
import type { LineItem, Payer } from '@packhorn/domain/payments/charge';
import { getFeeItem } from '@packhorn/domain/payments/line-items';
import { randomUUID } from 'node:crypto';

export function buildCheckIn(userId: string, at = Date.now()) {
  return {
    type: 'checkIn',
    attendanceId: randomUUID(),
    userId,
    visitorName: null,
    at,
  } satisfies CheckInOperation;
}

export function buildCashPayment(
  { attendanceId, userId, visitorName }: Payer,
  items: LineItem[] = [getFeeItem(500)],
) {
  const payer = { attendanceId, userId, visitorName };
  return {
    type: 'takeCash',
    paymentId: randomUUID(),
    payer,
    items,
    at: Date.now(),
  } satisfies CheckInOperation;
}
