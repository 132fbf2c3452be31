import { describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, setUpRulesTests } from '../support/rules';

setUpRulesTests();

describe('users', () => {
  const profile = { hashName: 'Just Ann', searchName: 'just ann', homeKennelId: null, createdAt: 1 };
  const getProfile = (userId, claims) => getDatabase(userId, claims).doc('users/member');

  test('the owner writes their profile', () => assertSucceeds(getProfile('member').set(profile)));
  test.each(['admin', null])("%s cannot write another user's profile", (userId) =>
    assertFails(getProfile(userId).set(profile)),
  );
  test('any signed-in user reads a profile', () => assertSucceeds(getProfile('stranger').get()));
  test('a signed-out visitor cannot read a profile', () => assertFails(getProfile(null).get()));
  test('a TV token cannot read a profile', () => assertFails(getProfile('tv', { tvRunId: 'run' }).get()));

  test.each([
    { hashName: ' ' },
    { hashName: 'x'.repeat(41) },
    { homeKennelId: 'a/b' },
    { roles: ['admin'] },
    { email: 'a@b.test' },
  ])('a profile with %j is refused', (fields) =>
    assertFails(getProfile('member').set({ ...profile, ...fields })),
  );
});

describe('userSettings', () => {
  const settings = { authSubject: 'member', email: 'a@b.test', distanceUnit: 'km', blockedUserIds: [] };
  const getSettings = (userId) => getDatabase(userId).doc('userSettings/member');

  test('the owner writes their settings', () => assertSucceeds(getSettings('member').set(settings)));
  test('the owner reads their settings', () => assertSucceeds(getSettings('member').get()));
  test.each(['admin', null])("%s cannot read another user's settings", (userId) =>
    assertFails(getSettings(userId).get()),
  );
  test.each(['admin', null])("%s cannot write another user's settings", (userId) =>
    assertFails(getSettings(userId).set(settings)),
  );
  test('an unknown unit is refused', () =>
    assertFails(getSettings('member').set({ ...settings, distanceUnit: 'ft' })));
});

describe.each(['reports/report', 'unlisted/document'])('%s', (path) => {
  test.each(['admin', 'stranger', null])('%s cannot read it', (userId) =>
    assertFails(getDatabase(userId).doc(path).get()),
  );
  test.each(['admin', 'stranger', null])('%s cannot write it', (userId) =>
    assertFails(getDatabase(userId).doc(path).set({ userId })),
  );
});
