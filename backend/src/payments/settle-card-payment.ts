import { CARDS_UNAVAILABLE_MESSAGE } from '@packhorn/domain/payments/card-payment';
import { chargeSchema, isPaid, sumAmounts } from '@packhorn/domain/payments/charge';
import type { PaymentResult, Payments } from '@packhorn/domain/payments/payments';
import type { Run } from '@packhorn/domain/runs/run';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { readQuery } from '../platform/documents';
import type { BackendServices } from '../platform/services';
import { prepareChargeWrites } from './charge-writes';

export function requirePayments({ payments }: BackendServices): Payments {
  if (!payments) throw new HttpsError('failed-precondition', CARDS_UNAVAILABLE_MESSAGE);
  return payments;
}

async function requestCharge(
  payments: Payments,
  amountPence: number,
  paymentId: string,
): Promise<PaymentResult> {
  try {
    return await payments.charge(amountPence, paymentId);
  } catch (error) {
    // The card may have been charged, so the payment stays pending instead of failing.
    logger.error(`Payments.charge threw for ref=${paymentId}.`, error);
    throw new HttpsError(
      'aborted',
      "The card payment is unconfirmed. Checking again won't charge them twice.",
    );
  }
}

/** Charges a pending payment, with `paymentId` as the idempotency key, and stores the result. */
export async function settleCardPayment(
  db: Firestore,
  payments: Payments,
  run: Run,
  paymentId: string,
): Promise<PaymentResult> {
  const query = db.collection('charges').where('runId', '==', run.id).where('paymentRef', '==', paymentId);
  const charges = await readQuery(query, chargeSchema);
  const [firstCharge] = charges;
  if (!firstCharge) throw new HttpsError('not-found', "That card payment isn't on record.");
  if (firstCharge.status !== 'pending') return isPaid(firstCharge) ? 'paid' : 'failed';

  const status = await requestCharge(payments, sumAmounts(charges), paymentId);
  await db.runTransaction(async (transaction) => {
    const before = await readQuery(query, chargeSchema, transaction);
    const after = before.map((charge) => ({ ...charge, status }));
    const writeCharges = await prepareChargeWrites({ db, transaction, run }, before, after);
    writeCharges();
  });
  return status;
}
