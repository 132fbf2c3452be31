import type { Payments } from '@packhorn/domain/payments/payments';
import type { Firestore } from 'firebase-admin/firestore';
import { TEST_CARD_COLLECTION, type TestCard } from '../test-cards';

/** A simulated card reader. It records each charge once per `ref`, in `testPayments`. */
export function createTestPayments(db: Firestore): Payments {
  return {
    charge: (amountPence, ref) =>
      db.runTransaction(async (transaction) => {
        const reference = db.doc(`testPayments/${ref}`);
        const previousPayment = await transaction.get(reference);
        if (previousPayment.exists) return previousPayment.get('result');

        // `Payments.charge` does not identify the reader, so the officer is looked up from the charge.
        const charge = await db.doc(`charges/${ref}_0`).get();
        const reader = await db.doc(`${TEST_CARD_COLLECTION}/${charge.get('takenBy')}`).get();
        const card: TestCard | undefined = reader.get('card');
        const result = card === 'declining' ? 'failed' : 'paid';
        transaction.set(reference, { amountPence, result });
        return result;
      }),
  };
}
