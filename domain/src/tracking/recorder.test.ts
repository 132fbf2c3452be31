import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addNoise,
  createRandom,
  generateFixes,
  generateTrailLegs,
} from '../../../dev/simulation/synthetic-run';
import { DAY_MS, HOUR_MS } from '../constants';
import { getBounds, getBoundsCenter } from '../geo/bounds';
import { getDestination, getDistanceM, getPathLengthM } from '../geo/sphere';
import { createRecorder, recorderSchema, recordFixes, recordRun } from './recorder';
import { buildTrackFromChunks } from './track';
import { TRACK_CHUNK_MAX_LENGTH } from './track-chunk';

const ORIGIN = { lat: 57.7, lng: 11.9, t: Date.UTC(2027, 0, 1) };
const NOW = ORIGIN.t + 6 * HOUR_MS;
const FIVE_KM = { seconds: 2_000, speedMps: 2.5 };

function recordTrack(fixes) {
  const { recorder, chunks, rejections } = recordRun(createRecorder('user', 'launch'), fixes, NOW);
  const track = buildTrackFromChunks(chunks);
  const countRejections = (reason) => rejections.filter((rejection) => rejection === reason).length;
  return { ...track, recorder, chunks, rejections, countRejections, points: track.segments.flat() };
}

const generateRun = (...legs) => generateFixes(ORIGIN, legs);
const shiftNorth = (fix, distanceM) => ({ ...fix, ...getDestination(fix, 0, distanceM) });
const replaceFixes = (fixes, startIndex, count, replace) =>
  fixes.map((fix, index) => (index >= startIndex && index < startIndex + count ? replace(fix) : fix));
const getMaxDistanceM = (points) => Math.max(...points.map((point) => getDistanceM(ORIGIN, point)));
const expectWithin = (actual, expected, tolerance) =>
  expect(Math.abs(actual / expected - 1)).toBeLessThan(tolerance);

describe('distance', () => {
  test.each([
    { name: 'a run under open sky', speedMps: 3, accuracy: 5, intervalS: 1, tolerance: 0.02 },
    { name: 'a walk', speedMps: 1.3, accuracy: 10, intervalS: 1, tolerance: 0.06 },
    { name: 'a run in a forest', speedMps: 3, accuracy: 25, intervalS: 1, tolerance: 0.08 },
    { name: 'a run at 67 m accuracy', speedMps: 3, accuracy: 67, intervalS: 1, tolerance: 0.2 },
    { name: 'a bike hash', speedMps: 8, accuracy: 8, intervalS: 1, tolerance: 0.02 },
    { name: 'a run with a fix every 5 s', speedMps: 3, accuracy: 10, intervalS: 5, tolerance: 0.03 },
    { name: 'a run with a fix every 15 s', speedMps: 3, accuracy: 10, intervalS: 15, tolerance: 0.06 },
  ])('is near the true length of $name', ({ speedMps, accuracy, intervalS, tolerance }) => {
    for (const seed of [11, 12, 13, 14, 15]) {
      const random = createRandom(seed);
      const exactFixes = generateRun(...generateTrailLegs(random, speedMps, accuracy));
      const fixes = addNoise(exactFixes, random).filter((_fix, index) => index % intervalS === 0);
      expectWithin(recordTrack(fixes).distanceM, getPathLengthM(exactFixes), tolerance);
    }
  });

  test('is the same in the last chunk as in the rebuilt track', () => {
    const random = createRandom(1);
    const { chunks, distanceM } = recordTrack(
      addNoise(generateRun(...generateTrailLegs(random, 3, 20)), random),
    );
    expect(chunks.at(-1).distanceM).toBe(Math.round(distanceM));
  });

  test('excludes a gap, which also breaks the line', () => {
    const { segments, distanceM } = recordTrack(
      generateRun(FIVE_KM).filter((_fix, index) => index < 800 || index >= 1_200),
    );
    expect(segments).toHaveLength(2);
    expectWithin(distanceM, 4_000, 0.02);
  });

  test('crosses the antimeridian by the short way', () => {
    const west = { t: ORIGIN.t, lat: -16.8, lng: 179.999, accuracy: 5 };
    const { distanceM, points } = recordTrack([west, { ...west, t: west.t + 60_000, lng: -179.999 }]);
    expect(Math.round(distanceM)).toBe(213);
    expect(Math.abs(getBoundsCenter(getBounds(points)).lng)).toBeCloseTo(180);
  });
});

