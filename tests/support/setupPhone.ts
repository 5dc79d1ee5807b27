import { format } from 'node:util';

import '@shopify/flash-list/jestSetup';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { expoModules as mockModules } from './phone/expoModules';
import { phone, resetPhone } from './phone/fakePhone';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-audio', () => mockModules.audio);
jest.mock('expo-keep-awake', () => mockModules.keepAwake);
jest.mock('expo-localization', () => mockModules.localization);
jest.mock('expo-network', () => mockModules.network);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  ...mockModules.haptics,
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// @gorhom/bottom-sheet passes dependency lists to Reanimated, and finds no native node in Jest.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2026-03-10T09:00:00+09:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  resetPhone();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_eventName, listener) => phone.subscribe('appState', listener));

  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  const unexpectedMessages = consoleMessages.filter((text) => !LIBRARY_WARNING_PATTERN.test(text));
  if (unexpectedMessages.length > 0) {
    throw new Error(`unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
