import { expect, test } from 'vitest';
import { DEFAULT_POSITION as ORIGIN } from '../../../dev/seed/builders';
import { getDestination, getDistanceM } from '../geo/sphere';
import { getCentroid, readRadar } from './radar';

function buildEntry(userId, bearingDeg, distanceM, status = 'out') {
  return { userId, status, position: getDestination(ORIGIN, bearingDeg, distanceM) };
}

test('the contacts are those within 2 km', () => {
  const { contacts } = readRadar(ORIGIN, [buildEntry('near', 0, 1_999), buildEntry('far', 0, 2_001)]);
  expect(contacts).toMatchObject([{ userId: 'near' }]);
});

test.each([
  [120, 500],
  [501, 1_000],
  [1_900, 2_000],
  [5_000, 2_000],
])('a hasher at %d m gives a scale of %d m', (distanceM, expectedScaleM) => {
  expect(readRadar(ORIGIN, [buildEntry('a', 0, distanceM)]).scaleM).toBe(expectedScaleM);
});

test("a split pack's nearest hasher is not at its centroid", () => {
  const { centroid, nearest } = readRadar(ORIGIN, [
    buildEntry('east', 90, 1_000),
    buildEntry('west', 270, 800),
  ]);
  expect(getDistanceM(centroid, getDestination(ORIGIN, 90, 100))).toBeLessThan(1);
  expect(nearest.userId).toBe('west');
});

test('the nearest hasher can be beyond the range', () => {
  expect(readRadar(ORIGIN, [buildEntry('far', 0, 3_000)]).nearest.userId).toBe('far');
});

test.each(['stale', 'lost', 'in'])(
  'a hasher who is %s does not count while another is on trail',
  (status) => {
    const onTrail = buildEntry('onTrail', 0, 900);
    const { centroid, nearest } = readRadar(ORIGIN, [buildEntry('other', 180, 50, status), onTrail]);
    expect({ centroid, nearest }).toEqual({ centroid: onTrail.position, nearest: onTrail });
  },
);

test('last known positions are used when none is fresh', () => {
  expect(readRadar(ORIGIN, [buildEntry('a', 0, 300, 'stale')]).nearest.userId).toBe('a');
});

test('an empty pack has no centroid and no nearest hasher', () => {
  expect(readRadar(ORIGIN, [])).toMatchObject({ centroid: null, nearest: null });
});

test('the centroid of a pack across the antimeridian stays near 180°', () => {
  const centroid = getCentroid([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ]);
  expect(Math.abs(centroid.lng)).toBeCloseTo(180);
});
