import { type CardPaymentRequest, chargeCardEndpoint } from '@packhorn/domain/payments/card-payment';
import { UserError } from '@packhorn/domain/user-error';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi } from '@/platform/firebase/call-api';
import { playWarningHaptic } from '@/platform/haptics';
import { getLaneSender } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { type Action, useAction } from '@/platform/use-action';
import { checkInLane } from '../check-in/check-in-actions';

type CardOrder = Omit<CardPaymentRequest, 'paymentId'>;

export function useCardPayment(onPaid: () => void): Action<[CardOrder]> {
  const officerId = useUserId();
  // An order keeps its payment id until the server answers, so a retry after a lost response cannot charge again.
  const paymentIdsByOrder = useRef(new Map<string, string>());

  return useAction(async (order: CardOrder) => {
    const orderKey = JSON.stringify(order);
    const paymentId = paymentIdsByOrder.current.get(orderKey) ?? randomUUID();
    paymentIdsByOrder.current.set(orderKey, paymentId);

    // The payer's check-in may still be in the outbox.
    await getLaneSender(checkInLane, officerId).flush();
    const result = await callApi(chargeCardEndpoint, { ...order, paymentId });
    paymentIdsByOrder.current.delete(orderKey);
    if (result === 'paid') return onPaid();
    playWarningHaptic();
    throw new UserError("The card was declined. They're still checked in: try another card, or take cash.");
  });
}
