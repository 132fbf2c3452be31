import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../frontend/app.config';

const productionConfig = createAppConfig('../frontend/assets');

const config: ExpoConfig = {
  ...productionConfig,
  name: 'Packhorn Dev',
  ios: { ...productionConfig.ios, bundleIdentifier: 'app.packhorn.dev' },
  android: { ...productionConfig.android, package: 'app.packhorn.dev' },
  experiments: {},
};

export default config;
