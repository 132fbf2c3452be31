import { HOUR_MS } from '@packhorn/domain/constants';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { beforeEach, describe, test } from 'vitest';
import { DEFAULT_POSITION } from '../../dev/seed/builders';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const SENT_AT = Date.now();
const ALERTS = 'runs/run/lostAlerts';
const MEMBER_ALERT = `${ALERTS}/member`;
const NO_POSITION = { lat: null, lng: null, fixAt: null };

function buildAlert(userId, overrides = {}) {
  const times = { fixAt: SENT_AT, raisedAt: SENT_AT, at: SENT_AT };
  return { userId, ...DEFAULT_POSITION, ...times, resolved: false, ...overrides };
}

function sendAlert(userId, overrides = {}) {
  return getDatabase(userId).doc(`${ALERTS}/${userId}`).set(buildAlert(userId, overrides));
}

describe('sending', () => {
  test('a member sends an alert from any distance', () =>
    assertSucceeds(sendAlert('member', getDestination(DEFAULT_POSITION, 90, 30_000))));

  test('a visitor sends an alert 9 km from the start', () =>
    assertSucceeds(sendAlert('stranger', getDestination(DEFAULT_POSITION, 90, 9_000))));

  test('a visitor cannot send an alert 11 km from the start', () =>
    assertFails(sendAlert('stranger', getDestination(DEFAULT_POSITION, 90, 11_000))));

  test('a member sends an alert without a position', () => assertSucceeds(sendAlert('member', NO_POSITION)));

  test('a visitor cannot send an alert without a position', () =>
    assertFails(sendAlert('stranger', NO_POSITION)));

  test('a barred user cannot send an alert', () => assertFails(sendAlert('barred')));

  test.each(['hare', 'admin', null])("%s cannot send a member's alert", (userId) =>
    assertFails(getDatabase(userId).doc(MEMBER_ALERT).set(buildAlert('member'))),
  );

  test.each([
    { userId: 'hare' },
    { lat: 91 },
    { lat: null },
    { fixAt: null },
    { at: SENT_AT + HOUR_MS },
    { raisedAt: SENT_AT + 1 },
    { resolved: 'no' },
    { message: 'extra field' },
  ])('an alert with %o is refused', (overrides) => assertFails(sendAlert('member', overrides)));

  test('an alert is accepted after the run was ended', async () => {
    await seedDocuments({ 'runs/run': { finishedAt: SENT_AT - 1_000 } });
    await assertSucceeds(sendAlert('member'));
  });

  test.each([
    ['is cancelled', { cancelledAt: SENT_AT }],
    ['starts in 3 hours', { startAt: SENT_AT + 3 * HOUR_MS }],
    ['ended 7 hours ago', { startAt: SENT_AT - 8 * HOUR_MS, finishedAt: SENT_AT - 7 * HOUR_MS }],
  ])('an alert is refused when the run %s', async (_description, run) => {
    await seedDocuments({ 'runs/run': run });
    await assertFails(sendAlert('member'));
  });
});

describe('an open alert', () => {
  beforeEach(() => seedDocuments({ [MEMBER_ALERT]: buildAlert('member') }));

  test('accepts an identical retry', () => assertSucceeds(sendAlert('member')));

  test('is moved by its sender', () => assertSucceeds(sendAlert('member', { lat: 57.7, at: SENT_AT + 1 })));

  test('is resolved by its sender, also after the run is cancelled', async () => {
    await seedDocuments({ 'runs/run': { cancelledAt: SENT_AT } });
    await assertSucceeds(sendAlert('member', { resolved: true }));
  });

  test('is not reopened by a retry once it is resolved', async () => {
    await seedDocuments({ [MEMBER_ALERT]: { resolved: true } });
    await assertFails(sendAlert('member'));
  });

  test.each(['hare', 'admin', null])('cannot be resolved directly by %s', (userId) =>
    assertFails(getDatabase(userId).doc(MEMBER_ALERT).update({ resolved: true })),
  );

  test('cannot be deleted', () => assertFails(getDatabase('member').doc(MEMBER_ALERT).delete()));

  test.each(['hare', 'admin'])('is listed for %s', (userId) =>
    assertSucceeds(getDatabase(userId).collection(ALERTS).get()),
  );

  test.each(['follower', 'stranger', 'barred', null])('is hidden from %s', (userId) =>
    assertFails(getDatabase(userId).doc(MEMBER_ALERT).get()),
  );

  test("is hidden from the run's TV", () =>
    assertFails(getDatabase('tv', { tvRunId: 'run' }).collection(ALERTS).get()));
});

test('a visitor reads their own alert', () =>
  assertSucceeds(getDatabase('stranger').doc(`${ALERTS}/stranger`).get()));

describe.each(['member', 'hare', null])('the delivery record, for %s,', (userId) => {
  const path = 'runs/run/lostAlertDeliveries/member';
  test('is not readable', () => assertFails(getDatabase(userId).doc(path).get()));
  test('is not writable', () => assertFails(getDatabase(userId).doc(path).set({ raisedAt: SENT_AT })));
});
