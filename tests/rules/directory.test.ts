import { beforeEach, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const PUBLIC_PATHS = ['kennels/kennel', 'directory/manifest', 'directoryShards/shard'];
const SERVER_PATHS = ['listingQuotas/admin', 'removedListings/kennel'];
const ALL_PATHS = [...PUBLIC_PATHS, ...SERVER_PATHS, 'kennelInvites/kennel', 'kennelClaims/kennel_admin'];

beforeEach(() => seedDocuments(Object.fromEntries(ALL_PATHS.map((path) => [path, { userId: 'admin' }]))));

test.each(PUBLIC_PATHS)('a signed-out visitor reads %s', (path) =>
  assertSucceeds(getDatabase(null).doc(path).get()),
);

test('no client lists the shards, which may include replaced ones', () =>
  assertFails(getDatabase('admin').collection('directoryShards').get()));

test.each(ALL_PATHS)('no client creates, changes or deletes %s', async (path) => {
  for (const userId of ['admin', 'stranger', null]) {
    await assertFails(getDatabase(userId).doc(`${path}2`).set({ userId }));
    await assertFails(getDatabase(userId).doc(path).update({ name: 'Changed' }));
    await assertFails(getDatabase(userId).doc(path).delete());
  }
});

test.each(SERVER_PATHS)('no client reads %s', async (path) => {
  for (const userId of ['admin', 'stranger', null]) await assertFails(getDatabase(userId).doc(path).get());
});

test("an admin reads the kennel's invite", () =>
  assertSucceeds(getDatabase('admin').doc('kennelInvites/kennel').get()));

test.each(['member', 'stranger', null])("%s cannot read the kennel's invite", (userId) =>
  assertFails(getDatabase(userId).doc('kennelInvites/kennel').get()),
);

test('an admin cannot list invites', () =>
  assertFails(getDatabase('admin').collection('kennelInvites').get()));

test('a user lists their own claims', () =>
  assertSucceeds(getDatabase('admin').collection('kennelClaims').where('userId', '==', 'admin').get()));

test.each(['stranger', null])("%s cannot read another user's claim", (userId) =>
  assertFails(getDatabase(userId).doc('kennelClaims/kennel_admin').get()),
);
