import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapRendererContext } from '@/components/map/SceneMap';
import { getServices, setServices } from '@/platform/services';
import { useIsOnline } from '@/platform/network/connection';
import { UserIdContext, useSession } from '@/platform/session';
import { createCacheEntry } from '@/platform/storage/cache';
import { createProductionServices } from '@/shell/production-services';
import { disableNetwork, terminate } from 'firebase/firestore';
import { z } from 'zod';

export const TEST_USER_ID = 'testUser';

export const PRODUCTION_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-components',
  EXPO_PUBLIC_URL: 'https://packhorn.test',
  EXPO_PUBLIC_CONTACT_EMAIL: 'operator@packhorn.test',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

/** Installs the production services over the native fakes, signed in as `TEST_USER_ID` and without a network. */
export function setUpOfflineServices() {
  beforeAll(async () => {
    Object.assign(process.env, PRODUCTION_SETTINGS);
    setServices(createProductionServices());
    useIsOnline.setState(false, true);
    useSession.setState({ isRestored: true, userId: TEST_USER_ID });
    await disableNetwork(getServices().firebase.db);
  });
  afterAll(() => terminate(getServices().firebase.db));
}

/** Puts data on disk under a hook's `cacheKey`, as an earlier launch would have. */
export function seedCache(cacheKey, data, userId = TEST_USER_ID) {
  createCacheEntry(userId, cacheKey, z.unknown()).write(data);
}

export function renderSignedIn(element) {
  return render(
    <MapRendererContext value={getServices().MapRenderer}>
      <UserIdContext value={TEST_USER_ID}>{element}</UserIdContext>
    </MapRendererContext>,
  );
}

/** A map, or the TV view around one, draws nothing until it has been measured. */
export function layOutMaps() {
  for (const map of screen.queryAllByTestId(/^(map|tv-view)$/))
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}
