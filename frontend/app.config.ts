import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0E0E0E';
const APPLICATION_ID = 'app.packhorn';
const LOCATION_PURPOSE =
  'Packhorn shows you on the map and, while you track a run, shares your position with its pack.';

/** `assetDirectory` is relative to the Expo project that uses the config. */
export const createAppConfig = (assetDirectory: string): ExpoConfig => ({
  name: 'Packhorn',
  slug: 'packhorn',
  scheme: 'packhorn',
  version: '1.0.0',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: `${assetDirectory}/icon.png`,
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, requireFullScreen: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, the job that delivers the first background fix crashes the app.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.ACCESS_MEDIA_LOCATION'],
    // expo-sensors declares it for its pedometer.
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
    // The outbox holds positions, which must not reach a cloud backup.
    allowBackup: false,
  },
  web: { output: 'single', favicon: `${assetDirectory}/favicon.png`, themeColor: BACKGROUND_COLOR },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-notifications',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: `${assetDirectory}/logo.png`, imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: `${LOCATION_PURPOSE} "Always" lets it remind you to start when you reach a run.`,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Packhorn uses the camera for photos that you take on trail.',
        photosPermission: "Packhorn adds the photos that you choose to a run's gallery.",
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
});

export default createAppConfig('./assets');
