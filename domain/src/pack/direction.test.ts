import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeBearing, toRadians } from '../geo/sphere';
import { describeTurn, formatBearing, getTurnDeg } from './direction';
import { getMagneticHeadingDeg } from './magnetic-heading';

test.each([
  [0, 'N 0°'],
  [47, 'NE 47°'],
  [200, 'S 200°'],
  [337, 'NW 337°'],
  [359.7, 'N 0°'],
])('bearing %d is written %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});

test('a turn is the shorter rotation that reaches the bearing', () => {
  const property = fc.property(fc.integer({ min: -720, max: 720 }), fc.nat(359), (fromDeg, toDeg) => {
    const turnDeg = getTurnDeg(fromDeg, toDeg);
    return Math.abs(turnDeg) <= 180 && normalizeBearing(fromDeg + turnDeg) === toDeg;
  });
  fc.assert(property);
});

test.each([
  [-10, 'Straight ahead'],
  [45, 'Bear right'],
  [-90, 'Turn left'],
  [170, 'Turn around'],
])('a turn of %d° is "%s"', (turnDeg, expected) => {
  expect(describeTurn(turnDeg)).toBe(expected);
});

/** Expresses a world vector in the axes of a phone that is turned, then pitched, then rolled. */
function toPhoneAxes({ north, up }, { headingDeg, pitchDeg, rollDeg }) {
  const [heading, pitch, roll] = [headingDeg, pitchDeg, rollDeg].map(toRadians);
  const right = -north * Math.sin(heading);
  const forward = north * Math.cos(heading);
  const outward = up * Math.cos(pitch) - forward * Math.sin(pitch);
  return {
    x: right * Math.cos(roll) - outward * Math.sin(roll),
    y: forward * Math.cos(pitch) + up * Math.sin(pitch),
    z: right * Math.sin(roll) + outward * Math.cos(roll),
  };
}

test('a flat phone with north on its left faces east', () => {
  expect(getMagneticHeadingDeg({ x: -16, y: 0, z: -48 }, { x: 0, y: 0, z: 1 })).toBeCloseTo(90);
});

test('the magnetic heading does not depend on tilt', () => {
  const tilt = fc.integer({ min: -70, max: 70 });
  const property = fc.property(
    fc.record({ headingDeg: fc.nat(359), pitchDeg: tilt, rollDeg: tilt }),
    (attitude) => {
      const field = toPhoneAxes({ north: 16, up: -48 }, attitude);
      const up = toPhoneAxes({ north: 0, up: 1 }, attitude);
      expect(getTurnDeg(attitude.headingDeg, getMagneticHeadingDeg(field, up))).toBeCloseTo(0);
    },
  );
  fc.assert(property);
});

test('a zero field has no heading', () => {
  expect(getMagneticHeadingDeg({ x: 0, y: 0, z: 0 }, { x: 0, y: 0, z: 1 })).toBeNull();
});
