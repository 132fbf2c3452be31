import { checkInFeature } from '@packhorn/backend/check-in/feature';
import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import { chargeCardEndpoint, settleCardPaymentEndpoint } from '@packhorn/domain/payments/card-payment';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildCheckIn } from '../../dev/seed/check-in-builders';
import { TEST_CARD_COLLECTION } from '../../dev/test-cards';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';
import {
  callWithServices,
  createManagedRun,
  createProduct,
  listRunDocuments,
  readFields,
} from '../support/officers';

vi.mock('firebase-functions/logger');

let run, officer, payer, request;

beforeEach(async () => {
  ({ run, officer } = await createManagedRun());
  payer = await factory.createUser();
  const checkIn = buildCheckIn(payer.id);
  await callAs(officer, syncCheckInsEndpoint, { runId: run.id, operations: [checkIn] });
  const order = { includesFee: true, productIds: [], expectedTotalMinor: 500 };
  request = { ...order, paymentId: randomUUID(), runId: run.id, attendanceId: checkIn.attendanceId };
});

const chargeCard = (overrides) => callAs(officer, chargeCardEndpoint, { ...request, ...overrides });
const chargeWithProcessor = (payments) =>
  callWithServices({ payments }, officer, checkInFeature, chargeCardEndpoint, request);
const selectTestCard = (card) => factory.saveDocument(TEST_CARD_COLLECTION, { id: officer.id, card });
const listStatuses = async () => (await listRunDocuments('charges', run.id)).map(({ status }) => status);

async function buyProduct(overrides) {
  const { id, priceMinor } = await createProduct(run.kennelId, overrides);
  return chargeCard({ includesFee: false, productIds: [id], expectedTotalMinor: priceMinor });
}

test('the processor is charged the sum of the stored prices', async () => {
  const product = await createProduct(run.kennelId, { priceMinor: 1_200 });
  await chargeCard({ productIds: [product.id], expectedTotalMinor: 1_700 });
  expect(await readFields(`testPayments/${request.paymentId}`)).toEqual({
    amountPence: 1_700,
    result: 'paid',
  });
});

test("a total that differs from the server's is refused", async () => {
  await expect(chargeCard({ expectedTotalMinor: 50 })).rejects.toThrow('The price is now £5.00');
});

test.each([50, 50_000])('%i pence is accepted', async (priceMinor) => {
  expect(await buyProduct({ priceMinor })).toBe('paid');
});

test.each([49, 50_001])('%i pence is refused', async (priceMinor) => {
  await expect(buyProduct({ priceMinor })).rejects.toThrow('£0.50 to £500.00');
});

test.each([{ isActive: false }, { kennelId: 'other' }, { currency: 'SEK' }])(
  'a product with %j is refused',
  async (overrides) => {
    await expect(buyProduct(overrides)).rejects.toThrow('no longer on sale');
  },
);

test('a run priced in another currency takes no cards', async () => {
  await admin.db.doc(`runs/${run.id}`).update({ currency: 'SEK' });
  await expect(chargeCard()).rejects.toThrow('pounds');
});

test('concurrent and repeated requests with one paymentId store one charge', async () => {
  const results = [...(await Promise.all([chargeCard(), chargeCard()])), await chargeCard()];
  expect(results).toEqual(['paid', 'paid', 'paid']);
  expect(await listStatuses()).toEqual(['paid']);
});

test('the fee cannot be charged again under a new paymentId', async () => {
  await chargeCard();
  await expect(chargeCard({ paymentId: randomUUID() })).rejects.toThrow('already paid');
});

test('a declined fee can be paid again', async () => {
  await selectTestCard('declining');
  await chargeCard();
  await selectTestCard('accepting');
  await chargeCard({ paymentId: randomUUID() });
  expect(await listStatuses()).toEqual(['failed', 'paid']);
});

test.each([
  ['accepting', ['member']],
  ['declining', undefined],
])('a membership on the %s card gives roles %j', async (card, expected) => {
  await selectTestCard(card);
  await buyProduct({ kind: 'membership' });
  expect((await readFields(`memberships/${run.kennelId}_${payer.id}`))?.roles).toEqual(expected);
});

test('without a processor, the refusal says that cards are not set up', async () => {
  await expect(chargeWithProcessor(null)).rejects.toThrow("aren't set up");
});

describe('after the processor times out', () => {
  beforeEach(async () => {
    await expect(chargeWithProcessor({ charge: () => Promise.reject(new Error('Timeout')) })).rejects.toThrow(
      'unconfirmed',
    );
  });

  test('a new payment by the same person is refused', async () => {
    await expect(chargeCard({ paymentId: randomUUID() })).rejects.toThrow('Check that one first');
  });

  test('settling completes the pending payment', async () => {
    await callAs(officer, settleCardPaymentEndpoint, request);
    expect(await listStatuses()).toEqual(['paid']);
  });
});
