import { createGoogleMapRenderer } from '@/components/map/google/create-renderer';
import { authPersistence } from '@/platform/firebase/auth-persistence';
import { createFirebaseClient } from '@/platform/firebase/create-client';
import { deviceLocation } from '@/platform/location/device-location';
import { createHttpMediaStore } from '@/platform/media/http-media-store';
import { deviceNetwork } from '@/platform/network/device-network';
import { requireSettings } from '@/platform/require-settings';
import type { AppServices, IdentityProvider } from '@/platform/services';

function listIdentityProviders(): IdentityProvider[] {
  const providers: IdentityProvider[] = [
    {
      id: 'apple.com',
      authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
      clientId: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID ?? '',
    },
    {
      id: 'google.com',
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      clientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID ?? '',
    },
  ];
  return providers.filter((provider) => provider.clientId !== '');
}

export function createProductionServices(): AppServices {
  // Expo inlines a variable only where it is written out in full.
  const settings = requireSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_URL: process.env.EXPO_PUBLIC_URL,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  });
  const publicUrl = new URL(settings.EXPO_PUBLIC_URL).origin;
  const firebase = createFirebaseClient(
    { apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY, projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID },
    authPersistence,
  );
  return {
    settings: {
      publicUrl,
      contactEmail: settings.EXPO_PUBLIC_CONTACT_EMAIL,
      identityProviders: listIdentityProviders(),
      sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    },
    firebase,
    mediaStore: createHttpMediaStore(publicUrl, firebase.auth),
    MapRenderer: createGoogleMapRenderer(),
    location: deviceLocation,
    network: deviceNetwork,
    notifier: null,
  };
}
