import { getVisibleBounds } from '@packhorn/domain/geo/mercator';
import { groupMarks } from '@packhorn/domain/marks/mark-groups';
import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import { createPosition, ORIGIN } from '@packhorn/domain/testing/positions';
import { expect, test } from 'vitest';
import { buildMark, buildSymbol } from '../../../../dev/seed/trail-builders';
import { buildMarksScene } from './marks-scene';

const check = buildMark(ORIGIN);
const hazard = buildMark({ ...createPosition(100), typeId: 'caution', meaning: 'hazard' });

function listPinLabels(marks, zoom) {
  const viewport = {
    center: ORIGIN,
    zoom,
    bounds: getVisibleBounds(ORIGIN, zoom, { width: 390, height: 700 }),
  };
  const { pins } = buildMarksScene(groupMarks(marks, addBuiltInSymbols([buildSymbol('caution')])), viewport);
  return pins.map((pin) => pin.accessibilityLabel);
}

test('zoomed in, each mark has its own pin', () => {
  expect(listPinLabels([check, hazard], 17)).toEqual(['Caution', 'Check']);
});

test('zoomed out, a hazard stands for the marks that it covers', () => {
  expect(listPinLabels([check, hazard], 13)).toEqual(['Caution, and 1 more']);
});

test('the mark that the user stands at is shown instead of a more important one', () => {
  const arrow = buildMark({ ...ORIGIN, typeId: 'arrow', meaning: 'onTrail' });
  const groups = groupMarks([check, arrow], addBuiltInSymbols([buildSymbol('arrow')]));
  expect(buildMarksScene(groups, null, groups[1]).pins).toMatchObject([{ id: arrow.id }]);
});

test('a mark far outside the viewport has no pin', () => {
  expect(listPinLabels([buildMark(createPosition(2_000))], 17)).toEqual([]);
});

test('a called check says which way the trail went', () => {
  const call = buildMark({ ...ORIGIN, typeId: 'on-on-call', meaning: 'onTrail', bearingDeg: 50 });
  expect(listPinLabels([check, call], 17)).toEqual(['Check, on on to the north-east']);
});
