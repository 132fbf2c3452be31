import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildKennel, buildRun } from '../../../dev/seed/builders';
import { DAY_MS, HOUR_MS } from '../constants';
import { buildDirectoryEntry, getLastRunTime, isActive, listPostedRuns } from './entry';
import { decodeEntries, encodeEntries } from './entry-codec';
import { findShardIndex, MAX_SHARD_BYTES, packShards } from './shards';

const NOW = Date.parse('2027-01-08T10:00Z');

function buildEntry(runOverrides = [], kennelOverrides = {}) {
  const kennel = buildKennel(kennelOverrides);
  const runs = runOverrides.map((overrides) =>
    buildRun({ kennelId: kennel.id, startAt: NOW + DAY_MS, ...overrides }),
  );
  return buildDirectoryEntry(kennel, runs, NOW);
}

const repeatEntry = (entry, count) =>
  Array.from({ length: count }, (_, index) => ({ ...entry, id: `k${index}` }));

test('a kennel with no past runs and one next week is active', () => {
  expect(isActive(buildEntry([{ startAt: NOW + 7 * DAY_MS }]), NOW)).toBe(true);
});

test('a kennel whose only run is cancelled is not active', () => {
  expect(isActive(buildEntry([{ cancelledAt: NOW }]), NOW)).toBe(false);
});

test('a posted run becomes the last run as time passes, without a rebuild', () => {
  const entry = buildEntry([{}]);
  const later = NOW + 2 * DAY_MS;
  expect([listPostedRuns(entry, later), getLastRunTime(entry, later)]).toEqual([[], NOW + DAY_MS]);
});

test('a kennel stops being active 90 days after its last run, without a rebuild', () => {
  const entry = buildEntry([{}]);
  expect([90, 92].map((days) => isActive(entry, NOW + days * DAY_MS))).toEqual([true, false]);
});

test('a run that began an hour ago is upcoming and not past', () => {
  const entry = buildEntry([{ startAt: NOW - HOUR_MS }]);
  expect([listPostedRuns(entry, NOW).length, getLastRunTime(entry, NOW)]).toEqual([1, null]);
});

test('a run without a number has none in its title', () => {
  expect(buildEntry([{ title: 'Mud', number: null }]).runs[0].title).toBe('Mud');
});

test("the public index holds neither a run's exact start nor its name", () => {
  const text = encodeEntries([
    buildEntry([{ start: { lat: 13.7314, lng: 100.5414 }, startName: 'Lumphini' }]),
  ]);
  expect(text).not.toMatch(/13\.73|100\.54|Lumphini/);
});

test('entries survive encoding', () => {
  const text = fc.string({ unit: 'grapheme' });
  const run = fc.record({
    title: text,
    tz: fc.constantFrom('Europe/Stockholm', 'Pacific/Auckland'),
    start: fc.option(
      fc.record({ lat: fc.integer({ min: -90, max: 90 }), lng: fc.integer({ min: -180, max: 180 }) }),
    ),
    cancelledAt: fc.option(fc.nat()),
  });
  fc.assert(
    fc.property(fc.array(run), text, (runs, name) => {
      const entries = [buildEntry(runs, { name })];
      expect(decodeEntries(encodeEntries(entries))).toEqual(entries);
    }),
  );
});

test('3,000 kennels make 3 shards', () => {
  expect(packShards(repeatEntry(buildEntry([{}]), 3_000))).toHaveLength(3);
});

test('kennels with many runs are spread over shards that fit in a document', () => {
  const shards = packShards(repeatEntry(buildEntry(Array(60).fill({ title: '走'.repeat(40) })), 500));
  expect(Math.max(...shards.map(({ entries }) => Buffer.byteLength(entries)))).toBeLessThan(MAX_SHARD_BYTES);
});

test('each kennel is looked up in the shard that holds it', () => {
  const shards = packShards(repeatEntry(buildEntry(), 3_000));
  const foundIndexes = shards.map(({ entries }) => [
    ...new Set(decodeEntries(entries).map(({ id }) => findShardIndex(shards, id))),
  ]);
  expect(foundIndexes).toEqual([[0], [1], [2]]);
});
