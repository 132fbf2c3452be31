import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants';
import { getExportRefusal } from './history-export';
import { priorRunsFormSchema } from './prior-runs';
import { getSelfAttendanceRefusal } from './self-attendance';
import { listKennelTotals, listMonthTotals } from './statistics';

const NOW = Date.parse('2027-03-15T12:00Z');

function buildRun(overrides) {
  return {
    kennelId: 'elk',
    startAt: NOW - DAY_MS,
    tz: 'UTC',
    startedAt: null,
    finishedAt: null,
    cancelledAt: null,
    isHare: false,
    ...overrides,
  };
}

describe('self attendance', () => {
  test('is accepted 365 days after the start', () => {
    expect(getSelfAttendanceRefusal(buildRun({ startAt: NOW - 365 * DAY_MS }), NOW)).toBeNull();
  });

  test.each([
    ['more than 365 days old', { startAt: NOW - 365 * DAY_MS - 1 }, '365 days'],
    ['cancelled', { cancelledAt: NOW }, 'cancelled'],
    ['still live', { startAt: NOW - HOUR_MS }, "hasn't finished"],
  ])('is refused for a run that is %s', (_name, overrides, expectedText) => {
    expect(getSelfAttendanceRefusal(buildRun(overrides), NOW)).toContain(expectedText);
  });
});

describe('the export limit', () => {
  test('says when to try again', () => {
    expect(getExportRefusal({ requestedAt: NOW - 20.5 * MINUTE_MS, isSent: true }, NOW)).toContain(
      'in 40 minutes',
    );
  });

  test('ends after an hour', () => {
    expect(getExportRefusal({ requestedAt: NOW - HOUR_MS, isSent: true }, NOW)).toBeNull();
  });

  test('ignores an interrupted export', () => {
    expect(getExportRefusal({ requestedAt: NOW - 3 * MINUTE_MS, isSent: false }, NOW)).toBeNull();
  });
});

describe('statistics', () => {
  test('a run counts in the month of its own time zone', () => {
    const run = buildRun({ startAt: Date.parse('2027-01-31T20:00Z'), tz: 'Pacific/Auckland' });
    expect(listMonthTotals([run], NOW)).toContainEqual({ month: '2027-02', runCount: 1 });
  });

  test('the chart spans the twelve months up to now', () => {
    const months = listMonthTotals([], NOW).map(({ month }) => month);
    expect([months[0], months[11]]).toEqual(['2026-04', '2027-03']);
  });

  test('kennels are ranked by run count', () => {
    const runs = [buildRun({ kennelId: 'removed' }), buildRun({ isHare: true }), buildRun({})];
    expect(listKennelTotals({ runs, kennelNamesById: { elk: 'Elk H3' } })).toMatchObject([
      { kennelName: 'Elk H3', runCount: 2, haredCount: 1 },
      { kennelName: 'Unlisted kennel', runCount: 1, haredCount: 0 },
    ]);
  });
});

describe('the prior run count', () => {
  test.each(['1200', ' 1,200 ', '1.200', '1 200'])('"%s" is parsed as 1200', (runCount) => {
    expect(priorRunsFormSchema.parse({ runCount })).toEqual({ runCount: 1_200 });
  });

  test.each(['', '0', '-5', '12.5', '10000', 'many'])('"%s" is refused', (runCount) => {
    expect(priorRunsFormSchema.safeParse({ runCount }).error.issues[0].message).toContain('whole number');
  });
});
