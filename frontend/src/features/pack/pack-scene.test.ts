import { getVisibleBounds } from '@packhorn/domain/geo/mercator';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createViewportProjection } from '@/components/map/viewport-projection';
import { DEFAULT_POSITION as START } from '../../../../dev/seed/builders';
import { buildRunner, getPositionFromStart } from '../../../../tests/support/pack-builders';
import { getDotRectangle, getLabelRectangle, hasOverlap } from './label-layout';
import { buildPackScene, FADED_OPACITY, MAX_TAIL_COUNT } from './pack-scene';
import { DOT_SIZES_PX } from './runner-appearance';

const NOW = Date.now();

function createViewport(center = START, headingDeg = 0) {
  return { center, zoom: 15, headingDeg, bounds: getVisibleBounds(center, 15, { width: 390, height: 600 }) };
}

function buildScene(runners, options = {}) {
  return buildPackScene({ runners, start: START, now: NOW, viewport: createViewport(), ...options });
}

const findPin = (scene, id) => scene.pins.find((pin) => pin.id === id);

function buildCrowd(count, radiusM) {
  return Array.from({ length: count }, (_, index) =>
    buildRunner(`runner${index}`, getPositionFromStart(index * 137, (radiusM * index) / count)),
  );
}

describe('a runner with no update', () => {
  test('for 120 s is not faded', () => {
    expect(buildScene([buildRunner('a', START, { t: NOW - 120_000 })]).pins[0].opacity).toBe(1);
  });

  test('for 121 s fades and shows the age', () => {
    expect(buildScene([buildRunner('a', START, { t: NOW - 121_000 })]).pins[0]).toMatchObject({
      opacity: FADED_OPACITY,
      accessibilityLabel: 'a, last seen 2 min ago',
      appearance: { label: { note: '2 min' } },
    });
  });

  test('since finishing is labelled "in" instead of with an age', () => {
    const runner = buildRunner('a', START, { t: NOW - 600_000, activity: 'finished' });
    expect(buildScene([runner]).pins[0].appearance.label.note).toBe('in');
  });
});

test('the user, a hare and the front runner each have their own shape', () => {
  const runners = [
    buildRunner('me', START),
    buildRunner('hare', START, { isHare: true }),
    buildRunner('leader', getPositionFromStart(0, 300)),
    buildRunner('other', START),
  ];
  const kinds = buildScene(runners, { ownUserId: 'me' }).pins.map((pin) => pin.appearance.kind);
  expect(kinds).toEqual(['own', 'hare', 'frontRunner', 'runner']);
});

test("a runner's colour does not depend on who else is in the pack", () => {
  const crowd = buildCrowd(10, 300);
  const getColor = (runners) => findPin(buildScene(runners), 'runner7').appearance.color;
  expect(getColor(crowd.slice(5))).toBe(getColor(crowd));
});

describe('the live fix', () => {
  const options = { ownUserId: 'me', ownFix: { ...getPositionFromStart(0, 40_000), t: NOW, accuracy: 5 } };

  test('draws the user outside the pack', () => {
    expect(buildScene([], options).pins).toMatchObject([{ id: 'me', position: options.ownFix }]);
  });

  test("replaces the user's last track point", () => {
    expect(buildScene([buildRunner('me', START)], options).pins).toMatchObject([
      { position: options.ownFix },
    ]);
  });

  test('never makes the user the front runner', () => {
    const scene = buildScene(
      [buildRunner('me', START), buildRunner('a', getPositionFromStart(0, 50))],
      options,
    );
    expect(scene.pins.filter((pin) => pin.appearance.isFrontRunner)).toMatchObject([{ id: 'a' }]);
  });
});

test('no name covers a dot or another name', () => {
  const runnerArbitrary = fc.record({
    bearingDeg: fc.nat(359),
    distanceM: fc.nat(450),
    hashName: fc.string({ minLength: 1, maxLength: 40 }),
  });
  const property = fc.property(
    fc.array(runnerArbitrary, { maxLength: 60, size: 'max' }),
    fc.nat(359),
    (specs, headingDeg) => {
      const viewport = createViewport(START, headingDeg);
      const { toPixel } = createViewportProjection(viewport);
      const runners = specs.map(({ bearingDeg, distanceM, hashName }, index) =>
        buildRunner(`runner${index}`, getPositionFromStart(bearingDeg, distanceM), { hashName }),
      );
      const dots = buildScene(runners, { viewport }).pins.map(
        ({ position, appearance: { kind, label } }) => ({
          center: toPixel(position),
          dotSize: DOT_SIZES_PX[kind],
          labelWidth: label?.width,
          side: label?.side,
        }),
      );
      const labels = dots.filter((dot) => dot.side).map((dot) => getLabelRectangle(dot, dot.side));
      const rectangles = [...labels, ...dots.map(getDotRectangle)];
      return labels.every((label) =>
        rectangles.every((other) => other === label || !hasOverlap(label, other)),
      );
    },
  );
  fc.assert(property);
});

test('two runners side by side are both named', () => {
  const scene = buildScene([
    buildRunner('Mud Magnet', START),
    buildRunner('Slow Loris', getPositionFromStart(90, 20)),
  ]);
  expect(scene.pins.map((pin) => pin.appearance.label.name)).toEqual(['Mud Magnet', 'Slow Loris']);
});

test('the selected runner is named in the middle of a crowd', () => {
  const scene = buildScene(buildCrowd(200, 300), { selectedRunnerId: 'runner0' });
  expect(findPin(scene, 'runner0').appearance.label).not.toBeNull();
});

test("a name avoids another layer's pin", () => {
  const obstacles = [{ position: START, size: { width: 100, height: 50 }, anchor: { x: 0.5, y: 1 } }];
  expect(buildScene([buildRunner('a', START)], { obstacles }).pins[0].appearance.label.side).toBe('bottom');
});

test('a runner across the antimeridian from the centre is named', () => {
  const viewport = createViewport({ lat: -16.8, lng: 179.999 });
  const scene = buildScene([buildRunner('a', { lat: -16.8, lng: -179.999 })], { viewport });
  expect(scene.pins[0].appearance.label).not.toBeNull();
});

test('a pack of 200 has 200 dots and a bounded number of tails', () => {
  const { pins, lines } = buildScene(buildCrowd(200, 400));
  expect([pins.length, lines.length]).toEqual([200, MAX_TAIL_COUNT]);
});

test('with east up, a position to the east is above the centre', () => {
  const { x, y } = createViewportProjection(createViewport(START, 90)).toPixel(getPositionFromStart(90, 100));
  expect(x).toBeCloseTo(195, 1);
  expect(y).toBeLessThan(300);
});
