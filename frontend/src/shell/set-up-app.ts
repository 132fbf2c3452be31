import { AppState } from 'react-native';
import { measureClockOffset } from '@/platform/clock';
import { reportError, startCrashReports } from '@/platform/crash-reports';
import { registerFixConsumers, syncBackgroundLocation } from '@/platform/location/background-location';
import { refreshLocationPermission, useLocationPermission } from '@/platform/location/permission';
import {
  reconnectFirestore,
  refreshConnection,
  setConnected,
  useIsOnline,
} from '@/platform/network/connection';
import { flushOutbox, registerLanes } from '@/platform/outbox/outbox';
import { registerPeriodicFlush } from '@/platform/outbox/periodic-flush';
import { type AppServices, setServices } from '@/platform/services';
import { useSession, watchSession } from '@/platform/session';
import { features } from './features';

function syncWithServer(): void {
  if (!useSession.getState().userId) return;
  void flushOutbox();
  measureClockOffset().catch(reportError);
}

async function refreshDeviceState(): Promise<void> {
  await Promise.all([refreshConnection(), refreshLocationPermission()]);
  // A registered location task can be dead, so it is started again on every return to the foreground.
  if (AppState.currentState !== 'background' && useLocationPermission.getState()?.isGranted)
    await syncBackgroundLocation();
}

function watchAppState(): void {
  let wasInBackground = AppState.currentState === 'background';
  AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active') return;
    // A system prompt on iOS also ends in `active`, and reconnecting then would fail reads in flight.
    Promise.all([refreshDeviceState(), wasInBackground && reconnectFirestore()]).then(
      syncWithServer,
      reportError,
    );
    wasInBackground = false;
  });
}

/** Runs at module load, because the system can start the app for a background task without rendering it. */
export function setUpApp(services: AppServices): void {
  setServices(services);
  startCrashReports(services.settings.sentryDsn);

  registerLanes(features.flatMap((feature) => feature.outboxLanes ?? []));
  registerFixConsumers(features.flatMap((feature) => feature.fixConsumers ?? []));
  registerPeriodicFlush().catch(reportError);
  features.forEach((feature) => feature.setUp?.());

  useSession.subscribe(syncWithServer);
  useIsOnline.subscribe(syncWithServer);
  watchSession(services.firebase.auth);
  services.network.subscribe((isConnected) => void setConnected(isConnected));
  watchAppState();
  refreshDeviceState().catch(reportError);
}
