import { buildDirectoryEntry } from '@packhorn/domain/directory/entry';
import { getExpansionBounds } from '@packhorn/domain/explore/clusters';
import { NO_FILTERS } from '@packhorn/domain/explore/filters';
import { formatResultCount } from '@packhorn/domain/explore/result-rows';
import { listResults } from '@packhorn/domain/explore/results';
import { getVisibleBounds } from '@packhorn/domain/geo/mercator';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFictionalKennel, buildFictionalRuns } from '../../../../dev/seed/fictional-kennels';
import { buildExploreScene, MAX_CLUSTER_ZOOM } from './explore-scene';

const NOW = Date.parse('2027-01-08T12:00Z');

function buildScene(
  positions,
  { center = positions[0], zoom = 5, mode = 'kennels', filters = NO_FILTERS } = {},
) {
  const entries = positions.map((position, index) => {
    const kennel = buildFictionalKennel(
      index,
      { ...position, name: 'City', region: '', country: 'FJ' },
      'UTC',
    );
    return buildDirectoryEntry(kennel, buildFictionalRuns(index, kennel, index % 2 ? [] : [0, 1], NOW), NOW);
  });
  const results = listResults(entries, {
    mode,
    filters,
    origin: center,
    followedIds: new Set(['fictional-0']),
    now: NOW,
  });
  return buildExploreScene(results, mode, {
    center,
    zoom,
    bounds: getVisibleBounds(center, zoom, { width: 390, height: 420 }),
  });
}

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + Number(number), 0);

test('the count, the list and the pins agree under any filter', () => {
  const position = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const view = fc.record({
    center: position,
    zoom: fc.double({ min: 0, max: 3, noNaN: true }),
    mode: fc.constantFrom('kennels', 'runs'),
    filters: fc.record({
      dates: fc.constantFrom(null, { kind: 'today' }, { kind: 'weekend' }),
      weekdays: fc.subarray([0, 2, 5, 6]),
      maxDistanceM: fc.constantFrom(null, 9_000_000),
      isActiveOnly: fc.boolean(),
      isFollowedOnly: fc.boolean(),
    }),
  });
  fc.assert(
    fc.property(fc.array(position, { minLength: 20 }), view, (positions, options) => {
      const { visibleResults, pins } = buildScene(positions, options);
      expect(new Set(pins.flatMap(({ cluster }) => cluster.members))).toEqual(new Set(visibleResults));
      expect(sumNumbers(pins.map(({ appearance }) => appearance.count + appearance.extraUsualCount))).toBe(
        visibleResults.length,
      );
      expect(sumNumbers(formatResultCount(visibleResults, options.mode).match(/\d+/g))).toBe(
        visibleResults.length,
      );
    }),
  );
});

test('a view across the date line shows both sides', () => {
  const { pins } = buildScene(
    [178, -176, 0].map((lng) => ({ lat: -17, lng })),
    { center: { lat: -17, lng: 180 } },
  );
  expect(pins.map(({ position }) => Math.round(position.lng)).sort()).toEqual([-176, 178]);
});

test('kennels on one point make one pin that lists them instead of zooming', () => {
  const [pin] = buildScene(Array(9).fill({ lat: 13.754, lng: 100.5 })).pins;
  expect([pin.appearance.count, getExpansionBounds(pin.cluster, MAX_CLUSTER_ZOOM)]).toEqual([9, null]);
});

test('a cluster of separate kennels zooms to their bounds', () => {
  const [pin] = buildScene([10, 10.2].map((lng) => ({ lat: 50, lng }))).pins;
  expect(getExpansionBounds(pin.cluster, MAX_CLUSTER_ZOOM)).toEqual({
    south: 50,
    north: 50,
    west: 10,
    east: 10.2,
  });
});

test('a cluster shows that one of its kennels has a run posted and is followed', () => {
  const [pin] = buildScene(Array(2).fill({ lat: 50, lng: 10 })).pins;
  expect(pin.appearance).toMatchObject({ count: 2, status: 'posted', isFollowed: true });
});

test('a pin counts kennels that only usually run apart from posted runs', () => {
  const filters = { ...NO_FILTERS, dates: { kind: 'range', from: '2027-01-09', to: '2027-01-15' } };
  const [pin] = buildScene(Array(2).fill({ lat: 50, lng: 10 }), { mode: 'runs', filters }).pins;
  expect(pin.appearance).toMatchObject({ count: 1, extraUsualCount: 1 });
});
