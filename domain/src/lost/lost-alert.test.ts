import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLostAlert, mergeLostAlert } from './lost-alert';

const createAlert = (previous, now, lat = 1) =>
  createLostAlert('user', { lat, lng: 2, t: now }, previous, now);
const resolveAlert = (alert) => ({ ...alert, resolved: true });

const FIRST = createAlert(null, 100_000);
const MOVED = createAlert(FIRST, 121_000, 1.001);

test('a second alert 21 s later moves the first', () => {
  expect(mergeLostAlert(FIRST, MOVED)).toMatchObject({ id: FIRST.id, raisedAt: FIRST.raisedAt, lat: 1.001 });
});

test('an alert after a resolved one is new', () => {
  expect(createAlert(resolveAlert(FIRST), 200_000).raisedAt).toBe(200_000);
});

test('an alert made after the clock went back still supersedes the previous one', () => {
  expect(mergeLostAlert(FIRST, createAlert(FIRST, 50_000, 1.002)).lat).toBe(1.002);
});

test('a retry does not reopen a resolved alert', () => {
  expect(mergeLostAlert(resolveAlert(FIRST), FIRST).resolved).toBe(true);
});

test('an older version changes nothing', () => {
  expect(mergeLostAlert(MOVED, resolveAlert(FIRST))).toBe(MOVED);
});

test('a move by a sender who missed the resolution raises a new alert', () => {
  expect(mergeLostAlert(resolveAlert(FIRST), MOVED)).toMatchObject({ resolved: false, raisedAt: MOVED.at });
});

test('a resolution does not publish the position of an unsent move', () => {
  expect(mergeLostAlert(FIRST, resolveAlert(MOVED))).toEqual(resolveAlert(FIRST));
});

test('merging a version twice equals merging it once', () => {
  const version = fc
    .record({ raisedAt: fc.nat(3), delay: fc.nat(3), resolved: fc.boolean() })
    .map(({ raisedAt, delay, resolved }) => ({ ...FIRST, raisedAt, at: raisedAt + delay, resolved }));
  const property = fc.property(fc.option(version), version, (stored, incoming) => {
    const merged = mergeLostAlert(stored, incoming);
    return mergeLostAlert(merged, incoming) === merged;
  });
  fc.assert(property);
});
