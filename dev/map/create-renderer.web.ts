import { createGoogleMapRenderer } from '@/components/map/google/create-renderer';
import type { MapRenderer } from '@/platform/map-scene';
import { OfflineMap } from './OfflineMap';

export function createDevMapRenderer(): MapRenderer {
  return process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY ? createGoogleMapRenderer() : OfflineMap;
}
