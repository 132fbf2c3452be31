import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMark, buildTrailLine } from '../../../dev/seed/trail-builders';
import { createPath, createPosition, LOOP } from '../testing/positions';
import { measurePath, slicePath } from './measured-path';
import { extendReachedRanges, INITIAL_RANGES, isMarkReached } from './progress';
import { decodeSegments } from './segment-codec';
import { getSegmentsLengthM } from './trail-line';
import {
  buildUncoveredLine,
  getReachedRanges,
  rewindUncoveredLine,
  uncoveredLineSchema,
} from './uncovered-line';

const RUN_START_AT = 1_000;
const loop = measurePath([LOOP]);

const toPoints = (positions, t = RUN_START_AT) =>
  positions.map((position) => ({ ...position, t, accuracy: 5 }));

/** A position every 20 m along `path`. */
function listPositionsAlong(path, fromM, toM) {
  return Array.from({ length: (toM - fromM) / 20 }, (_, index) =>
    slicePath(path, { startM: 0, endM: fromM + 20 * (index + 1) })
      .at(-1)
      .at(-1),
  );
}

/** Each pair is `[startM, endM]`. */
const createRanges = (...pairs) => pairs.map(([startM, endM]) => ({ startM, endM }));
const roundRanges = (ranges) => ranges.map(({ startM, endM }) => [Math.round(startM), Math.round(endM)]);
const advanceBy = (positions, ranges = INITIAL_RANGES, path = loop) =>
  roundRanges(extendReachedRanges(path, ranges, toPoints(positions), RUN_START_AT));

describe('extendReachedRanges', () => {
  test('standing at the start of a loop never uncovers its end', () => {
    const jitterM = fc.integer({ min: -60, max: 60 });
    const positions = fc
      .array(fc.tuple(jitterM, jitterM), { maxLength: 200, size: 'max' })
      .map((corners) => createPath(...corners));
    fc.assert(
      fc.property(positions, (standingPositions) =>
        advanceBy(standingPositions).every(([, endM]) => endM <= 61),
      ),
    );
  });

  test('uncovers as far as the runner has come', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 1_400))).toEqual([[0, 1_400]]);
  });

  test('running the whole loop uncovers its end', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 4_000))).toEqual([[0, 4_000]]);
  });

  test('a latecomer who walks in along the end of the loop uncovers nothing', () => {
    expect(advanceBy(listPositionsAlong(loop, 3_200, 4_000))).toEqual([[0, 0]]);
  });

  test('a runner at the back changes nothing', () => {
    expect(advanceBy(listPositionsAlong(loop, 0, 400), createRanges([0, 1_500]))).toEqual([[0, 1_500]]);
  });

  test.each([1_400, 2_400])('a shortcut to %i m uncovers only what the runner follows', (rejoinM) => {
    expect(advanceBy(listPositionsAlong(loop, rejoinM - 20, rejoinM + 400), createRanges([0, 600]))).toEqual([
      [0, 600],
      [rejoinM, rejoinM + 400],
    ]);
  });

  test('the pack uncovers the part that a short-cutter skipped', () => {
    const ranges = createRanges([0, 600], [1_400, 1_800]);
    expect(advanceBy(listPositionsAlong(loop, 600, 1_500), ranges)).toEqual([[0, 1_800]]);
  });

  test('crossing a later part while checking uncovers nothing', () => {
    const positions = createPath([940, 400], [970, 400], [1_000, 400], [1_030, 400], [1_060, 400]);
    expect(advanceBy(positions, createRanges([0, 600]))).toEqual([[0, 600]]);
  });

  test('following a later part backwards uncovers nothing', () => {
    const positions = listPositionsAlong(loop, 1_200, 1_800).reverse();
    expect(advanceBy(positions, createRanges([0, 600]))).toEqual([[0, 600]]);
  });

  test('following a later part before the start time uncovers nothing', () => {
    const points = toPoints(listPositionsAlong(loop, 600, 900), RUN_START_AT - 1);
    expect(extendReachedRanges(loop, INITIAL_RANGES, points, RUN_START_AT)).toEqual(INITIAL_RANGES);
  });

  test('continues across a gap in the line', () => {
    const path = measurePath([createPath([0, 0], [400, 0]), createPath([900, 0], [1_300, 0])]);
    expect(advanceBy(listPositionsAlong(path, 0, 600), INITIAL_RANGES, path)).toEqual([[0, 600]]);
  });
});

describe('isMarkReached', () => {
  const isReached = (mark, reachedM, position) =>
    isMarkReached(mark, [{ path: loop, reachedRanges: createRanges([0, reachedM]) }], {
      points: toPoints([position]),
      distanceM: reachedM,
    });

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

  test('a mark on a part that was skipped stays hidden', () => {
    const lines = [{ path: loop, reachedRanges: createRanges([0, 300], [900, 1_200]) }];
    const runner = { points: toPoints([createPosition(1_000, 200)]), distanceM: 1_000 };
    expect(isMarkReached(buildMark(createPosition(600)), lines, runner)).toBe(false);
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
  const earlier = buildUncoveredLine(line, undefined, createRanges([0, 300]), 10_000);
  const later = buildUncoveredLine(line, earlier, createRanges([0, 600], [900, 1_200]), 900_000);
  const editLine = (...corners) => buildTrailLine([createPath(...corners)], { updatedAt: 2 });

  test('hold only the reached ranges', () => {
    const lengthsM = decodeSegments(later.path).map((segment) => Math.round(getSegmentsLengthM([segment])));
    expect(lengthsM).toEqual([600, 300]);
  });

  test('rewind to what was reached at an earlier time', () => {
    expect(getLengthM(rewindUncoveredLine(line, later, 840_000))).toBeCloseTo(300, 0);
  });

  test('do not apply their offsets to an edited line', () => {
    expect(rewindUncoveredLine(editLine([0, 0], [-3_000, 0]), later, 900_000)).toBeNull();
  });

  test('start again when the hare moves the line elsewhere', () => {
    expect(roundRanges(getReachedRanges(editLine([0, 0], [-3_000, 0]), later))).toEqual([[0, 0]]);
  });

  test('keep their progress when the hare edits the line further on', () => {
    expect(roundRanges(getReachedRanges(editLine([0, 0], [1_000, 0], [1_000, 3_000]), later))).toEqual([
      [0, 600],
      [900, 1_200],
    ]);
  });

  test('are read from a document without `laterRanges`', () => {
    const stored = uncoveredLineSchema.parse({ ...earlier, history: [{ at: 1, reachedM: 300 }] });
    expect(getReachedRanges(line, stored)).toEqual(createRanges([0, 300]));
  });
});
