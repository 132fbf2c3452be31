import { test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const follow = { kennelId: 'kennel', userId: 'stranger', following: true };

test('a user follows a kennel', () =>
  assertSucceeds(getDatabase('stranger').doc('memberships/kennel_stranger').set(follow)));

test('a member unfollows', () =>
  assertSucceeds(getDatabase('member').doc('memberships/kennel_member').update({ following: false })));

test.each(['admin', null])('%s cannot follow on behalf of another user', (userId) =>
  assertFails(getDatabase(userId).doc('memberships/kennel_stranger').set(follow)),
);

test('a user cannot follow a kennel that does not exist', () =>
  assertFails(
    getDatabase('stranger')
      .doc('memberships/missing_stranger')
      .set({ ...follow, kennelId: 'missing' }),
  ));

test('a user cannot create a membership that has a role', () =>
  assertFails(
    getDatabase('stranger')
      .doc('memberships/kennel_stranger')
      .set({ ...follow, roles: ['member'] }),
  ));

test.each(['follower', 'admin'])("%s cannot write the follower's roles", (userId) =>
  assertFails(
    getDatabase(userId)
      .doc('memberships/kennel_follower')
      .update({ roles: ['admin'] }),
  ),
);

test("a user cannot take over an admin's membership", () =>
  assertFails(getDatabase('stranger').doc('memberships/kennel_admin').update({ userId: 'stranger' })));

test('a barred user cannot lift the bar', () =>
  assertFails(getDatabase('barred').doc('memberships/kennel_barred').update({ isBarred: false })));

test('a barred user cannot delete the membership', () =>
  assertFails(getDatabase('barred').doc('memberships/kennel_barred').delete()));

test('a user lists their own memberships', () =>
  assertSucceeds(getDatabase('follower').collection('memberships').where('userId', '==', 'follower').get()));

test("a member lists the kennel's memberships", () =>
  assertSucceeds(getDatabase('member').collection('memberships').where('kennelId', '==', 'kennel').get()));

test.each(['follower', 'barred', 'stranger', null])("%s cannot list the kennel's memberships", (userId) =>
  assertFails(getDatabase(userId).collection('memberships').where('kennelId', '==', 'kennel').get()),
);
