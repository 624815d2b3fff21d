import '@shopify/flash-list/jestSetup';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

configure({ asyncUtilTimeout: 5000 });

// Sheets and dialogs open and close at once.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

// React Query notifies components from a timer, outside the test's own act() scopes.
notifyManager.setNotifyFunction(notify => act(notify));

// Its garbage collection timers run for minutes and would keep the process alive.
const unref = <Timer>(timer: Timer) => (timer as { unref(): Timer }).unref();
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unref(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => unref(setInterval(callback, delayMs)),
  clearTimeout: timer => clearTimeout(Number(timer)),
  clearInterval: timer => clearInterval(Number(timer)),
});

// FlashList sets state from an animation frame, also outside the test's act() scopes.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback => requestFrame(time => act(() => callback(time)));
