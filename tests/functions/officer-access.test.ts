import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import { ROLES } from '@packhorn/domain/kennels/membership';
import { getOfficerServicesEndpoint } from '@packhorn/domain/officers/officer-services';
import {
  createRunEndpoint,
  deleteRunEndpoint,
  setRunCancelledEndpoint,
  updateRunEndpoint,
} from '@packhorn/domain/officers/run-editor';
import { getRunFormValues } from '@packhorn/domain/officers/run-form-values';
import { chargeCardEndpoint, settleCardPaymentEndpoint } from '@packhorn/domain/payments/card-payment';
import { deleteProductEndpoint, saveProductEndpoint } from '@packhorn/domain/products/product';
import { setBarredEndpoint, setRoleEndpoint } from '@packhorn/domain/roles/role-changes';
import { saveKennelSettingsEndpoint } from '@packhorn/domain/write-ups/kennel-settings';
import {
  draftWriteUpEndpoint,
  saveWriteUpEndpoint,
  sendWriteUpEndpoint,
} from '@packhorn/domain/write-ups/write-up';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildRun } from '../../dev/seed/builders';
import { buildCheckIn } from '../../dev/seed/check-in-builders';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';
import { createMailingList, createProduct } from '../support/officers';

const CALLER_NAMES = [...ROLES, 'follower', 'barredAdmin', 'otherKennelAdmin'];
const ADMINS = ['admin'];
const CASHIERS = ['cashier', 'admin'];
const details = { ...getRunFormValues(buildRun({ kennelId: 'unused' })), number: null, feeMinor: 0 };

const callers = {};
let kennelId;

beforeAll(async () => {
  kennelId = (await factory.createKennel()).id;
  for (const role of ROLES) callers[role] = await factory.createMember(kennelId, [role]);
  callers.follower = await factory.createMember(kennelId, []);
  callers.otherKennelAdmin = await factory.createMember((await factory.createKennel()).id, ['admin']);
  callers.barredAdmin = await factory.createMember(kennelId, ['admin']);
  await admin.db.doc(`memberships/${kennelId}_${callers.barredAdmin.id}`).update({ isBarred: true });
});

const createRunId = async () => (await factory.createRun({ kennelId, hareIds: [callers.hare.id] })).id;
const createUserId = async () => (await factory.createUser()).id;

async function createCardRequest() {
  const runId = await createRunId();
  const checkIn = buildCheckIn(callers.member.id);
  await callAs(callers.admin, syncCheckInsEndpoint, { runId, operations: [checkIn] });
  const { attendanceId } = checkIn;
  return {
    paymentId: randomUUID(),
    runId,
    attendanceId,
    includesFee: true,
    productIds: [],
    expectedTotalMinor: 500,
  };
}

async function createCardPayment() {
  const request = await createCardRequest();
  await callAs(callers.admin, chargeCardEndpoint, request);
  return request;
}

async function createSavedWriteUp() {
  const runId = await createRunId();
  await createMailingList(kennelId, 1);
  await callAs(callers.admin, saveWriteUpEndpoint, { runId, text: 'On on' });
  return { runId };
}

const ACCESS_TABLE = [
  [createRunEndpoint, ADMINS, () => ({ runId: randomUUID(), kennelId, details })],
  [updateRunEndpoint, ADMINS, async () => ({ runId: await createRunId(), details })],
  [setRunCancelledEndpoint, ADMINS, async () => ({ runId: await createRunId(), isCancelled: true })],
  [deleteRunEndpoint, ADMINS, async () => ({ runId: await createRunId() })],
  [
    setRoleEndpoint,
    ADMINS,
    async () => ({ kennelId, userId: await createUserId(), role: 'hare', isGranted: true }),
  ],
  [setBarredEndpoint, ADMINS, async () => ({ kennelId, userId: await createUserId(), isBarred: true })],
  [saveKennelSettingsEndpoint, ADMINS, () => ({ kennelId, houseStyle: '', mailingList: [] })],
  [draftWriteUpEndpoint, ADMINS, async () => ({ runId: await createRunId(), notes: 'Rain' })],
  [saveWriteUpEndpoint, ADMINS, async () => ({ runId: await createRunId(), text: 'Rain' })],
  [sendWriteUpEndpoint, ADMINS, createSavedWriteUp],
  [
    saveProductEndpoint,
    CASHIERS,
    async () => ({ ...(await createProduct(kennelId)), productId: randomUUID() }),
  ],
  [deleteProductEndpoint, CASHIERS, async () => ({ productId: (await createProduct(kennelId)).id })],
  [
    syncCheckInsEndpoint,
    CASHIERS,
    async () => ({ runId: await createRunId(), operations: [buildCheckIn('user')] }),
  ],
  [chargeCardEndpoint, CASHIERS, createCardRequest],
  [settleCardPaymentEndpoint, CASHIERS, createCardPayment],
].map(([endpoint, allowedNames, createInput]) => ({ endpoint, allowedNames, createInput }));

describe.each(ACCESS_TABLE)('$endpoint.name', ({ endpoint, allowedNames, createInput }) => {
  let input;
  beforeAll(async () => {
    input = await createInput();
  });

  test.each(allowedNames)('allows %s', async (name) => {
    await expect(callAs(callers[name], endpoint, await createInput())).resolves.toBeDefined();
  });

  test.each(CALLER_NAMES.filter((name) => !allowedNames.includes(name)))('refuses %s', async (name) => {
    await expect(callAs(callers[name], endpoint, input)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('refuses a signed-out caller', async () => {
    await expect(callAs(null, endpoint, input)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

test('getOfficerServices answers any signed-in user', async () => {
  expect(await callAs(callers.follower, getOfficerServicesEndpoint, null)).toEqual({
    hasPayments: true,
    hasDrafter: true,
  });
});

test('getOfficerServices refuses a signed-out caller', async () => {
  await expect(callAs(null, getOfficerServicesEndpoint, null)).rejects.toThrow('Sign in');
});

test("saveProduct refuses the id of another kennel's product", async () => {
  const product = await createProduct(callers.otherKennelAdmin.homeKennelId);
  const input = { ...product, productId: product.id, kennelId };
  await expect(callAs(callers.admin, saveProductEndpoint, input)).rejects.toThrow('another kennel');
});
