import { describe, expect, test } from 'vitest';
import { buildMark, buildSymbol } from '../../../dev/seed/trail-builders';
import { createPosition, LOOP } from '../testing/positions';
import { measurePath } from '../trail/measured-path';
import { findLastMark, findNextStop, findUncalledCheck, getCallBearingDeg } from './guidance';
import { groupMarks } from './mark-groups';
import { findNewHazard, recordVisits } from './visits';

const SYMBOLS = ['check', 'falseTrail', 'drinkStop', 'caution', 'arrow'].map((name) => buildSymbol(name));

function createMark(id, typeId, position, overrides) {
  return buildMark({ id, typeId, meaning: buildSymbol(typeId).meaning, ...position, at: 1, ...overrides });
}
const listGroups = (...marks) => groupMarks(marks, SYMBOLS);

describe('findLastMark', () => {
  const check = createMark('check', 'check', createPosition(100));
  const arrow = createMark('arrow', 'arrow', createPosition(900), { at: 5 });
  const falseTrail = createMark('false', 'falseTrail', createPosition(300), { at: 9 });
  const findLastId = (marks, visitTimes = {}) => findLastMark(listGroups(...marks), visitTimes)?.anchor.id;

  test('prefers the mark that the user passed last', () => {
    expect(findLastId([check, arrow], { check: 2 })).toBe('check');
  });

  test('otherwise takes the latest mark of the pack', () => {
    expect(findLastId([check, arrow])).toBe('arrow');
  });

  test('is never a false trail', () => {
    expect(findLastId([check, falseTrail], { check: 2, false: 3 })).toBe('check');
  });

  test('is not a mark beside a false trail', () => {
    expect(findLastId([falseTrail, { ...arrow, ...createPosition(310) }])).toBeUndefined();
  });

  test('is not the far end of a trail that was laid in advance', () => {
    expect(findLastId([check, arrow].map((mark) => ({ ...mark, official: true })))).toBe('check');
  });
});

describe('findNextStop', () => {
  const paths = [measurePath([LOOP])];
  const groups = listGroups(
    createMark('first', 'drinkStop', createPosition(1_000, 500)),
    createMark('second', 'drinkStop', createPosition(0, 300)),
  );

  test('at the start of a loop, measures along the trail to its first stop', () => {
    expect(findNextStop(groups, paths, createPosition(0, 10), {}).distanceM).toBeCloseTo(1_500, -1);
  });

  test('skips a stop that lies behind', () => {
    expect(findNextStop(groups, paths, createPosition(1_000, 700), {}).group.anchor.id).toBe('second');
  });

  test('without a line, measures straight to the nearest stop', () => {
    expect(findNextStop(groups, [], createPosition(0), {}).distanceM).toBeCloseTo(300, 0);
  });

  test('finds none once every stop has been visited', () => {
    expect(findNextStop(groups, [], createPosition(0), { first: 1, second: 2 })).toBeNull();
  });
});

describe('calling on on', () => {
  const groups = listGroups(createMark('check', 'check', createPosition(0)));

  test('is offered after passing a check', () => {
    expect(findUncalledCheck(groups, createPosition(150), { check: 1 })).toBe(groups[0]);
  });

  test('is not offered on the way to a check', () => {
    expect(findUncalledCheck(groups, createPosition(150), {})).toBeNull();
  });

  test('points from the check to the caller', () => {
    expect(getCallBearingDeg(createPosition(0), createPosition(100, 100))).toBe(45);
  });

  test('has no direction while the caller stands on the check', () => {
    expect(getCallBearingDeg(createPosition(0), createPosition(8))).toBeNull();
  });
});

describe('hazards', () => {
  const hazard = createMark('hazard', 'caution', createPosition(100));

  /** Runs out past the hazard and back, and returns the east offsets at which a warning is due. */
  function listWarningOffsetsM(marks, accuracy = 5) {
    let visitTimes = {};
    return [0, 40, 60, 80, 100, 200, 100, 0].filter((eastM, index) => {
      const previousVisits = visitTimes;
      visitTimes = recordVisits(visitTimes, marks, { ...createPosition(eastM), t: index * 60_000, accuracy });
      return findNewHazard(marks, 'runner', previousVisits, visitTimes);
    });
  }

  test('a hazard warns once, on the approach', () => {
    expect(listWarningOffsetsM([hazard])).toEqual([60]);
  });

  test('a hazard that two people marked warns once', () => {
    expect(listWarningOffsetsM([hazard, createMark('again', 'caution', createPosition(120))])).toEqual([60]);
  });

  test("the user's own hazard does not warn", () => {
    expect(listWarningOffsetsM([{ ...hazard, userId: 'runner' }])).toEqual([]);
  });

  test('a coarse fix does not warn', () => {
    expect(listWarningOffsetsM([hazard], 2_000)).toEqual([]);
  });
});
