import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from './secure-store';

// Hermes lacks these.
delete globalThis.crypto;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Array.prototype.toSorted;
delete Object.groupBy;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => jest.requireActual('./secure-store'));
jest.mock('react-native-health-connect', () => jest.requireActual('./health-connect'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: process.env.TZ }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ language: 'en' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('../../screens/formal/report-editor/RichTextEditor', () => 'RichTextEditor');

beforeEach(async () => {
  await AsyncStorage.clear();
  Object.assign(keychain, { values: new Map(), isLocked: false });
});
