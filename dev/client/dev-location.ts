import { SECOND_MS } from '@packhorn/domain/constants';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { z } from 'zod';
import { deviceLocation } from '@/platform/location/device-location';
import type { LocationService } from '@/platform/location/location-service';
import { createWatchedUpdates } from '@/platform/location/watched-updates';
import { createStoredValue } from '@/platform/storage/stored-value';
import { fetchMapData } from '../map/map-data';
import { getRoutePosition } from '../route';
import { devAddresses } from './dev-addresses';
import { locationMode } from './dev-settings';

const WALKING_SPEED_MPS = 2.8;
const GRANTED = { isGranted: true, canAskAgain: true, isPrecise: true };

const walk = createStoredValue('dev-walk', z.object({ distanceM: z.number(), updatedAt: z.number() }), {
  distanceM: 0,
  updatedAt: 0,
});

/** Advances by the elapsed time, so that several watchers do not multiply the speed. */
function advanceWalk(now: number): number {
  const { distanceM, updatedAt } = walk.get();
  if (locationMode.get() !== 'walking') return distanceM;
  const elapsedSeconds = Math.min(now - updatedAt, 2 * SECOND_MS) / SECOND_MS;
  walk.set({ distanceM: distanceM + elapsedSeconds * WALKING_SPEED_MPS, updatedAt: now });
  return walk.get().distanceM;
}

async function watchSimulatedFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const route = await fetchMapData('route', devAddresses.urls.app);
  const emitFix = () =>
    onFix({ ...getRoutePosition(route, advanceWalk(Date.now())), t: Date.now(), accuracy: 5 });
  const timer = setInterval(emitFix, SECOND_MS);
  emitFix();
  return () => clearInterval(timer);
}

const simulatedLocation: LocationService = {
  ...deviceLocation,
  getPermission: async () => GRANTED,
  requestPermission: async () => GRANTED,
  getBackgroundPermission: async () => GRANTED,
  requestBackgroundPermission: async () => true,
  watchFixes: watchSimulatedFixes,
  backgroundUpdates: createWatchedUpdates(watchSimulatedFixes),
};

export function createDevLocation(): LocationService {
  return locationMode.get() === 'device' ? deviceLocation : simulatedLocation;
}
