import { expect, test } from 'vitest';
import { buildRun } from '../../../dev/seed/builders';
import { MINUTE_MS } from '../constants';
import { getDestination } from '../geo/sphere';
import { getAutoStartStatus } from './auto-start';

const RUN = buildRun({ kennelId: 'kennel', startAt: 0 });

function getStatus({ minute = -10, distanceM = 200, accuracy = 10, fixAgeMs = 0, run = {}, ...conditions }) {
  const now = minute * MINUTE_MS;
  const fix = { ...getDestination(RUN.start, 0, distanceM), accuracy, t: now - fixAgeMs };
  const defaults = { isEnabled: true, isDisarmed: false, isGoing: true, hasPermission: true, fix };
  return getAutoStartStatus({ ...RUN, ...run }, { ...defaults, ...conditions }, now);
}

test.each([
  ['armed', { minute: -30 }],
  ['armed', { distanceM: 299 }],
  ['armed', { run: { startedAt: -20 * MINUTE_MS } }],
  ['due', { minute: 0 }],
  ['due', { minute: 30 }],
  ['due', { run: { manuallyStartedAt: -11 * MINUTE_MS } }],
  ['off', { isEnabled: false }],
  ['disarmed', { isDisarmed: true, minute: 0 }],
  ['notGoing', { isGoing: false }],
  ['noPermission', { hasPermission: false }],
  ['noStart', { run: { start: null } }],
  ['tooEarly', { minute: -31 }],
  ['tooLate', { minute: 31 }],
  ['tooLate', { run: { cancelledAt: -60 * MINUTE_MS } }],
  ['noFix', { fixAgeMs: 3 * MINUTE_MS }],
  ['inaccurate', { accuracy: 2_000 }],
  ['tooFar', { distanceM: 301, minute: 0 }],
])('is %s with %j', (expectedStatus, scenario) => {
  expect(getStatus(scenario)).toBe(expectedStatus);
});
