import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { createRecorder, recordFixes } from '@packhorn/domain/tracking/recorder';
import type { TrackChunk } from '@packhorn/domain/tracking/track-chunk';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { getRoutePosition } from '../route';
import { createId } from '../seed/builders';
import { createRandom } from './synthetic-run';

const DEPARTURE_INTERVAL_MS = 25 * SECOND_MS;
const STOP_INTERVAL_M = 700;
/** Every third stop is a drink stop, and the others are checks. */
const DRINK_STOP_PERIOD = 3;
const DRINK_STOP_DURATION_MS = 3 * MINUTE_MS;
const MAX_CHECK_DURATION_MS = 100 * SECOND_MS;
const BATTERY_MS_PER_PERCENT = 8 * MINUTE_MS;

interface HasherOptions {
  userId: string;
  speedMps: number;
  index: number;
  route: readonly Position[];
  startAt: number;
}

/** Returns a function that advances the hasher to `now` and returns the chunks that changed. */
export function createSimulatedHasher({
  userId,
  speedMps,
  index,
  route,
  startAt,
}: HasherOptions): (now: number) => TrackChunk[] {
  const random = createRandom(index);
  const initialBatteryPercent = 45 + random() * 55;
  let recorder = createRecorder(userId, createId('launch'));
  let time = startAt;
  let distanceM = 0;
  let stopCount = 0;
  let standingUntil = startAt + index * DEPARTURE_INTERVAL_MS;

  function advanceOneSecond(): Fix {
    time += SECOND_MS;
    if (time >= standingUntil) distanceM += speedMps;
    if (distanceM >= (stopCount + 1) * STOP_INTERVAL_M) {
      stopCount += 1;
      const isDrinkStop = stopCount % DRINK_STOP_PERIOD === 0;
      standingUntil = time + (isDrinkStop ? DRINK_STOP_DURATION_MS : random() * MAX_CHECK_DURATION_MS);
    }
    return { ...getRoutePosition(route, distanceM), t: time, accuracy: 5 };
  }

  return (now) => {
    const fixes = Array.from({ length: Math.floor((now - time) / SECOND_MS) }, advanceOneSecond);
    const batteryPercent = Math.round(initialBatteryPercent - (now - startAt) / BATTERY_MS_PER_PERCENT);
    const result = recordFixes({ ...recorder, batteryPercent }, fixes, now);
    recorder = result.recorder;
    return result.chunks;
  };
}
