import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { palette } from '@/theme';
import { toFix, UPDATE_OPTIONS } from './foreground-updates';
import type { BackgroundUpdates } from './location-service';

const TASK_NAME = 'packhorn-location';

export const backgroundUpdates: BackgroundUpdates = {
  setHandler(handleFixes) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // iOS reports a temporary loss of position as an error; the age of the last fix already shows it.
      if (!error) await handleFixes(data.locations.map(toFix));
    });
  },

  start: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Packhorn is using your location',
        notificationBody: 'Open Packhorn to see the pack or to stop.',
        notificationColor: palette.action,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
