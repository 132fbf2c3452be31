import { SECOND_MS } from '@packhorn/domain/constants';
import type { Fix } from '@packhorn/domain/tracking/track-point';

const REPEAT_AFTER_MS = 2.5 * SECOND_MS;

/**
 * expo-location's web watcher does not ask the browser for high accuracy. A browser reports only changes,
 * so an unchanged position is repeated each second until the watch reports an error.
 */
export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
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
