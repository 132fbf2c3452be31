import { expect, test } from 'vitest';
import { buildRun } from '../../../dev/seed/builders';
import { DAY_MS } from '../constants';
import { describeRunChange } from './run-notice';

const now = Date.parse('2027-01-08T12:00Z');
const run = buildRun({ kennelId: 'kennel', title: 'Trail', startAt: now + DAY_MS });

test.each([
  ['a new time', {}, { startAt: now + 2 * DAY_MS }, 'Trail has moved'],
  ['a new start', {}, { start: { lat: 1, lng: 2 } }, 'Trail has moved'],
  ['a first start', { start: null }, {}, 'Trail has a start'],
  ['a cancellation', {}, { cancelledAt: now }, 'Trail is cancelled'],
  ['a deletion', {}, null, 'Trail is cancelled'],
  ['a restoration', { cancelledAt: now }, {}, 'Trail is back on'],
  ['a new description', {}, { description: 'Bring a torch' }, undefined],
  ['a repeated cancellation', { cancelledAt: now }, { cancelledAt: now }, undefined],
  ['a correction to a past run', { startAt: now - DAY_MS }, { startAt: now - 2 * DAY_MS }, undefined],
])('the notice title for %s', (_name, before, after, expected) => {
  expect(describeRunChange({ ...run, ...before }, after && { ...run, ...after }, now)?.title).toBe(expected);
});
