import { beforeEach, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const TOMBSTONE = { requestedAt: 1, completedAt: null };
const OWN_WRITES = [
  ['users/member', { hashName: 'Ann', searchName: 'ann', homeKennelId: null, createdAt: 1 }],
  ['rsvps/run_member', { runId: 'run', userId: 'member', state: 'going', updatedAt: 1 }],
  ['chats/kennel_kennel/messages/new', { userId: 'member', body: 'On on', at: 1 }],
];

beforeEach(() => seedDocuments({ 'accountDeletions/deleted': TOMBSTONE }));

test('a signed-out phone reads a tombstone by user id', () =>
  assertSucceeds(getDatabase(null).doc('accountDeletions/deleted').get()));

test('nobody lists the tombstones', () =>
  assertFails(getDatabase('admin').collection('accountDeletions').get()));

test.each(['member', 'admin', null])("%s cannot create the member's tombstone", (userId) =>
  assertFails(getDatabase(userId).doc('accountDeletions/member').set(TOMBSTONE)),
);

test('a deleted user cannot remove their tombstone', () =>
  assertFails(getDatabase('deleted').doc('accountDeletions/deleted').delete()));

test.each(OWN_WRITES)('a tombstone stops its user from writing %s', async (path, fields) => {
  await assertSucceeds(getDatabase('member').doc(path).set(fields));
  await seedDocuments({ 'accountDeletions/member': TOMBSTONE });
  await assertFails(getDatabase('member').doc(path).set(fields));
});
