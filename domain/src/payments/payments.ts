export type PaymentResult = 'paid' | 'failed';

/** A card processor for amounts in pence. */
export interface Payments {
  /** `ref` is an idempotency key: repeating it returns the first result without charging again. */
  charge(amountPence: number, ref: string): Promise<PaymentResult>;
}
