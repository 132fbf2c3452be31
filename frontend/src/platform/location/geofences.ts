import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Geofences } from './location-service';

const TASK_NAME = 'packhorn-geofences';

interface GeofenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export const geofences: Geofences = {
  setHandler(handleEntry) {
    defineTask<GeofenceEvent>(TASK_NAME, async ({ data, error }) => {
      if (error || data.eventType !== Location.GeofencingEventType.Enter || !data.region.identifier) return;
      await handleEntry(data.region.identifier);
    });
  },

  async replaceAll(newGeofences) {
    // Without background permission, Android rejects even the query and the stop.
    if (!(await Location.getBackgroundPermissionsAsync()).granted) return;
    const regions = newGeofences.map(({ id, center, radiusM }) => ({
      identifier: id,
      latitude: center.lat,
      longitude: center.lng,
      radius: radiusM,
      notifyOnExit: false,
    }));
    if (regions.length > 0) await Location.startGeofencingAsync(TASK_NAME, regions);
    else if (await Location.hasStartedGeofencingAsync(TASK_NAME))
      await Location.stopGeofencingAsync(TASK_NAME);
  },
};
