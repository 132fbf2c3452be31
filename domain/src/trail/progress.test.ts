import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMark, buildTrailLine } from '../../../dev/seed/trail-builders';
import { createPath, createPosition, LOOP } from '../testing/positions';
import { measurePath, slicePath } from './measured-path';
import { advanceReachedOffset, isMarkReached } from './progress';
import { decodeSegments } from './segment-codec';
import { getSegmentsLengthM } from './trail-line';
import { buildUncoveredLine, getReachedOffsetM, rewindUncoveredLine } from './uncovered-line';

const RUN_START_AT = 1_000;
const loop = measurePath([LOOP]);

const toPoints = (positions, t = RUN_START_AT) =>
  positions.map((position) => ({ ...position, t, accuracy: 5 }));

/** A position every 20 m along `path`. */
function listPositionsAlong(path, fromM, toM) {
  return Array.from({ length: (toM - fromM) / 20 }, (_, index) =>
    slicePath(path, fromM + 20 * (index + 1))
      .at(-1)
      .at(-1),
  );
}
const advanceBy = (positions, reachedM = 0, path = loop) =>
  advanceReachedOffset(path, reachedM, toPoints(positions), RUN_START_AT);

describe('advanceReachedOffset', () => {
  test('standing at the start of a loop never uncovers its end', () => {
    const jitterM = fc.integer({ min: -60, max: 60 });
    const positions = fc
      .array(fc.tuple(jitterM, jitterM), { maxLength: 200, size: 'max' })
      .map((corners) => createPath(...corners));
    fc.assert(fc.property(positions, (standingPositions) => advanceBy(standingPositions) <= 61));
  });

  test('uncovers as far as the runner has come', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 1_400))).toBeCloseTo(1_400, 0);
  });

  test('running the whole loop uncovers its end', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 4_000))).toBeCloseTo(loop.lengthM, 0);
  });

  test('a latecomer who walks in along the last stretch uncovers nothing', () => {
    expect(advanceBy(listPositionsAlong(loop, 3_200, 4_000))).toBeCloseTo(0, 0);
  });

  test('a runner at the back changes nothing', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 400), 1_500)).toBe(1_500);
  });

  test('following the line again after a shortcut catches up', () => {
    expect(advanceBy(listPositionsAlong(loop, 1_400, 1_600), 600)).toBeCloseTo(1_600, 0);
  });

  test('crossing a later stretch while checking uncovers nothing', () => {
    expect(advanceBy(createPath([940, 400], [970, 400], [1_000, 400], [1_030, 400], [1_060, 400]), 600)).toBe(
      600,
    );
  });

  test('following a later stretch before the start time uncovers nothing', () => {
    const points = toPoints(listPositionsAlong(loop, 600, 900), RUN_START_AT - 1);
    expect(advanceReachedOffset(loop, 0, points, RUN_START_AT)).toBe(0);
  });

  test('continues across a gap in the line', () => {
    const path = measurePath([createPath([0, 0], [400, 0]), createPath([900, 0], [1_300, 0])]);
    expect(advanceBy(listPositionsAlong(path, 0, 600), 0, path)).toBeCloseTo(600, 0);
  });
});

describe('isMarkReached', () => {
  const isReached = (mark, reachedM, position) =>
    isMarkReached(mark, [{ path: loop, reachedM }], { points: toPoints([position]), distanceM: reachedM });

  test.each([
    [400, false],
    [490, true],
  ])('a mark 500 m along the line, with %i m reached', (reachedM, expected) => {
    expect(isReached(buildMark(createPosition(500)), reachedM, createPosition(reachedM))).toBe(expected);
  });

  test('a finish mark at the start of a loop stays hidden', () => {
    expect(isReached(buildMark({ ...createPosition(5), meaning: 'finish' }), 30, createPosition(5))).toBe(
      false,
    );
  });

  test('a mark on the last stretch stays hidden from someone at the start', () => {
    expect(isReached(buildMark(createPosition(0, 30)), 10, createPosition(0, 20))).toBe(false);
  });

  test('a false trail off the line is reached by going there', () => {
    expect(isReached(buildMark(createPosition(500, 200)), 500, createPosition(500, 180))).toBe(true);
  });

  test('without a line, a finish mark stays hidden from someone who has not set off', () => {
    const runner = { points: toPoints([createPosition(0)]), distanceM: 40 };
    expect(isMarkReached(buildMark({ ...createPosition(5), meaning: 'finish' }), [], runner)).toBe(false);
  });
});

describe('uncovered lines', () => {
  const line = buildTrailLine([LOOP], { updatedAt: 1 });
  const getLengthM = ({ path }) => getSegmentsLengthM(decodeSegments(path));
  const earlier = buildUncoveredLine(line, undefined, 300, 10_000);
  const later = buildUncoveredLine(line, earlier, 1_200, 900_000);

  test('hold nothing beyond the reached offset', () => {
    expect(getLengthM(later)).toBeCloseTo(1_200, 0);
  });

  test('rewind to what was reached at an earlier time', () => {
    expect(getLengthM(rewindUncoveredLine(later, 840_000))).toBeCloseTo(300, 0);
  });

  test('start again when the hare moves the line elsewhere', () => {
    const movedPath = measurePath([createPath([0, 0], [-3_000, 0])]);
    expect(getReachedOffsetM({ ...line, updatedAt: 2 }, movedPath, later)).toBe(0);
  });

  test('keep their progress when the hare edits the line further on', () => {
    const editedPath = measurePath([createPath([0, 0], [1_000, 0], [1_000, 3_000])]);
    expect(getReachedOffsetM({ ...line, updatedAt: 2 }, editedPath, later)).toBeCloseTo(1_200, 0);
  });
});
