import type { Geofences } from './location-service';

// A browser has no geofences.
export const geofences: Geofences = { setHandler() {}, async replaceAll() {} };
