import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeTrackPoints } from '../tracking/track-codec';
import { buildTimeline, buildTimelineUntil, getRunnersAt, getTimeRange } from './timeline';

const CHUNK_END_AT = 600_000;

/** Heads north at about 2 m/s. */
const createPoint = (seconds, lng = 0) => ({
  t: seconds * 1_000,
  lat: 1 + seconds * 0.00002,
  lng,
  accuracy: 5,
});

function createRecording(chunks, stoppedAt = null) {
  return {
    id: 'runner',
    hashName: 'Mud Lark',
    isHare: false,
    stoppedAt,
    distanceM: 10 * chunks.flat().length,
    chunks: chunks.map((points) => ({ startAt: 0, endAt: CHUNK_END_AT, points: encodeTrackPoints(points) })),
  };
}

const getRunnerAt = (recording, seconds) => getRunnersAt([buildTimeline(recording)], seconds * 1_000)[0];

const pointsArbitrary = fc
  .array(fc.integer({ min: -10, max: 10 }), { minLength: 2, maxLength: 60 })
  .map((offsets) => offsets.map((offset, index) => createPoint(index * 5, offset * 0.00001)));
const secondsArbitrary = fc.integer({ min: 0, max: 320 });

test('a runner is absent before their first point', () => {
  expect(getRunnerAt(createRecording([[createPoint(10)]]), 9)).toBeUndefined();
});

test('a position is interpolated between points, whatever the order of the chunks', () => {
  const { position } = getRunnerAt(createRecording([[createPoint(10)], [createPoint(0)]]), 4);
  expect(position.lat).toBeCloseTo(createPoint(4).lat, 6);
});

test('a position is not invented during a gap in the signal', () => {
  expect(getRunnerAt(createRecording([[createPoint(0)], [createPoint(600)]]), 300).position).toEqual(
    createPoint(0),
  );
});

test('a runner is finished only from the time at which they stopped', () => {
  const recording = createRecording([[createPoint(0), createPoint(10)]], 10_000);
  expect([9, 10].map((seconds) => getRunnerAt(recording, seconds).activity)).toEqual(['moving', 'finished']);
});

test('a straight stretch is drawn with two points', () => {
  const points = [0, 5, 10, 15, 20].map((seconds) => createPoint(seconds));
  expect(getRunnerAt(createRecording([points]), 20).segments[0]).toHaveLength(2);
});

test('a single point gives no time range', () => {
  expect(getTimeRange([buildTimeline(createRecording([[createPoint(0)]]))])).toBeNull();
});

test('a point dated outside its chunk does not extend the time range', () => {
  const recording = createRecording([[createPoint(0), createPoint(5), { ...createPoint(10), t: 1e12 }]]);
  expect(getTimeRange([buildTimeline(recording)])).toEqual({ startAt: 0, endAt: 5_000 });
});

test('a track is in time order and ends at the runner', () => {
  fc.assert(
    fc.property(pointsArbitrary, secondsArbitrary, (points, seconds) => {
      const { segments, position } = getRunnerAt(createRecording([points]), seconds);
      const times = segments.flat().map(({ t }) => t);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(segments.flat().at(-1)).toEqual(position);
    }),
  );
});

test('a cut timeline does not depend on later points', () => {
  fc.assert(
    fc.property(pointsArbitrary, secondsArbitrary, (points, seconds) => {
      const until = seconds * 1_000;
      const earlierPoints = points.filter(({ t }) => t <= until);
      expect(buildTimelineUntil(createRecording([points]), until)).toEqual(
        buildTimelineUntil(createRecording([earlierPoints]), until),
      );
    }),
  );
});
