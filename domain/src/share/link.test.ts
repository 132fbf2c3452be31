import { expect, test } from 'vitest';
import { HOUR_MS } from '../constants';
import { findLinkRefusal } from './link';

const RUN = { startAt: 0, startedAt: null, finishedAt: null, cancelledAt: null, tz: 'UTC' };

test.each([
  ['just before the start', {}, -1, 'notYet'],
  ['at the start', {}, 0, 'valid'],
  ['after an early start', { startedAt: -HOUR_MS }, -1, 'valid'],
  ['12 h after a manual finish', { finishedAt: HOUR_MS }, 13 * HOUR_MS, 'valid'],
  ['just over 12 h after a manual finish', { finishedAt: HOUR_MS }, 13 * HOUR_MS + 1, 'expired'],
  ['12 h after the automatic finish', {}, 18 * HOUR_MS, 'valid'],
  ['13 h after the automatic finish', {}, 19 * HOUR_MS, 'expired'],
  ['after a cancellation', { cancelledAt: 0 }, 1, 'cancelled'],
])('the state of a share link %s', (_description, overrides, now, expectedStatus) => {
  expect(findLinkRefusal('follow', { ...RUN, ...overrides }, now)?.status ?? 'valid').toBe(expectedStatus);
});

test('a TV link opens before the start', () => {
  expect(findLinkRefusal('tv', RUN, -HOUR_MS)).toBeNull();
});
