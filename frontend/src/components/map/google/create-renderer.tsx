import { Platform } from 'react-native';
import type { MapRenderer, MapRendererProps } from '@/platform/map-scene';
import { requireSettings } from '@/platform/require-settings';
import { GoogleMap } from './GoogleMap';

/** Throws when this platform's Google Maps settings are missing. */
export function createGoogleMapRenderer(): MapRenderer {
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY ?? '';
  const mapId = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID ?? '';
  requireSettings(
    Platform.select<Record<string, string | undefined>>({
      android: { EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY },
      ios: { EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY },
      default: { EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY: apiKey, EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID: mapId },
    }),
  );
  return function ConfiguredGoogleMap(props: MapRendererProps) {
    return <GoogleMap {...props} apiKey={apiKey} mapId={mapId} />;
  };
}
