import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildChunk } from '../../../tests/support/tracks';
import { formatElapsedTime, formatPace } from './figures';
import { applyChunks } from './pack-state';
import { findFrontRunner, isStale } from './runner-status';
import { buildTrack, truncateChunk } from './track';
import { decodeChunk } from './track-chunk';
import { decodeTrackPoints, encodeTrackPoints } from './track-codec';
import { fixSchema } from './track-point';

describe('codec', () => {
  const createDegreesArbitrary = (max) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  const pointsArbitrary = fc.array(
    fc.record(
      {
        t: fc.nat(),
        lat: createDegreesArbitrary(90),
        lng: createDegreesArbitrary(180),
        accuracy: fc.nat(250),
        startsSegment: fc.constant(true),
      },
      { requiredKeys: ['t', 'lat', 'lng', 'accuracy'] },
    ),
  );

  test('decoding reverses encoding', () =>
    fc.assert(
      fc.property(
        pointsArbitrary,
        (points) => void expect(decodeTrackPoints(encodeTrackPoints(points))).toEqual(points),
      ),
    ));

  test('appending a point appends text', () =>
    fc.assert(
      fc.property(pointsArbitrary, (points) =>
        encodeTrackPoints(points).startsWith(encodeTrackPoints(points.slice(0, -1))),
      ),
    ));

  test('arbitrary text decodes to valid points only', () =>
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('1', 'zzzzzz', '-', ',', ',', ';', '!'), size: 'medium' }),
        (text) => decodeTrackPoints(text).every((point) => fixSchema.safeParse(point).success),
      ),
    ));

  test("points outside a chunk's time bounds are ignored", () => {
    expect(decodeChunk(buildChunk('a', { startAt: 0, pointCount: 5, endAt: 5_000 }))).toHaveLength(2);
  });
});

describe('track', () => {
  const chunk = buildChunk('a', { startAt: 0, pointCount: 21 });

  test('an impossible jump in stored points adds no distance', () => {
    const points = decodeChunk(chunk).map((point, index) => (index === 10 ? { ...point, lat: 0 } : point));
    expect(buildTrack(points).distanceM).toBeLessThan(300);
  });

  test('truncating keeps the points up to the finish time', () => {
    expect(decodeChunk(truncateChunk(chunk, 12_000, null))).toEqual(decodeChunk(chunk).slice(0, 3));
  });

  test('truncating finishes a runner who is at the start', () => {
    expect(truncateChunk(chunk, 12_000, decodeChunk(chunk)[0]).activity).toBe('finished');
  });

  test('truncating does not finish a runner who is out on trail', () => {
    expect(truncateChunk(chunk, 12_000, { lat: 10, lng: 20 }).activity).toBe('moving');
  });

  test('truncating drops a chunk that starts after the finish time', () => {
    expect(truncateChunk(chunk, -1, null)).toBeNull();
  });
});

describe('pack state', () => {
  const chunks = [0, 1, 2, 3].map((sequence) =>
    buildChunk('a', { sequence, startAt: sequence * 120_000, pointCount: 24 }),
  );
  const applyInOrder = (list) => list.reduce((pack, chunk) => applyChunks(pack, [chunk]), new Map());
  const runner = applyInOrder(chunks).get('a');

  test('the position is the latest point, in whichever order chunks arrive', () =>
    fc.assert(
      fc.property(
        fc.shuffledSubarray(chunks, { minLength: 4 }),
        (list) => applyInOrder(list).get('a').position.t === chunks[3].endAt,
      ),
    ));

  test('the tail holds the last minute', () => {
    expect(runner.tail).toEqual(decodeChunk(chunks[3]).slice(-13));
  });

  test('an earlier version of the last chunk does not undo finishing', () => {
    expect(
      applyInOrder([chunks[0], { ...chunks[0], activity: 'finished' }, chunks[0]]).get('a').activity,
    ).toBe('finished');
  });

  test('a runner is stale after 121 s without an update', () => {
    expect([120_000, 121_000].map((ageMs) => isStale(runner, runner.position.t + ageMs))).toEqual([
      false,
      true,
    ]);
  });

  test('a stale runner is not the front runner', () => {
    const staleLeader = { ...runner, position: { lat: 0, lng: 0, t: 0 } };
    expect(findFrontRunner([staleLeader, runner], runner.tail[0], runner.position.t)).toBe(runner);
  });
});

describe('figures', () => {
  test('elapsed time shows hours only when it has some', () => {
    expect([425_000, 4_025_000].map(formatElapsedTime)).toEqual(['7:05', '1:07:05']);
  });

  test("pace is per the user's unit", () => {
    expect(['km', 'mi'].map((unit) => formatPace(600_000, 2_000, unit))).toEqual(['5:00', '8:02']);
  });
});
