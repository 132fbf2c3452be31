import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_POSITION as START } from '../../../dev/seed/builders';
import { getPositionFromStart } from '../../../tests/support/pack-builders';
import { containsPosition } from '../geo/bounds';
import { listOverviewPositions, updateOverviewBounds } from './overview';

const LEADER = getPositionFromStart(0, 2_000);

test('the overview holds those still out, and not the start or those who are in', () => {
  const others = [
    { status: 'out', position: LEADER },
    { status: 'in', position: START },
  ];
  expect(listOverviewPositions({ others, ownPosition: null, start: START })).toEqual([LEADER]);
});

test('a lone runner is framed with the start', () => {
  expect(listOverviewPositions({ others: [], ownPosition: LEADER, start: START })).toEqual([START, LEADER]);
});

test('a user 30 km away is left out', () => {
  const ownPosition = getPositionFromStart(0, 30_000);
  expect(listOverviewPositions({ others: [], ownPosition, start: START })).toEqual([START]);
});

test('a small move keeps the bounds', () => {
  const bounds = updateOverviewBounds(null, [START, LEADER]);
  expect(updateOverviewBounds(bounds, [START, getPositionFromStart(0, 2_030)])).toBe(bounds);
});

test('the bounds grow when a runner leaves them', () => {
  const bounds = updateOverviewBounds(updateOverviewBounds(null, [START]), [START, LEADER]);
  expect(containsPosition(bounds, LEADER)).toBe(true);
});

test('the bounds shrink when the pack regroups', () => {
  const bounds = updateOverviewBounds(updateOverviewBounds(null, [START, LEADER]), [LEADER]);
  expect(containsPosition(bounds, START)).toBe(false);
});

test('fitted bounds are stable for any positions on Earth', () => {
  const createCoordinate = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const position = fc.record({ lat: createCoordinate(90), lng: createCoordinate(180) });
  const property = fc.property(fc.array(position), (positions) => {
    const bounds = updateOverviewBounds(null, positions);
    return updateOverviewBounds(bounds, positions) === bounds;
  });
  fc.assert(property);
});
