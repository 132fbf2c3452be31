import * as Location from 'expo-location';
import { backgroundUpdates } from './background-updates';
import { watchFixes } from './foreground-updates';
import { geofences } from './geofences';
import type { LocationPermission, LocationService } from './location-service';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    isGranted: response.granted,
    canAskAgain: response.canAskAgain,
    isPrecise: response.android?.accuracy !== 'coarse' && response.ios?.accuracy !== 'reduced',
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getBackgroundPermission: async () => toPermission(await Location.getBackgroundPermissionsAsync()),
  requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).granted,
  watchFixes,
  backgroundUpdates,
  geofences,
};
