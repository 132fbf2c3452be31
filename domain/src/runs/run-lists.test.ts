import { expect, test } from 'vitest';
import { HOUR_MS } from '../constants';
import { listCurrentRuns, listUpcomingRuns } from './run-lists';

const endedRun = { id: 'ended', startAt: 0, startedAt: null, finishedAt: HOUR_MS, cancelledAt: null };
const plannedRun = { ...endedRun, id: 'planned', startAt: 24 * HOUR_MS, finishedAt: null };

test('a run that was ended early is current until 6 h after its start', () => {
  expect(listCurrentRuns([endedRun], 6 * HOUR_MS - 1)).toEqual([endedRun]);
  expect(listCurrentRuns([endedRun], 6 * HOUR_MS)).toEqual([]);
});

test('a run that was ended early is not upcoming', () => {
  expect(listUpcomingRuns([endedRun, plannedRun], 2 * HOUR_MS)).toEqual([plannedRun]);
});

test('overlapping query results give each run once, soonest first', () => {
  expect(listCurrentRuns([plannedRun, endedRun, plannedRun], 0)).toEqual([endedRun, plannedRun]);
});
