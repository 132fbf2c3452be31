import { beforeEach, describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const SIGNED_IN_USERS = ['admin', 'cashier', 'songmeister', 'member', 'follower', 'otherAdmin'];
const READERS_BY_PATH = {
  'attendance/record': ['follower', 'cashier', 'admin'],
  'charges/record': ['follower', 'cashier', 'admin'],
  'runs/run/undoneCheckIns/record': [],
  'runNotices/run_follower': ['follower'],
  'products/shirt': SIGNED_IN_USERS,
  'writeUps/run': SIGNED_IN_USERS,
  'writeUpDrafts/run': ['admin'],
  'writeUpMailings/run': ['admin'],
  'kennelSettings/kennel': ['admin'],
  'mailingSecrets/kennel': [],
  'mailingQuotas/admin': [],
};
const fields = { kennelId: 'kennel', runId: 'run', userId: 'follower' };

beforeEach(() =>
  seedDocuments({
    ...Object.fromEntries(Object.keys(READERS_BY_PATH).map((path) => [path, fields])),
    'memberships/other_otherAdmin': { kennelId: 'other', userId: 'otherAdmin', roles: ['admin'] },
  }),
);

describe.each(Object.entries(READERS_BY_PATH))('%s', (path, readers) => {
  test(`is readable by exactly: ${readers.join(', ') || 'nobody'}`, async () => {
    for (const userId of [...SIGNED_IN_USERS, null]) {
      const assertOutcome = readers.includes(userId) ? assertSucceeds : assertFails;
      await assertOutcome(getDatabase(userId).doc(path).get());
    }
  });

  test('is writable by no client', async () => {
    for (const userId of ['follower', 'cashier', 'admin', null])
      await assertFails(getDatabase(userId).doc(path).set(fields));
  });
});

describe.each(['attendance', 'charges'])('%s', (collection) => {
  const listKennelRecords = (userId) =>
    getDatabase(userId).collection(collection).where('kennelId', '==', 'kennel').get();

  test("a cashier lists the kennel's records", () => assertSucceeds(listKennelRecords('cashier')));

  test("a member cannot list the kennel's records", () => assertFails(listKennelRecords('member')));

  test('a user lists their own records', () =>
    assertSucceeds(getDatabase('follower').collection(collection).where('userId', '==', 'follower').get()));

  test.each(['follower', 'admin'])('%s cannot delete a record', (userId) =>
    assertFails(getDatabase(userId).doc(`${collection}/record`).delete()),
  );
});

test('a user dismisses their own run notice', () =>
  assertSucceeds(getDatabase('follower').doc('runNotices/run_follower').delete()));

test('dismissing a run notice that another device already dismissed succeeds', () =>
  assertSucceeds(getDatabase('member').doc('runNotices/run_member').delete()));

test.each(['admin', null])("%s cannot dismiss another user's run notice", (userId) =>
  assertFails(getDatabase(userId).doc('runNotices/run_follower').delete()),
);
