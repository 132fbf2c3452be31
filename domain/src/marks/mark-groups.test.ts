import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildRun } from '../../../dev/seed/builders';
import { buildMark } from '../../../dev/seed/trail-builders';
import { addBuiltInSymbols } from '../symbols/legend';
import { createPosition } from '../testing/positions';
import { clusterItems } from './cluster';
import { isLiveFix, isMarkingOpen, isRepeatedMark } from './dropping';
import { groupMarks } from './mark-groups';

const FALSE_TRAIL = { typeId: 'default-falseTrail', meaning: 'falseTrail' };
const CALL = { typeId: 'on-on-call', meaning: 'onTrail' };

const createMark = (eastM, overrides) => buildMark({ ...createPosition(eastM), at: 1_000, ...overrides });
const listGroups = (...marks) => groupMarks(marks, addBuiltInSymbols([]));

describe('groupMarks', () => {
  test('several people marking one check show as one', () => {
    expect(listGroups(createMark(0), createMark(12), createMark(-20))).toHaveLength(1);
  });

  test('two checks 40 m apart stay apart', () => {
    expect(listGroups(createMark(0), createMark(40))).toHaveLength(2);
  });

  test('different symbols at one position stay apart', () => {
    expect(listGroups(createMark(0), createMark(0, FALSE_TRAIL))).toHaveLength(2);
  });

  test('the official mark anchors its group', () => {
    const official = createMark(10, { official: true, at: 2_000 });
    expect(listGroups(createMark(0), official)[0].anchor).toBe(official);
  });

  test('a check carries its latest call', () => {
    const latestCall = createMark(0, { ...CALL, at: 3_000 });
    expect(listGroups(latestCall, createMark(0, CALL), createMark(0))).toMatchObject([
      { symbol: { label: 'Check' }, call: latestCall },
    ]);
  });

  test('marks merge across the antimeridian', () => {
    expect(
      listGroups(buildMark({ lat: -16.8, lng: 179.99995 }), buildMark({ lat: -16.8, lng: -179.99995 })),
    ).toHaveLength(1);
  });
});

describe('clusterItems', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 80, size: 'max' });
  const listClusters = (items) => clusterItems(items, { radius: 40, getPoint: (point) => point });
  const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) <= 40;

  test('keeps every item', () => {
    fc.assert(fc.property(points, (items) => new Set(listClusters(items).flat()).size === items.length));
  });

  test('leaves no two anchors within the radius', () => {
    fc.assert(
      fc.property(points, (items) => {
        const anchors = listClusters(items).map(([anchor]) => anchor);
        return anchors.every((a) => anchors.every((b) => a === b || !isNear(a, b)));
      }),
    );
  });
});

describe('dropping', () => {
  test('the same mark 6 s and 20 m later is a repeat', () => {
    expect(isRepeatedMark(createMark(20, { at: 7_000 }), [createMark(0)])).toBe(true);
  });

  test.each([
    ['half a minute later', { at: 31_000 }],
    ['by someone else', { userId: 'other' }],
    ['of another symbol', FALSE_TRAIL],
  ])('a mark %s is no repeat', (_name, overrides) => {
    expect(isRepeatedMark(createMark(0, overrides), [createMark(0)])).toBe(false);
  });

  test.each([
    ['1 s old', { t: 99_000, accuracy: 5 }, true],
    ['accurate to 67 m', { t: 99_000, accuracy: 67 }, true],
    ['15 s old', { t: 85_000, accuracy: 5 }, false],
    ['accurate to 2,000 m', { t: 99_000, accuracy: 2_000 }, false],
  ])('whether a fix that is %s is live', (_name, fix, expected) => {
    expect(isLiveFix(fix, 100_000)).toBe(expected);
  });
});

test('a former hare who is still concealed cannot mark', () => {
  const run = buildRun({ kennelId: 'kennel', hareIds: ['hare'], concealedHareIds: ['hare', 'formerHare'] });
  expect(isMarkingOpen(run, 'formerHare', run.startAt)).toBe(false);
});
