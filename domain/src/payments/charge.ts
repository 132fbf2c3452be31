import { z } from 'zod';
import { idSchema } from '../ids';
import { currencySchema, minorAmountSchema } from '../money/currency';

export const ITEM_NAME_MAX_LENGTH = 60;
export const MAX_ITEMS_PER_PAYMENT = 20;

/** One thing sold, with its name and price at the time of sale. */
export const lineItemSchema = z.object({
  kind: z.enum(['fee', 'membership', 'merch']),
  productId: idSchema.nullable(),
  name: z.string().min(1).max(ITEM_NAME_MAX_LENGTH),
  amountMinor: minorAmountSchema.positive(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

/** Who paid. A charge names its payer itself, so that it outlives an undone check-in. */
export const payerSchema = z.object({
  attendanceId: idSchema,
  /** Null for a visitor without an account, and after the account is deleted. */
  userId: idSchema.nullable(),
  visitorName: z.string().nullable(),
});
export type Payer = z.infer<typeof payerSchema>;

/** `charges/{paymentId}_{index}`: one line item of a payment. A `voided` charge is cash that was handed back. */
export const chargeSchema = z.object({
  id: idSchema,
  runId: idSchema,
  kennelId: idSchema,
  ...payerSchema.shape,
  ...lineItemSchema.shape,
  currency: currencySchema,
  method: z.enum(['cash', 'card']),
  /** The idempotency key given to the card processor. */
  paymentRef: idSchema.nullable(),
  status: z.enum(['pending', 'paid', 'failed', 'voided']),
  /** Whether the payer became a member through this charge, so that voiding it revokes the role. */
  hasGrantedMembership: z.boolean(),
  takenBy: idSchema.nullable(),
  at: z.number(),
});
export type Charge = z.infer<typeof chargeSchema>;

export interface Payment {
  paymentId: string;
  payer: Payer;
  items: LineItem[];
  method: Charge['method'];
  takenBy: string;
  at: number;
}

/** Cash is paid when it is recorded; a card charge is pending until the processor answers. */
export function createCharges(
  run: { id: string; kennelId: string; currency: string },
  { paymentId, payer, items, method, takenBy, at }: Payment,
): Charge[] {
  return items.map((item, index) => ({
    id: getChargeId(paymentId, index),
    runId: run.id,
    kennelId: run.kennelId,
    ...payer,
    ...item,
    currency: run.currency,
    method,
    paymentRef: method === 'card' ? paymentId : null,
    status: method === 'card' ? 'pending' : 'paid',
    hasGrantedMembership: false,
    takenBy,
    at,
  }));
}

export function getChargeId(paymentId: string, itemIndex: number): string {
  return `${paymentId}_${itemIndex}`;
}

export const isPaid = (charge: Charge): boolean => charge.status === 'paid';

export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((total, item) => total + item.amountMinor, 0);
}

export function sumPaid(charges: readonly Charge[], method: Charge['method']): number {
  return sumAmounts(charges.filter((charge) => isPaid(charge) && charge.method === method));
}