describe('screening', () => {
  test.each([
    ['one fix 40 km away', 'spike', 1, (fix) => shiftNorth(fix, 40_000)],
    ['ten fixes 500 m away', 'spike', 10, (fix) => shiftNorth(fix, 500)],
    ['ten fixes at 0,0', 'nullIsland', 10, (fix) => ({ ...fix, lat: 0, lng: 0 })],
    ['a fix dated next year', 'future', 1, (fix) => ({ ...fix, t: fix.t + 365 * DAY_MS })],
    ['a fix dated an hour ago', 'outOfOrder', 1, (fix) => ({ ...fix, t: fix.t - HOUR_MS })],
    ['a fix without a latitude', 'invalid', 1, (fix) => ({ ...fix, lat: NaN })],
    ['fixes with 2,000 m accuracy', 'inaccurate', 5, (fix) => ({ ...fix, accuracy: 2_000 })],
  ])('rejects %s as %s and keeps the rest of the run', (_name, reason, count, replace) => {
    const { countRejections, distanceM, points } = recordTrack(
      replaceFixes(generateRun(FIVE_KM), 900, count, replace),
    );
    expect(countRejections(reason)).toBe(count);
    expectWithin(distanceM, 5_000, 0.01);
    expectWithin(getMaxDistanceM(points), 5_000, 0.01);
  });

  test('never publishes a first fix that is kilometres off', () => {
    const { points } = recordTrack(replaceFixes(generateRun(FIVE_KM), 0, 1, (fix) => shiftNorth(fix, 3_000)));
    expect(getDistanceM(ORIGIN, points[0])).toBeLessThan(5);
  });

  test('recovers from several wrong first fixes without counting the jump', () => {
    const { distanceM } = recordTrack(
      replaceFixes(generateRun(FIVE_KM), 0, 4, (fix) => shiftNorth(fix, 3_000)),
    );
    expectWithin(distanceM, 5_000, 0.01);
  });

  test('keeps one of two fixes 4 ms apart', () => {
    const [first, ...rest] = generateRun({ seconds: 10, speedMps: 3 });
    expect(recordTrack([first, { ...first, t: first.t + 4 }, ...rest]).countRejections('duplicate')).toBe(1);
  });
});

describe('thinning', () => {
  test('keeps a point every 5 s while moving', () => {
    expect(recordTrack(generateRun({ seconds: 59, speedMps: 3 })).points).toHaveLength(12);
  });

  const generateDrinkStop = (accuracy, hopIntervalS) =>
    generateRun({ seconds: 1_200, speedMps: 0, accuracy }).map((fix, index) =>
      shiftNorth(fix, 40 * (Math.floor(index / hopIntervalS) % 2)),
    );

  test('keeps a point every 30 s at a drink stop', () => {
    const { points } = recordTrack(generateDrinkStop(40, 7));
    expect(points.filter((point) => point.t > ORIGIN.t + 600_000)).toHaveLength(20);
  });

  test.each([1, 7, 60])('adds no distance while fixes hop 40 m every %i s', (hopIntervalS) => {
    expect(recordTrack(generateDrinkStop(40, hopIntervalS)).distanceM).toBe(0);
  });

  test('counts at most the first hop when the reported accuracy is too good', () => {
    expect(recordTrack(generateDrinkStop(5, 1)).distanceM).toBeLessThan(50);
  });
});

