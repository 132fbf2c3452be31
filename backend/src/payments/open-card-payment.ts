import { indexById } from '@packhorn/domain/collections';
import { formatMoney } from '@packhorn/domain/money/currency';
import { type CardPaymentRequest, findCardRefusal } from '@packhorn/domain/payments/card-payment';
import {
  type Charge,
  chargeSchema,
  createCharges,
  getChargeId,
  type LineItem,
  type Payer,
  sumAmounts,
} from '@packhorn/domain/payments/charge';
import { hasPaidFee, isOnSale, listLineItems } from '@packhorn/domain/payments/line-items';
import { productSchema } from '@packhorn/domain/products/product';
import { attendanceSchema } from '@packhorn/domain/runs/attendance';
import type { Run } from '@packhorn/domain/runs/run';
import { HttpsError } from 'firebase-functions/https';
import type { RunTransaction } from '../check-in/run-transaction';
import { writeChanges } from '../check-in/write-changes';
import { readByIds } from '../officers/read-by-ids';
import type { RequestContext } from '../platform/api';
import { readDocument, readQuery } from '../platform/documents';

async function requirePayer({ db, transaction, run }: RunTransaction, attendanceId: string): Promise<Payer> {
  const attendance = await readDocument(db.doc(`attendance/${attendanceId}`), attendanceSchema, transaction);
  if (attendance?.runId !== run.id) {
    throw new HttpsError(
      'failed-precondition',
      "Their check-in hasn't synced yet. Try the card again in a moment.",
    );
  }
  return { attendanceId, userId: attendance.userId, visitorName: attendance.visitorName };
}

function readPayerCharges({ db, transaction, run }: RunTransaction, payer: Payer): Promise<Charge[]> {
  const query = payer.userId
    ? db.collection('charges').where('runId', '==', run.id).where('userId', '==', payer.userId)
    : db.collection('charges').where('runId', '==', run.id).where('attendanceId', '==', payer.attendanceId);
  return readQuery(query, chargeSchema, transaction);
}

async function priceItems(
  { db, transaction, run }: RunTransaction,
  request: CardPaymentRequest,
): Promise<LineItem[]> {
  const productsById = indexById(
    await readByIds(db.collection('products'), request.productIds, productSchema, transaction),
  );
  const products = request.productIds.map((productId) => {
    const product = productsById.get(productId);
    if (product && isOnSale(product, run)) return product;
    throw new HttpsError('failed-precondition', 'One of those products is no longer on sale.');
  });
  const items = listLineItems(request.includesFee ? run.feeMinor : 0, products);

  const totalMinor = sumAmounts(items);
  if (totalMinor !== request.expectedTotalMinor) {
    const total = formatMoney(totalMinor, run.currency);
    throw new HttpsError('failed-precondition', `The price is now ${total}. Nothing was charged.`);
  }
  const refusal = findCardRefusal(totalMinor, run.currency);
  if (refusal) throw new HttpsError('out-of-range', refusal);
  return items;
}

/** Prices the request and stores its charges as pending. A repeated `paymentId` changes nothing. */
export function openCardPayment(
  { db, caller, now }: RequestContext,
  run: Run,
  request: CardPaymentRequest,
): Promise<void> {
  const { paymentId } = request;
  return db.runTransaction(async (transaction) => {
    const runTransaction = { db, transaction, run };
    if ((await transaction.get(db.doc(`charges/${getChargeId(paymentId, 0)}`))).exists) return;

    const payer = await requirePayer(runTransaction, request.attendanceId);
    const previousCharges = await readPayerCharges(runTransaction, payer);
    if (previousCharges.some(({ status }) => status === 'pending')) {
      throw new HttpsError(
        'failed-precondition',
        'Their last card payment is unconfirmed. Check that one first.',
      );
    }
    if (request.includesFee && hasPaidFee(previousCharges)) {
      throw new HttpsError('already-exists', "They've already paid the run fee.");
    }

    const items = await priceItems(runTransaction, request);
    const charges = createCharges(run, {
      paymentId,
      payer,
      items,
      method: 'card',
      takenBy: caller.userId,
      at: now,
    });
    writeChanges(transaction, db.collection('charges'), [], charges);
  });
}
