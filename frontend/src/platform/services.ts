import type { Notifier } from '@packhorn/domain/notification';
import type { MapRenderer } from './map-scene';
import type { FirebaseClient } from './firebase/client';
import type { LocationService } from './location/location-service';
import type { MediaStore } from './media/media-store';
import type { NetworkMonitor } from './network/network-monitor';

export interface IdentityProvider {
  id: 'google.com' | 'apple.com';
  clientId: string;
  authorizationEndpoint: string;
}

export interface AppSettings {
  /** The origin of the Firebase Hosting site, for links that leave the app. */
  publicUrl: string;
  contactEmail: string;
  identityProviders: IdentityProvider[];
  sentryDsn?: string;
}

/** What an entry point supplies. */
export interface AppServices {
  settings: AppSettings;
  firebase: FirebaseClient;
  MapRenderer: MapRenderer;
  location: LocationService;
  mediaStore: MediaStore;
  network: NetworkMonitor;
  notifier: Pick<Notifier, 'register'> | null;
}

// Held at module level because background tasks run without a React tree.
let services: AppServices | undefined;

export function setServices(nextServices: AppServices): void {
  services = nextServices;
}

export function getServices(): AppServices {
  if (!services) throw new Error('getServices was called before setServices.');
  return services;
}
