import { HOUR_MS } from '@packhorn/domain/constants';
import { endRunEndpoint, startRunEndpoint } from '@packhorn/domain/pack/run-control';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { beforeAll, describe, expect, test } from 'vitest';
import { requireRun } from '../../backend/src/platform/documents';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';

const users = {};
let kennel;

beforeAll(async () => {
  kennel = await factory.createKennel();
  users.hare = await factory.createUser();
  users.stranger = await factory.createUser();
  users.admin = await factory.createMember(kennel.id, ['admin']);
  users.cashier = await factory.createMember(kennel.id, ['cashier']);
  users.barredHare = await factory.createMember(kennel.id);
  await admin.db.doc(`memberships/${kennel.id}_${users.barredHare.id}`).update({ isBarred: true });
});

function createRun(startsInHours, overrides = {}) {
  const hareIds = [users.hare.id, users.barredHare.id];
  return factory.createRun({
    kennelId: kennel.id,
    hareIds,
    startAt: Date.now() + startsInHours * HOUR_MS,
    ...overrides,
  });
}

async function controlRun(user, endpoint, run) {
  await callAs(user, endpoint, { runId: run.id });
  return requireRun(admin.db, run.id);
}

describe.each([
  { endpoint: startRunEndpoint, startsInHours: 1, expectedStatus: 'live' },
  { endpoint: endRunEndpoint, startsInHours: -1, expectedStatus: 'finished' },
])('$endpoint.name', ({ endpoint, startsInHours, expectedStatus }) => {
  test.each(['hare', 'admin'])(`by the %s makes the run ${expectedStatus}`, async (role) => {
    const run = await controlRun(users[role], endpoint, await createRun(startsInHours));
    expect(getRunStatus(run, Date.now())).toBe(expectedStatus);
  });

  test('changes nothing when repeated', async () => {
    const run = await controlRun(users.hare, endpoint, await createRun(startsInHours));
    expect(await controlRun(users.admin, endpoint, run)).toEqual(run);
  });

  test.each([
    ['stranger', 'functions/permission-denied'],
    ['cashier', 'functions/permission-denied'],
    ['barredHare', 'functions/permission-denied'],
    ['signedOut', 'functions/unauthenticated'],
  ])('refuses %s', async (role, code) => {
    await expect(controlRun(users[role], endpoint, await createRun(startsInHours))).rejects.toMatchObject({
      code,
    });
  });

  test('refuses a cancelled run', async () => {
    const run = await createRun(startsInHours, { cancelledAt: Date.now() });
    await expect(controlRun(users.hare, endpoint, run)).rejects.toThrow('cancelled');
  });
});

test('a run that an early track point made live still records its manual start', async () => {
  const run = await controlRun(users.hare, startRunEndpoint, await createRun(1, { startedAt: 5 }));
  expect(run).toMatchObject({ startedAt: 5, manuallyStartedAt: expect.any(Number) });
});

test('a run cannot be started 3 hours early', async () => {
  await expect(controlRun(users.hare, startRunEndpoint, await createRun(3))).rejects.toThrow('2 hours early');
});

test('a finished run cannot be started', async () => {
  await expect(controlRun(users.hare, startRunEndpoint, await createRun(-7))).rejects.toThrow(
    'already ended',
  );
});

test('a planned run cannot be ended', async () => {
  await expect(controlRun(users.hare, endRunEndpoint, await createRun(1))).rejects.toThrow("hasn't started");
});
