import { SECOND_MS } from '@packhorn/domain/constants';
import type { Fix } from '@packhorn/domain/tracking/track-point';

const REPEAT_AFTER_MS = 2.5 * SECOND_MS;

type FixListener = (fix: Fix) => void;

// Listeners share one watch, because a second watch gets no position until the position changes.
const listeners = new Set<FixListener>();
let stopWatch = () => {};

/** A browser reports only changes, so an unchanged position is repeated each second until the watch fails. */
function startWatch(onFix: FixListener): () => void {
  let lastFix: Fix | null = null;
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      lastFix = { t: Date.now(), lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
      onFix(lastFix);
    },
    () => (lastFix = null),
    { enableHighAccuracy: true },
  );
  const repeatTimer = setInterval(() => {
    if (lastFix && Date.now() - lastFix.t > REPEAT_AFTER_MS) onFix({ ...lastFix, t: Date.now() });
  }, SECOND_MS);
  return () => {
    clearInterval(repeatTimer);
    navigator.geolocation.clearWatch(watchId);
  };
}

// expo-location's web watcher does not ask the browser for high accuracy.
export async function watchFixes(onFix: FixListener): Promise<() => void> {
  if (listeners.size === 0) stopWatch = startWatch((fix) => listeners.forEach((listener) => listener(fix)));
  listeners.add(onFix);
  return () => {
    listeners.delete(onFix);
    if (listeners.size === 0) stopWatch();
  };
}
