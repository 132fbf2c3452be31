import type { Position } from '@packhorn/domain/geo/position';
import type { Fix } from '@packhorn/domain/tracking/track-point';

export interface LocationPermission {
  isGranted: boolean;
  /** False when only the system settings can grant it. */
  canAskAgain: boolean;
  isPrecise: boolean;
}

export type FixBatchHandler = (fixes: Fix[]) => Promise<void>;

export interface BackgroundUpdates {
  /** Must be called at module load, because a headless start delivers fixes before any screen exists. */
  setHandler(handleFixes: FixBatchHandler): void;
  /** Idempotent. Android refuses it while the app is in the background. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface Geofence {
  id: string;
  center: Position;
  radiusM: number;
}

export interface Geofences {
  /** Must be called at module load, because entering a geofence can start the app headless. */
  setHandler(handleEntry: (geofenceId: string) => Promise<void>): void;
  /** Does nothing without background permission. */
  replaceAll(geofences: Geofence[]): Promise<void>;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getBackgroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<boolean>;
  /** Delivers fixes while the app is in the foreground, and resolves to the function that stops them. */
  watchFixes(onFix: (fix: Fix) => void): Promise<() => void>;
  backgroundUpdates: BackgroundUpdates;
  geofences: Geofences;
}
