import { expect, test } from 'vitest';
import { buildRoster, filterByName, sortRoster } from './roster';

const profiles = new Map(
  Object.entries({ ann: 'Ankle Deep', bob: 'Just Björn', zed: 'Zigzag' }).map(([id, hashName]) => [
    id,
    { hashName },
  ]),
);
const buildMembership = (userId, overrides) => ({ userId, roles: ['member'], following: true, ...overrides });

function listNames(sources, searchText = '') {
  const defaults = {
    attendances: [],
    charges: [],
    hareIds: [],
    goingUserIds: [],
    memberships: [],
    otherUserIds: [],
  };
  return filterByName(sortRoster(buildRoster({ ...defaults, ...sources }), profiles), searchText).map(
    ({ name }) => name,
  );
}

test('those going come first and appear once', () => {
  const memberships = ['bob', 'ann', 'zed'].map((userId) => buildMembership(userId));
  expect(listNames({ memberships, goingUserIds: ['zed'] })).toEqual(['Zigzag', 'Ankle Deep', 'Just Björn']);
});

test('search ignores case, accents and word order', () => {
  expect(listNames({ goingUserIds: ['ann', 'bob'] }, ' BJORN just')).toEqual(['Just Björn']);
});

test('an attendee whose profile is missing is listed', () => {
  expect(listNames({ goingUserIds: ['ann', 'deleted'] })).toEqual(['Ankle Deep', 'Unknown hasher']);
});

test('a barred user is left out', () => {
  expect(
    listNames({ memberships: [buildMembership('ann', { isBarred: true })], goingUserIds: ['ann'] }),
  ).toEqual([]);
});

test.each([
  ['paid', ['Visitor']],
  ['voided', []],
])('an undone visitor with a %s charge gives %j', (status, expected) => {
  expect(
    listNames({ charges: [{ attendanceId: 'a', userId: null, visitorName: 'Visitor', status }] }),
  ).toEqual(expected);
});

test("a search with a phone's curly apostrophe finds a name with a straight one", () => {
  expect(filterByName([{ searchName: "o'blivious" }, { searchName: 'ann' }], 'O’Bliv')).toEqual([
    { searchName: "o'blivious" },
  ]);
});
