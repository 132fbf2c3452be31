import { expect, test } from 'vitest';
import { HOUR_MS } from '../constants';
import { formatRunTitle } from './run';
import { getRunStatus, isTrackingOpen, isUpcoming } from './run-status';

const run = { startAt: 0, startedAt: null, finishedAt: null, cancelledAt: null };

test.each([
  ['planned', 'before its start', {}, -1],
  ['live', 'at its start', {}, 0],
  ['live', 'after an early start', { startedAt: -HOUR_MS }, -1],
  ['live', 'until six hours have passed', {}, 6 * HOUR_MS - 1],
  ['finished', 'six hours after its start', {}, 6 * HOUR_MS],
  ['finished', 'once it is ended', { finishedAt: HOUR_MS }, HOUR_MS],
  ['cancelled', 'once it is cancelled', { cancelledAt: -HOUR_MS }, HOUR_MS],
])('a run is %s %s', (expected, _description, fields, now) => {
  expect(getRunStatus({ ...run, ...fields }, now)).toBe(expected);
});

test('a run that began an hour ago is still upcoming', () => {
  expect(isUpcoming(run, HOUR_MS)).toBe(true);
});

test('tracking opens two hours before the start', () => {
  expect([isTrackingOpen(run, -2 * HOUR_MS - 1), isTrackingOpen(run, -2 * HOUR_MS)]).toEqual([false, true]);
});

test('a run without a number has no number in its title', () => {
  expect(formatRunTitle({ title: 'Hills', number: null })).toBe('Hills');
});
