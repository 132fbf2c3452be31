import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { formatMoney, minorAmountSchema } from '../money/currency';
import { MAX_ITEMS_PER_PAYMENT } from './charge';

export const CARD_CURRENCY = 'GBP';
export const CARD_MIN_AMOUNT_PENCE = 50;
export const CARD_MAX_AMOUNT_PENCE = 50_000;
export const CARDS_UNAVAILABLE_MESSAGE = "Card payments aren't set up. Take cash instead.";

/** Returns the reason, in the user's words, why a card cannot pay this amount, or null if it can. */
export function findCardRefusal(amountMinor: number, currency: string): string | null {
  if (currency !== CARD_CURRENCY) return 'Cards work only for kennels that charge in pounds.';
  if (amountMinor >= CARD_MIN_AMOUNT_PENCE && amountMinor <= CARD_MAX_AMOUNT_PENCE) return null;
  return `Cards take ${formatMoney(CARD_MIN_AMOUNT_PENCE, currency)} to ${formatMoney(CARD_MAX_AMOUNT_PENCE, currency)}.`;
}

const paymentResultSchema = z.enum(['paid', 'failed']);

export const chargeCardEndpoint = {
  name: 'chargeCard',
  input: z.object({
    /** Generated on the device. Repeating it returns the first result. */
    paymentId: z.uuid(),
    runId: idSchema,
    attendanceId: idSchema,
    includesFee: z.boolean(),
    productIds: z.array(idSchema).max(MAX_ITEMS_PER_PAYMENT),
    /** The total that the officer saw. It is only compared with the server's price, never charged. */
    expectedTotalMinor: minorAmountSchema,
  }),
  output: paymentResultSchema,
} satisfies Endpoint;
export type CardPaymentRequest = z.infer<typeof chargeCardEndpoint.input>;

/** Asks the processor again for the result of a pending payment. */
export const settleCardPaymentEndpoint = {
  name: 'settleCardPayment',
  input: z.object({ runId: idSchema, paymentId: z.uuid() }),
  output: paymentResultSchema,
} satisfies Endpoint;
