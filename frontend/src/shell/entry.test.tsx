import { Platform } from 'react-native';
import { PRODUCTION_SETTINGS } from '../../testing/render-app';
import { createProductionServices } from './production-services';

beforeEach(() => void Object.assign(process.env, PRODUCTION_SETTINGS));

test('missing settings stop the start with their names', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  delete process.env.EXPO_PUBLIC_URL;
  expect(createProductionServices).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_URL.',
  );
});

test("a missing map key stops the start with this platform's setting name", () => {
  const name = `EXPO_PUBLIC_GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
  Reflect.deleteProperty(process.env, name);
  expect(createProductionServices).toThrow(name);
});
