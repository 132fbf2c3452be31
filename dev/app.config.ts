import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../frontend/app.config';

const config: ExpoConfig = {
  ...productionConfig,
  name: 'Packhorn Dev',
  ios: { ...productionConfig.ios, bundleIdentifier: 'app.packhorn.dev' },
  android: { ...productionConfig.android, package: 'app.packhorn.dev' },
  experiments: {},
};

export default config;
