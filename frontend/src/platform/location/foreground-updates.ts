import { SECOND_MS } from '@packhorn/domain/constants';
import { type Fix, UNKNOWN_ACCURACY_M } from '@packhorn/domain/tracking/track-point';
import * as Location from 'expo-location';

// Android's default `distanceInterval` suppresses fixes while standing, and iOS ignores `timeInterval`.
export const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

export function toFix({ timestamp, coords }: Location.LocationObject): Fix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy ?? UNKNOWN_ACCURACY_M,
  };
}

export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
    onFix(toFix(location)),
  );
  return () => subscription.remove();
}
