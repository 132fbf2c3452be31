import { listSearchPrefixes } from '@packhorn/domain/chat/hasher-search';
import { HASH_NAME_MAX_LENGTH } from '@packhorn/domain/constants';
import { beforeEach, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const TOMBSTONE = { requestedAt: 1, completedAt: null };
const PROFILE = { hashName: 'Ann', searchName: 'ann', homeKennelId: null, createdAt: 1 };
const OWN_WRITES = [
  ['users/member', PROFILE],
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

const saveSearchPrefixes = (searchPrefixes) =>
  getDatabase('member')
    .doc('users/member')
    .set({ ...PROFILE, searchPrefixes });

test('a profile holds the search prefixes of the longest hash name', () =>
  assertSucceeds(saveSearchPrefixes(listSearchPrefixes('한'.repeat(HASH_NAME_MAX_LENGTH)))));

test.each([
  ['that are not a list', 'ann'],
  ['with an oversized entry', ['a'.repeat(10_001)]],
])('search prefixes %s are refused', (_name, searchPrefixes) =>
  assertFails(saveSearchPrefixes(searchPrefixes)),
);
