import { authPersistence } from '@/platform/firebase/auth-persistence';
import { createHttpMediaStore } from '@/platform/media/http-media-store';
import type { AppServices } from '@/platform/services';
import { createEmulatorClient } from '../emulator-client';
import { createDevMapRenderer } from '../map/create-renderer';
import { devAddresses } from './dev-addresses';
import { createDevLocation } from './dev-location';
import { devNetwork } from './dev-network';
import { devNotifier } from './dev-notifier';

export function createDevServices(): AppServices {
  const firebase = createEmulatorClient(devAddresses, authPersistence);
  const authorizationEndpoint = `${firebase.functionsUrl}/testIdentityProvider`;
  return {
    settings: {
      publicUrl: devAddresses.urls.hosting,
      contactEmail: 'operator@packhorn.test',
      identityProviders: [
        { id: 'apple.com', clientId: 'apple', authorizationEndpoint },
        { id: 'google.com', clientId: 'google', authorizationEndpoint },
      ],
    },
    firebase,
    mediaStore: createHttpMediaStore(devAddresses.urls.hosting, firebase.auth),
    MapRenderer: createDevMapRenderer(),
    location: createDevLocation(),
    network: devNetwork,
    notifier: devNotifier,
  };
}
