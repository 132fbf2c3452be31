import { act, renderHook } from '@testing-library/react-native';
import { usePlayback } from './use-playback';

const END_AT = 60_000;

let playback;

beforeEach(() => {
  jest.useFakeTimers();
  playback = renderHook(() => usePlayback({ startAt: 0, endAt: END_AT })).result;
  act(() => playback.current.play());
});

afterEach(() => jest.useRealTimers());

const advanceClock = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

test.each([1, 4, 16])('plays at %d×', (speed) => {
  act(() => playback.current.setSpeed(speed));
  advanceClock(2_000);
  expect(playback.current.time).toBe(2_000 * speed);
});

test('does not advance while paused', () => {
  act(() => playback.current.pause());
  advanceClock(2_000);
  expect(playback.current.time).toBe(0);
});

test('stops at the end', () => {
  advanceClock(10_000);
  expect(playback.current).toMatchObject({ time: END_AT, isPlaying: false });
});

test('starts again when played at the end', () => {
  advanceClock(10_000);
  act(() => playback.current.play());
  expect(playback.current).toMatchObject({ time: 0, isPlaying: true });
});
