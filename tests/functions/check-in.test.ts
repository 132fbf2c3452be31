import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import { beforeEach, expect, test, vi } from 'vitest';
import { createCheckInLane } from '@/features/check-in/check-in-lane';
import { LaneSender } from '@/platform/outbox/lane-sender';
import { buildCashPayment, buildCheckIn } from '../../dev/seed/check-in-builders';
import { createMemoryFiles } from '../../frontend/testing/memory-files';
import { admin, factory } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { createManagedRun, listRunDocuments, readFields } from '../support/officers';

const MEMBERSHIP_ITEM = { kind: 'membership', productId: 'product', name: 'Membership', amountMinor: 2_000 };

let run, officer, member, checkIn;

beforeEach(async () => {
  ({ run, officer, member } = await createManagedRun());
  checkIn = buildCheckIn(member.id, 1_000);
});

const syncOperations = (...operations) =>
  callAs(officer, syncCheckInsEndpoint, { runId: run.id, operations });
const buildUndo = ({ attendanceId }) => ({ type: 'undoCheckIn', attendanceId });
const buildVoid = ({ paymentId }) => ({ type: 'voidCash', chargeId: `${paymentId}_0` });
const getPackMemberPath = () => `runs/${run.id}/packMembers/${member.id}`;
const readRoles = async (user) => (await readFields(`memberships/${run.kennelId}_${user.id}`)).roles;
const listSyncStates = async () =>
  (await listRunDocuments('attendance', run.id)).map(({ syncState }) => syncState);

async function sellMembership(user) {
  const userCheckIn = buildCheckIn(user.id);
  const payment = buildCashPayment(userCheckIn, [MEMBERSHIP_ITEM]);
  await syncOperations(userCheckIn, payment);
  return payment;
}

test('the earliest record wins when it arrives second', async () => {
  await syncOperations(buildCheckIn(member.id, 2_000));
  await syncOperations(checkIn);
  expect(await listSyncStates()).toEqual(['synced', 'conflict']);
});

test('concurrent check-ins of one user give one synced record', async () => {
  await Promise.all([syncOperations(buildCheckIn(member.id, 2_000)), syncOperations(checkIn)]);
  expect(await listSyncStates()).toEqual(['synced', 'conflict']);
});

test('cash taken on a conflict moves to the synced record when the conflict is removed', async () => {
  const duplicate = buildCheckIn(member.id, 2_000);
  await syncOperations(checkIn, duplicate, buildCashPayment(duplicate));
  await syncOperations(buildUndo(duplicate));
  expect(await listRunDocuments('charges', run.id)).toMatchObject([
    { attendanceId: checkIn.attendanceId, status: 'paid', amountMinor: 500 },
  ]);
});

test('cash that arrives after its check-in was undone is stored', async () => {
  await syncOperations(checkIn, buildUndo(checkIn));
  await syncOperations(buildCashPayment(checkIn));
  expect(await listRunDocuments('charges', run.id)).toMatchObject([{ userId: member.id, status: 'paid' }]);
});

test('an upload that gets a 500 and then a 200 is stored once', async () => {
  const lane = createCheckInLane(() => {});
  const send = vi.fn(lane.send).mockImplementationOnce(async (client, payloads) => {
    await lane.send(client, payloads);
    throw Object.assign(new Error('INTERNAL [500]'), { code: 'functions/internal' });
  });
  const sender = new LaneSender(
    { ...lane, send },
    {
      files: createMemoryFiles(),
      client: await getClient(officer),
      userId: officer.id,
      canSend: () => true,
      onChange() {},
      onError() {},
    },
  );
  for (const operation of [checkIn, buildCashPayment(checkIn)])
    sender.enqueue(operation.type, {
      runId: run.id,
      officerId: officer.id,
      description: operation.type,
      operation,
    });

  await sender.flush();
  await sender.flush();

  expect(send).toHaveBeenCalledTimes(2);
  expect(await listSyncStates()).toEqual(['synced']);
  expect(await listRunDocuments('charges', run.id)).toHaveLength(1);
});

test('a retried upload does not restore an undone check-in', async () => {
  await syncOperations(checkIn);
  await syncOperations(buildUndo(checkIn));
  await syncOperations(checkIn);
  expect(await listSyncStates()).toEqual([]);
});

test("an officer cannot undo another kennel's check-in through their own run", async () => {
  const other = await createManagedRun();
  await callAs(other.officer, syncCheckInsEndpoint, { runId: other.run.id, operations: [checkIn] });
  await expect(syncOperations(buildUndo(checkIn))).rejects.toThrow('another run');
});

test('a check-in adds the user to the pack', async () => {
  await syncOperations(checkIn);
  expect(await readFields(getPackMemberPath())).toMatchObject({
    hashName: member.hashName,
    isCheckedIn: true,
  });
});

test('an undo removes the user from the pack', async () => {
  await syncOperations(checkIn);
  await syncOperations(buildUndo(checkIn));
  expect(await readFields(getPackMemberPath())).toBeUndefined();
});

test('an undo keeps a user who tracked in the pack', async () => {
  await syncOperations(checkIn);
  await admin.db.doc(getPackMemberPath()).update({ hasTracked: true });
  await syncOperations(buildUndo(checkIn));
  expect(await readFields(getPackMemberPath())).toMatchObject({ hasTracked: true, isCheckedIn: false });
});

test('a paid membership makes a stranger a member', async () => {
  const stranger = await factory.createUser();
  await sellMembership(stranger);
  expect(await readRoles(stranger)).toEqual(['member']);
});

test('voiding a membership payment revokes the role that it granted', async () => {
  const stranger = await factory.createUser();
  await syncOperations(buildVoid(await sellMembership(stranger)));
  expect(await readRoles(stranger)).toEqual([]);
});

test('voiding a renewal keeps the role', async () => {
  await syncOperations(buildVoid(await sellMembership(member)));
  expect(await readRoles(member)).toEqual(['member']);
});

test('a paid membership grants a barred user no role', async () => {
  await admin.db.doc(`memberships/${run.kennelId}_${member.id}`).update({ isBarred: true, roles: [] });
  await sellMembership(member);
  expect(await readRoles(member)).toEqual([]);
});
