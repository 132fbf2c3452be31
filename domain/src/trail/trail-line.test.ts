import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPath, createPosition, LOOP } from '../testing/positions';
import { createLineDraft, getDraftSegments, reduceLineDraft } from './line-draft';
import { findNearestOffsetM, measurePath } from './measured-path';
import { simplifySegments } from './simplify-segments';
import { decodeSegments, encodeSegments } from './segment-codec';
import { countPoints, ENCODED_PATH_MAX_LENGTH, getSegmentsLengthM, MAX_POINTS_PER_LINE } from './trail-line';

describe('encoding', () => {
  test('segments survive a round trip', () => {
    const createCoordinate = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    const segments = fc.array(
      fc.array(fc.record({ lat: createCoordinate(90), lng: createCoordinate(180) }), { minLength: 1 }),
    );
    fc.assert(
      fc.property(segments, (value) => void expect(decodeSegments(encodeSegments(value))).toEqual(value)),
    );
  });

  test('the longest possible line fits the stored limit', () => {
    const segments = Array(MAX_POINTS_PER_LINE).fill([{ lat: -90, lng: -180 }]);
    expect(encodeSegments(segments).length).toBeLessThanOrEqual(ENCODED_PATH_MAX_LENGTH);
  });

  test('malformed text decodes to no segments', () => {
    expect(decodeSegments('<svg>|;;')).toEqual([]);
  });
});

describe('simplifySegments', () => {
  test('stays within 5 m of every original point', () => {
    const stepM = fc.integer({ min: -15, max: 15 });
    fc.assert(
      fc.property(fc.array(stepM, { minLength: 2, maxLength: 150, size: 'max' }), (northOffsetsM) => {
        const positions = northOffsetsM.map((northM, index) => createPosition(index * 3, northM));
        const path = measurePath(simplifySegments([positions]));
        return positions.every((position) => findNearestOffsetM(path, position, { radiusM: 5 }) !== null);
      }),
    );
  });

  test('reduces a 50,000-point zigzag to the limit', () => {
    const positions = Array.from({ length: 50_000 }, (_, index) => createPosition(index, (index % 2) * 6));
    expect(countPoints(simplifySegments([positions]))).toBeLessThanOrEqual(MAX_POINTS_PER_LINE);
  });

  test('refuses a track that no tolerance fits', () => {
    const positions = Array.from({ length: 3_000 }, (_, index) =>
      createPosition(index * 100, (index % 2) * 300),
    );
    expect(() => simplifySegments([positions])).toThrow('too long');
  });

  test('joins a pause and keeps a real gap', () => {
    const segments = [
      createPath([0, 0], [100, 0]),
      createPath([105, 0], [200, 0]),
      createPath([500, 0], [600, 0]),
    ];
    expect(simplifySegments(segments)).toHaveLength(2);
  });

  test('drops points at 0,0', () => {
    const segments = simplifySegments([[createPosition(0), { lat: 0, lng: 0 }, createPosition(100)]]);
    expect(getSegmentsLengthM(segments)).toBeCloseTo(100, 0);
  });

  test('keeps its length across the antimeridian', () => {
    const positions = [179.999, 179.9999, -179.9999, -179.999].map((lng) => ({ lat: -16.8, lng }));
    expect(getSegmentsLengthM(simplifySegments([positions]))).toBeCloseTo(213, 0);
  });
});

describe('drafts', () => {
  const [first, second, third] = LOOP;
  const applyActions = (segments, ...actions) =>
    getDraftSegments(actions.reduce(reduceLineDraft, createLineDraft(segments)));

  test('a press on the map extends the line', () => {
    expect(applyActions([[first]], { type: 'pressMap', position: second })).toEqual([[first, second]]);
  });

  test('a press on the map moves the selected point', () => {
    const actions = [
      { type: 'pressPoint', index: 0 },
      { type: 'pressMap', position: third },
    ];
    expect(applyActions([[first, second]], ...actions)).toEqual([[third, second]]);
  });

  test('a point is inserted between two others', () => {
    expect(applyActions([[first, third]], { type: 'insertPoint', index: 1, position: second })).toEqual([
      [first, second, third],
    ]);
  });

  test("deleting a segment's first point keeps the gap", () => {
    const actions = [{ type: 'pressPoint', index: 2 }, { type: 'deleteSelected' }];
    expect(
      applyActions(
        [
          [first, second],
          [third, second, first],
        ],
        ...actions,
      ),
    ).toEqual([
      [first, second],
      [second, first],
    ]);
  });

  test('undoing every action restores the line', () => {
    const action = fc.record({
      type: fc.constantFrom('pressMap', 'pressPoint', 'insertPoint', 'deleteSelected'),
      index: fc.nat(4),
      position: fc.constantFrom(...LOOP),
    });
    fc.assert(
      fc.property(fc.array(action), (actions) => {
        expect(applyActions([LOOP], ...actions, ...actions.map(() => ({ type: 'undo' })))).toEqual([LOOP]);
      }),
    );
  });
});
