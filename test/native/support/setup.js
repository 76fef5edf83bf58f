import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { storedFiles } from './memoryFileSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `crossbench:/${path}`,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-file-system', () => require('./memoryFileSystem'));
jest.mock('expo-audio', () => require('./mocks/expoAudio'));
jest.mock('expo-notifications', () => require('./mocks/expoNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../../../app.config')({ serverUrl: null });
  return { __esModule: true, ...constants, default: { ...constants.default, expoConfig } };
});
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  storedFiles.clear();
  await AsyncStorage.clear();
});
