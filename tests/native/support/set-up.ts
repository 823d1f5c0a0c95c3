import 'react-native-gesture-handler/jestSetup';
import { jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import timers from 'node:timers';
import { NativeModules } from 'react-native';
import { WebSocket } from 'ws';

jest.mock('expo-audio', () => jest.requireActual('./phone').nativeModules.audio);
jest.mock('expo-contacts', () => jest.requireActual('./phone').nativeModules.contacts);
jest.mock('expo-document-picker', () => jest.requireActual('./phone').nativeModules.documentPicker);
jest.mock('expo-file-system', () => jest.requireActual('./phone').nativeModules.fileSystem);
jest.mock('expo-linking', () => jest.requireActual('./phone').nativeModules.linking);
jest.mock('expo-localization', () => jest.requireActual('./phone').nativeModules.localization);
jest.mock('expo-notifications', () => jest.requireActual('./phone').nativeModules.notifications);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').nativeModules.secureStore);
jest.mock('expo-sharing', () => jest.requireActual('./phone').nativeModules.sharing);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { eas: { projectId: 'test-project' } } },
}));

// The libraries' own stand-ins.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: jest.requireActual('./phone').display,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

// The picker's library looks for Android's dialogs as it loads.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) NativeModules[`RNC${name}Picker`] = {};

globalThis.WebSocket = WebSocket;
// A timer that waits to drop unused data would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => timers.setInterval(callback, delay).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});
configure({ asyncUtilTimeout: 60_000 });
