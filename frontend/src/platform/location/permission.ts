import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { getServices } from '../services';
import type { LocationPermission } from './location-service';

/** Null until the system has answered. */
export const useLocationPermission = create<LocationPermission | null>(() => null);

export async function refreshLocationPermission(): Promise<void> {
  useLocationPermission.setState(await getServices().location.getPermission(), true);
}

/** Shows the system prompt, or the system settings once the prompt is no longer available. */
export async function requestLocationPermission(): Promise<boolean> {
  const current = useLocationPermission.getState();
  if (current && !current.isGranted && !current.canAskAgain && Platform.OS !== 'web') {
    await Linking.openSettings();
    return false;
  }
  const permission = await getServices().location.requestPermission();
  useLocationPermission.setState(permission, true);
  return permission.isGranted;
}
