import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatLocalDateTime, formatTimeZone } from './format';
import { getTimestamp, getWallClock } from './zoned-time';

const TIME_ZONES = [
  'UTC',
  'Europe/London',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test('a wall clock survives the round trip through a timestamp', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1.6e12, max: 2e12 }),
      fc.constantFrom(...TIME_ZONES),
      (timestamp, timeZone) => {
        const wallClock = getWallClock(timestamp, timeZone);
        expect(getWallClock(getTimestamp(wallClock, timeZone), timeZone)).toEqual(wallClock);
      },
    ),
  );
});

test('a time skipped by a clock change moves forward', () => {
  expect(getTimestamp({ date: '2027-03-28', time: '01:30' }, 'Europe/London')).toBe(
    Date.parse('2027-03-28T02:30+01:00'),
  );
});

test('a time repeated by a clock change is its first occurrence', () => {
  expect(getTimestamp({ date: '2027-10-31', time: '01:30' }, 'Europe/London')).toBe(
    Date.parse('2027-10-31T01:30+01:00'),
  );
});

test("a date is formatted in the run's zone", () => {
  const timestamp = Date.parse('2027-01-08T20:00Z');
  expect(formatLocalDateTime(timestamp, 'Pacific/Auckland', timestamp)).toBe('Sat 9 Jan, 09:00');
});

test.each([
  ['America/St_Johns', 'St Johns time (UTC-3:30)'],
  ['Etc/GMT-9', 'UTC+9'],
])('%s is named %s', (timeZone, expected) => {
  expect(formatTimeZone(Date.parse('2027-01-08'), timeZone)).toBe(expected);
});
