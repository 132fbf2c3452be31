import { expect, test } from 'vitest';
import { buildLostAlert, buildRunner, getPositionFromStart } from '../../../tests/support/pack-builders';
import { buildPackList, isStillOut } from './pack-list';

const NOW = Date.now();
const POSITION = getPositionFromStart(0, 500);

const buildList = (sources) =>
  buildPackList({ runners: [], openAlerts: [], people: [], hareIds: [], now: NOW, ...sources });

test.each([
  ['out', true, { t: NOW - 120_000 }],
  ['standing', true, { activity: 'standing' }],
  ['stale', true, { t: NOW - 121_000 }],
  ['in', false, { t: NOW - 121_000, activity: 'finished' }],
])('status %s counts as still out: %s', (status, expectedStillOut, overrides) => {
  const [entry] = buildList({ runners: [buildRunner('a', POSITION, overrides)] });
  expect([entry.status, isStillOut(entry)]).toEqual([status, expectedStillOut]);
});

test('a runner who stopped tracking but has an open alert is lost', () => {
  const runners = [buildRunner('a', POSITION, { activity: 'finished' })];
  expect(buildList({ runners, openAlerts: [buildLostAlert('a')] })).toMatchObject([{ status: 'lost' }]);
});

test('a checked-in person without a track has no position', () => {
  expect(buildList({ people: [{ id: 'a', hashName: 'Walker' }] })).toMatchObject([
    { hashName: 'Walker', status: 'untracked', position: null },
  ]);
});

test('an alert from someone with no track and no profile is listed', () => {
  expect(buildList({ openAlerts: [buildLostAlert('a', POSITION)] })).toMatchObject([
    { status: 'lost', position: POSITION },
  ]);
});

test.each([
  ['track point', NOW + 1],
  ['alert', NOW - 1],
])("a lost runner's position comes from a newer %s", (_source, t) => {
  const [entry] = buildList({
    runners: [buildRunner('a', POSITION, { t })],
    openAlerts: [buildLostAlert('a', { at: NOW })],
  });
  expect(entry.position.t).toBe(Math.max(t, NOW));
});
