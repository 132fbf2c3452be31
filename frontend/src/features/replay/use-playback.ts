import type { TimeRange } from '@packhorn/domain/replay/timeline';
import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 100;
/** Limits the jump after timers were suspended, as they are while the app is in the background. */
const MAX_FRAME_DURATION_MS = 1_000;

export const PLAYBACK_SPEEDS = [1, 4, 16] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export interface Playback {
  time: number;
  speed: PlaybackSpeed;
  isPlaying: boolean;
  setTime(time: number): void;
  setSpeed(speed: PlaybackSpeed): void;
  /** Starts again from the beginning when the end has been reached. */
  play(): void;
  pause(): void;
}

export function usePlayback({ startAt, endAt }: TimeRange): Playback {
  const [time, setTime] = useState(startAt);
  const [speed, setSpeed] = useState<PlaybackSpeed>(16);
  const [isPaused, setIsPaused] = useState(true);
  const isPlaying = !isPaused && time < endAt;

  useEffect(() => {
    if (!isPlaying) return;
    let lastFrameAt = performance.now();
    const timer = setInterval(() => {
      const frameAt = performance.now();
      const elapsedMs = Math.min(frameAt - lastFrameAt, MAX_FRAME_DURATION_MS);
      lastFrameAt = frameAt;
      setTime((current) => Math.min(endAt, current + elapsedMs * speed));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, speed, endAt]);

  function startPlayback(): void {
    if (time >= endAt) setTime(startAt);
    setIsPaused(false);
  }

  return { time, speed, isPlaying, setTime, setSpeed, play: startPlayback, pause: () => setIsPaused(true) };
}
