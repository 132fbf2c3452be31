import { expect, test } from 'vitest';
import { buildKennel, buildRun, DEFAULT_POSITION } from '../../../dev/seed/builders';
import { buildDirectoryEntry } from '../directory/entry';
import { containsPosition } from '../geo/bounds';
import { getDestination } from '../geo/sphere';
import { NO_FILTERS } from './filters';
import { getPlaceViewBounds } from './place-view';
import { formatResultCount, listResultRows } from './result-rows';
import { listResults } from './results';

/** A Friday in Stockholm, and already Saturday in Auckland. */
const NOW = Date.parse('2027-01-08T12:00Z');
const TUESDAY_TO_FRIDAY = { kind: 'range', from: '2027-01-12', to: '2027-01-15' };
const THURSDAYS = { schedule: { weekdays: [4], time: '18:00', frequency: 'weekly' } };

function buildEntry(id, overrides = {}, runs = []) {
  const kennel = buildKennel({ id, ...overrides });
  const toRun = ({ at, ...fields }, index) =>
    buildRun({ id: `${id}${index}`, kennelId: id, tz: kennel.tz, startAt: Date.parse(at), ...fields });
  return buildDirectoryEntry(kennel, runs.map(toRun), NOW);
}

function findResults(entries, filters, query = {}) {
  const defaults = { mode: 'runs', origin: null, followedIds: new Set(), now: NOW };
  return listResults(entries, { ...defaults, ...query, filters: { ...NO_FILTERS, ...filters } });
}

const findIds = (entries, filters, query) => findResults(entries, filters, query).map(({ id }) => id);

test("today is the run's own local day", () => {
  const runs = [{ at: '2027-01-09T05:00Z' }];
  const entries = [
    buildEntry('auckland', { tz: 'Pacific/Auckland' }, runs),
    buildEntry('stockholm', {}, runs),
  ];
  expect(findIds(entries, { dates: { kind: 'today' } })).toEqual(['run-auckland0']);
});

test('a time zone that the phone does not know falls back to solar time', () => {
  const entry = buildEntry('k', { tz: 'Pacific/Auckland', lng: 175 }, [{ at: '2027-01-09T05:00Z' }]);
  entry.runs[0].tz = 'Pacific/Unknown';
  const now = Date.parse('2027-01-08T20:00Z');
  expect(findIds([entry], { dates: { kind: 'today' } }, { now })).toEqual(['run-k0']);
});

test.each([
  ['Friday', NOW, ['run-k1', 'run-k2']],
  ['Sunday', Date.parse('2027-01-10T08:00Z'), ['run-k2']],
])('on a %s, this weekend ends on the coming Sunday', (_day, now, expectedIds) => {
  const runs = ['08', '09', '10', '11', '16'].map((day) => ({ at: `2027-01-${day}T17:00Z` }));
  expect(findIds([buildEntry('k', {}, runs)], { dates: { kind: 'weekend' } }, { now })).toEqual(expectedIds);
});

test('a run 18 months ahead is found by its dates', () => {
  const dates = { kind: 'range', from: '2028-07-08', to: '2028-07-08' };
  expect(findIds([buildEntry('k', {}, [{ at: '2028-07-08T10:00Z' }])], { dates })).toEqual(['run-k0']);
});

test('a travel search lists runs by day, and then the kennels that usually run', () => {
  const runs = [{ at: '2027-01-14T17:00Z' }, { at: '2027-01-12T17:00Z' }];
  const results = findResults([buildEntry('guess', THURSDAYS), buildEntry('k', THURSDAYS, runs)], {
    dates: TUESDAY_TO_FRIDAY,
  });
  expect(listResultRows(results, 'runs').map((row) => row.heading ?? row.id)).toEqual([
    '2027-01-12',
    'run-k1',
    '2027-01-14',
    'run-k0',
    'usual',
    'kennel-guess',
  ]);
});

test('a kennel that only usually runs is not counted as a run', () => {
  const results = findResults([buildEntry('guess', THURSDAYS)], { dates: TUESDAY_TO_FRIDAY });
  expect(formatResultCount(results, 'runs')).toBe('0 runs · 1 maybe');
});

test('a kennel that cancelled its usual run is not suggested for that day', () => {
  const entry = buildEntry('k', THURSDAYS, [{ at: '2027-01-14T17:00Z', cancelledAt: NOW }]);
  expect(findIds([entry], { dates: TUESDAY_TO_FRIDAY })).toEqual([]);
});

test('the weekday filter matches posted runs and usual days', () => {
  const runs = [{ at: '2027-01-14T17:00Z' }, { at: '2027-01-15T17:00Z' }];
  const entries = [buildEntry('other'), buildEntry('guess', THURSDAYS), buildEntry('k', {}, runs)];
  expect(findIds(entries, { weekdays: [4] })).toEqual(['run-k0', 'kennel-guess']);
});

test('the distance filter keeps the kennels in range, nearest first', () => {
  const entries = [60, 40, 10].map((km) =>
    buildEntry(`${km}km`, getDestination(DEFAULT_POSITION, 0, km * 1_000)),
  );
  expect(findIds(entries, { maxDistanceM: 50_000 }, { mode: 'kennels', origin: DEFAULT_POSITION })).toEqual([
    'kennel-10km',
    'kennel-40km',
  ]);
});

test('the followed filter keeps followed kennels', () => {
  const query = { mode: 'kennels', followedIds: new Set(['b']) };
  expect(findIds([buildEntry('a'), buildEntry('b')], { isFollowedOnly: true }, query)).toEqual(['kennel-b']);
});

test('the active filter keeps a kennel that ran last month', () => {
  const entries = [
    buildEntry('a', {}, [{ at: '2026-06-01T17:00Z' }]),
    buildEntry('b', {}, [{ at: '2026-12-10T17:00Z' }]),
  ];
  expect(findIds(entries, { isActiveOnly: true }, { mode: 'kennels' })).toEqual(['kennel-b']);
});

test('a kennel is live while its run is on', () => {
  const [result] = findResults([buildEntry('k', {}, [{ at: '2027-01-08T11:00Z' }])], {}, { mode: 'kennels' });
  expect(result.status).toBe('live');
});

test("a run whose start is not announced is counted at its kennel's point", () => {
  const entry = buildEntry('k', { lat: 1, lng: 2 }, [{ at: '2027-01-14T17:00Z', start: null }]);
  expect(findResults([entry], {})).toMatchObject([{ lat: 1, lng: 2, run: { area: null } }]);
});

test('the view of a place without kennels takes in the three nearest', () => {
  const positions = [900, 100, 300, 200].map((km) => getDestination(DEFAULT_POSITION, 90, km * 1_000));
  const bounds = getPlaceViewBounds(DEFAULT_POSITION, positions);
  expect(positions.map((position) => containsPosition(bounds, position))).toEqual([false, true, true, true]);
});
