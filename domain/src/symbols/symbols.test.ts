import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addBuiltInSymbols, DEFAULT_SYMBOLS, listActiveSymbols, moveSymbolsToFront } from './legend';
import { getLibraryDesign } from './library';
import { LIBRARY_NAMES, LIBRARY_PATHS } from './library-paths';
import { buildStrokesPath, createStroke, fitStrokes } from './strokes';
import { symbolDesignSchema } from './symbol';

const listLabels = (symbols) => symbols.map((symbol) => symbol.label);
const parseGlyph = (glyph) => symbolDesignSchema.safeParse({ ...getLibraryDesign('check'), glyph });
const toStroke = (...pairs) => ({ points: pairs.map(([x, y]) => ({ x, y })) });

describe('legend', () => {
  test('a new kennel has a check, a false trail and a drink stop', () => {
    expect(listLabels(listActiveSymbols(addBuiltInSymbols([])))).toEqual([
      'Check',
      'False trail',
      'Drink stop',
    ]);
  });

  test('a stored document retires a default symbol', () => {
    const symbols = addBuiltInSymbols([{ ...DEFAULT_SYMBOLS[0], status: 'retired' }]);
    expect(listLabels(listActiveSymbols(symbols))).toEqual(['False trail', 'Drink stop']);
  });

  test('recent symbols come first and unknown ids are ignored', () => {
    const symbols = moveSymbolsToFront(DEFAULT_SYMBOLS, ['gone', 'default-drinkStop']);
    expect(listLabels(symbols)).toEqual(['Drink stop', 'Check', 'False trail']);
  });
});

describe('library', () => {
  test('holds at least 20 different drawings', () => {
    expect(new Set(Object.values(LIBRARY_PATHS)).size).toBeGreaterThanOrEqual(20);
  });

  test('every entry is a valid design', () => {
    expect(
      LIBRARY_NAMES.filter((name) => !symbolDesignSchema.safeParse(getLibraryDesign(name)).success),
    ).toEqual([]);
  });
});

describe('drawings', () => {
  const coordinate = fc.double({ min: -50, max: 150, noNaN: true });
  const touchPoints = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });

  test('any touch path becomes a stroke that the server accepts', () => {
    fc.assert(
      fc.property(
        touchPoints,
        (points) => parseGlyph({ kind: 'drawing', strokes: [createStroke(points)] }).success,
      ),
    );
  });

  test('path data holds only commands and numbers', () => {
    fc.assert(
      fc.property(touchPoints, (points) =>
        /^[MLQl\d. ]+$/.test(buildStrokesPath(fitStrokes([createStroke(points)]))),
      ),
    );
  });

  test('a trembling straight line becomes two points', () => {
    const points = Array.from({ length: 81 }, (_, index) => ({ x: 10 + index, y: 50 + (index % 2) * 0.5 }));
    expect(createStroke(points)).toEqual(toStroke([10, 50], [90, 50]));
  });

  test('a gentle bend is rounded', () => {
    expect(buildStrokesPath([toStroke([0, 0], [50, 10], [100, 0])])).toContain('Q');
  });

  test('a corner is kept', () => {
    expect(buildStrokesPath([toStroke([0, 0], [50, 0], [50, 50])])).not.toContain('Q');
  });

  test('a small drawing in a corner is enlarged and centred', () => {
    expect(fitStrokes([toStroke([0, 0], [40, 20])])).toEqual([toStroke([10, 30], [90, 70])]);
  });

  test.each([
    ['markup', { kind: 'drawing', strokes: '<svg/>' }],
    ['no strokes', { kind: 'drawing', strokes: [] }],
    ['a point outside the box', { kind: 'drawing', strokes: [toStroke([101, 0])] }],
    ['too many strokes', { kind: 'drawing', strokes: Array(17).fill(toStroke([1, 1])) }],
    ['too many points', { kind: 'drawing', strokes: [toStroke(...Array(49).fill([1, 1]))] }],
    ['too many letters', { kind: 'text', text: 'ABCDE' }],
    ['an unknown library name', { kind: 'library', name: 'constructor' }],
  ])('a glyph with %s is refused', (_name, glyph) => {
    expect(parseGlyph(glyph).success).toBe(false);
  });
});
