import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { containsPosition, getBounds, getBoundsCenter } from './bounds';
import { getGridCell, listGridCells } from './grid-cell';
import { fitBounds, getVisibleBounds, projectPosition, unprojectPoint } from './mercator';
import { getBearingDeg, getDestination, getDistanceM, interpolatePosition, wrapLongitude } from './sphere';

const createRange = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const positions = fc.record({ lat: createRange(-80, 80), lng: createRange(-180, 180) });
const bearings = createRange(0, 359);

const WEST_OF_DATE_LINE = { lat: -16.8, lng: 179.999 };
const EAST_OF_DATE_LINE = { lat: -16.8, lng: -179.999 };

describe('sphere', () => {
  test('one degree of latitude is 111.195 km', () => {
    expect(getDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
  });

  test('a distance across the date line takes the short way', () => {
    expect(getDistanceM(WEST_OF_DATE_LINE, EAST_OF_DATE_LINE)).toBeCloseTo(213, 0);
  });

  test('interpolation across the date line stays at 180°', () => {
    expect(Math.abs(interpolatePosition(WEST_OF_DATE_LINE, EAST_OF_DATE_LINE, 0.5).lng)).toBeCloseTo(180);
  });

  test('a destination lies at the given distance and bearing', () => {
    fc.assert(
      fc.property(positions, bearings, createRange(1, 100_000), (origin, bearingDeg, distanceM) => {
        const destination = getDestination(origin, bearingDeg, distanceM);
        expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM, 2);
        expect(wrapLongitude(getBearingDeg(origin, destination) - bearingDeg)).toBeCloseTo(0, 2);
      }),
    );
  });
});

describe('bounds', () => {
  test('bounds contain every position', () => {
    fc.assert(
      fc.property(fc.array(positions, { minLength: 1 }), (list) =>
        list.every((position) => containsPosition(getBounds(list), position)),
      ),
    );
  });

  test('bounds across the date line are centred on 180°', () => {
    expect(Math.abs(getBoundsCenter(getBounds([WEST_OF_DATE_LINE, EAST_OF_DATE_LINE])).lng)).toBeCloseTo(180);
  });
});

describe('mercator', () => {
  test('unprojecting inverts projecting', () => {
    fc.assert(
      fc.property(
        positions,
        createRange(0, 20),
        (position, zoom) =>
          getDistanceM(position, unprojectPoint(projectPosition(position, zoom), zoom)) < 0.01,
      ),
    );
  });

  test('a fitted camera shows every position', () => {
    fc.assert(
      fc.property(fc.array(positions, { minLength: 1 }), (list) => {
        const { center, zoom } = fitBounds(getBounds(list), { width: 300, height: 500 }, 17);
        const visibleBounds = getVisibleBounds(center, zoom, { width: 302, height: 502 });
        return list.every((position) => containsPosition(visibleBounds, position));
      }),
    );
  });
});

test('the grid cells around a position cover its whole radius', () => {
  fc.assert(
    fc.property(positions, bearings, createRange(0, 99_999), (center, bearingDeg, distanceM) => {
      expect(listGridCells(center, 100_000)).toContain(
        getGridCell(getDestination(center, bearingDeg, distanceM)),
      );
    }),
  );
});
