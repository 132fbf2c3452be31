import type { Fix } from '@packhorn/domain/tracking/track-point';

// expo-location's web watcher does not ask the browser for high accuracy.
export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const watchId = navigator.geolocation.watchPosition(
    ({ timestamp, coords }) =>
      onFix({
        t: Math.round(timestamp),
        lat: coords.latitude,
        lng: coords.longitude,
        accuracy: coords.accuracy,
      }),
    null,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
