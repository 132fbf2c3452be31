import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// A first render compiles its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('expo-file-system', () => require('./fakes/expo-file-system'));
jest.mock('expo-secure-store', () => require('./fakes/expo-secure-store'));
jest.mock('expo-location', () => require('./fakes/expo-location'));
jest.mock('expo-sensors', () => require('./fakes/expo-sensors'));
jest.mock('expo-task-manager', () => require('./fakes/expo-task-manager'));
jest.mock('expo-notifications', () => require('./fakes/expo-notifications'));
jest.mock('react-native-maps', () => require('./fakes/react-native-maps'));
jest.mock('expo-crypto', () => require('./fakes/expo-crypto'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Only the native dialog modules are replaced, so the date picker's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { openPickerDialog } = require('./fakes/android-date-picker');
  return {
    ...registry,
    getEnforcing: (name) =>
      /(Date|Time)Picker$/.test(name) ? { open: openPickerDialog } : registry.getEnforcing(name),
  };
});
