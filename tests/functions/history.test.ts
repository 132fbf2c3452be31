import { DAY_MS } from '@packhorn/domain/constants';
import { getHistoryEndpoint } from '@packhorn/domain/history/history';
import { setSelfAttendanceEndpoint } from '@packhorn/domain/history/self-attendance';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';
import { createAttendedRun } from '../support/history';

let user, kennelId;

const readRuns = async () => (await callAs(user, getHistoryEndpoint, null)).runs;
const createPastRun = (overrides = {}) =>
  factory.createRun({ kennelId, startAt: Date.now() - DAY_MS, ...overrides });
const setAttendance = (run, hasAttended) =>
  callAs(user, setSelfAttendanceEndpoint, { runId: run.id, hasAttended });

async function readAttendanceSources() {
  const { docs } = await admin.db.collection('attendance').where('userId', '==', user.id).get();
  return docs.map((attendance) => attendance.get('source'));
}

beforeAll(async () => {
  kennelId = (await factory.createKennel()).id;
});

beforeEach(async () => {
  user = await factory.createUser();
});

describe('getHistory', () => {
  test('lists attended runs, newest first', async () => {
    const olderRun = await createAttendedRun(user, { kennelId, startAt: Date.now() - 9 * DAY_MS });
    const newerRun = await createAttendedRun(user, { kennelId });
    expect(await readRuns()).toMatchObject([{ id: newerRun.id }, { id: olderRun.id }]);
  });

  test('counts a hared run without a check-in', async () => {
    await createPastRun({ hareIds: [user.id] });
    expect(await readRuns()).toMatchObject([{ isHare: true }]);
  });

  test('counts a hared run with a check-in once', async () => {
    await createAttendedRun(user, { kennelId, hareIds: [user.id] });
    expect(await readRuns()).toHaveLength(1);
  });

  test('leaves out a hared run that has not started', async () => {
    await factory.createRun({ kennelId, hareIds: [user.id] });
    expect(await readRuns()).toEqual([]);
  });

  test('leaves out a cancelled run', async () => {
    await createAttendedRun(user, { kennelId, cancelledAt: Date.now() });
    expect(await readRuns()).toEqual([]);
  });

  test("leaves out another user's runs", async () => {
    await createAttendedRun(await factory.createUser(), { kennelId });
    expect(await readRuns()).toEqual([]);
  });

  test('refuses a signed-out visitor', () =>
    expect(callAs(null, getHistoryEndpoint, null)).rejects.toThrow('Sign in'));
});

describe('setSelfAttendance', () => {
  test('stores one record for a repeated request', async () => {
    const run = await createPastRun();
    await setAttendance(run, true);
    await setAttendance(run, true);
    expect(await readAttendanceSources()).toEqual(['self']);
  });

  test('adds nothing to an existing check-in', async () => {
    await setAttendance(await createAttendedRun(user, { kennelId }), true);
    expect(await readAttendanceSources()).toEqual(['checkin']);
  });

  test('can be undone', async () => {
    const run = await createPastRun();
    await setAttendance(run, true);
    await setAttendance(run, false);
    expect(await readRuns()).toEqual([]);
  });

  test("cannot undo an officer's check-in", async () => {
    await setAttendance(await createAttendedRun(user, { kennelId }), false);
    expect(await readAttendanceSources()).toEqual(['checkin']);
  });

  test.each([
    ['cancelled', { cancelledAt: 1 }],
    ['365 days', { startAt: Date.now() - 366 * DAY_MS }],
  ])('refuses a run with the reason "%s"', async (expectedText, overrides) => {
    await expect(setAttendance(await createPastRun(overrides), true)).rejects.toThrow(expectedText);
  });

  test('refuses a barred user', async () => {
    await admin.db
      .doc(`memberships/${kennelId}_${user.id}`)
      .set({ kennelId, userId: user.id, isBarred: true });
    await expect(setAttendance(await createPastRun(), true)).rejects.toThrow("can't add");
  });

  test('refuses a signed-out visitor', () =>
    expect(callAs(null, setSelfAttendanceEndpoint, { runId: 'run', hasAttended: true })).rejects.toThrow(
      'Sign in',
    ));
});