describe('driving', () => {
  const isDriving = (fixes) =>
    recordFixes(createRecorder('user', 'launch'), fixes, NOW).recorder.driveDetector.isDriving;
  const redLight = { seconds: 60, speedMps: 0 };
  const parking = { seconds: 1_000, speedMps: 0 };
  const ride = { seconds: 500, speedMps: 7 };
  const cityBlock = { seconds: 35, speedMps: 10 };

  test.each([
    ['a main road', [{ seconds: 600, speedMps: 22 }]],
    ['slow traffic', [{ seconds: 200, speedMps: 6.8 }, parking]],
    [
      'a town with red lights',
      [cityBlock, redLight, cityBlock, redLight, cityBlock, { seconds: 600, speedMps: 0 }],
    ],
  ])('a drive home through %s is detected and not published', (_name, legs) => {
    const fixes = addNoise(generateRun(FIVE_KM, redLight, ...legs), createRandom(1));
    expect(isDriving(fixes)).toBe(true);
    expect(getMaxDistanceM(recordTrack(fixes).points)).toBeLessThan(5_050);
  });

  test('a short drive after a bike hash is not published by parking and walking indoors', () => {
    const fixes = generateRun(
      ride,
      redLight,
      { seconds: 100, speedMps: 14 },
      { seconds: 60, speedMps: 1.3 },
      parking,
    );
    expect(isDriving(fixes)).toBe(true);
    expect(getMaxDistanceM(recordTrack(fixes).points)).toBeLessThan(3_650);
  });

  test('a descent followed by a wait is published once the cyclist rides on', () => {
    const fixes = generateRun(ride, { seconds: 80, speedMps: 15 }, { seconds: 300, speedMps: 0 }, ride);
    expectWithin(recordTrack(fixes).distanceM, 8_200, 0.02);
  });

  test('a drive during a gap does not publish its destination', () => {
    const fixes = generateRun(FIVE_KM, { seconds: 600, speedMps: 15 }, { seconds: 600, speedMps: 0 });
    const { points } = recordTrack(fixes.filter((_fix, index) => index < 2_000 || index > 2_600));
    expect(getMaxDistanceM(points)).toBeLessThan(5_050);
  });

  test('a fast descent on a bike hash is published afterwards', () => {
    const { distanceM, segments } = recordTrack(generateRun(ride, { seconds: 80, speedMps: 15 }, ride));
    expect(segments).toHaveLength(1);
    expectWithin(distanceM, 8_200, 0.01);
  });
});

describe('for any sequence of fixes', () => {
  const stepArbitrary = fc.record({
    intervalMs: fc.constantFrom(-5_000, 0, 4, 1_000, 1_000, 5_000, 40_000, 200_000),
    distanceM: fc.constantFrom(0, 3, 15, 100, -40_000),
    accuracy: fc.constantFrom(0, 5, 60, 2_000),
  });
  const fixesArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' }).map((steps) => {
    let fix = ORIGIN;
    return steps.map(
      ({ intervalMs, distanceM, accuracy }) =>
        (fix = { ...shiftNorth(fix, distanceM), t: fix.t + intervalMs, accuracy }),
    );
  });
  const assertForAll = (check) => fc.assert(fc.property(fixesArbitrary, check));

  test('each becomes one point or one rejection', () =>
    assertForAll((fixes) => {
      const { points, rejections } = recordTrack(fixes);
      expect(points.length + rejections.length).toBe(fixes.length);
    }));

  test('the recorder and the rebuilt track agree on the distance', () =>
    assertForAll((fixes) => {
      const { recorder, distanceM } = recordTrack(fixes);
      expect(recorder.odometer.distanceM).toBeCloseTo(distanceM);
    }));

  test('the recorder survives storage as JSON', () =>
    assertForAll((fixes) => {
      const stored = JSON.parse(
        JSON.stringify(recordFixes(createRecorder('user', 'launch'), fixes, NOW).recorder),
      );
      expect(recorderSchema.parse(stored)).toEqual(stored);
    }));

  test('chunks stay within the limits of the security rules', () =>
    assertForAll((fixes) => {
      for (const chunk of recordTrack(fixes).chunks) {
        expect(chunk.endAt - chunk.startAt).toBeLessThan(120_000);
        expect(chunk.points.length).toBeLessThan(TRACK_CHUNK_MAX_LENGTH);
      }
    }));
});
