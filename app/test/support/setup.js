import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// React Native loads a component at its first use, and with no cache Jest takes seconds to compile it.
configure({ asyncUtilTimeout: 20_000 });

// The cache keeps trips for weeks, and its timers must not keep Jest alive as long.
function inBackground(timer) {
  timer.unref?.();
  return timer;
}
timeoutManager.setTimeoutProvider({
  setTimeout: (task, delay) => inBackground(setTimeout(task, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (task, delay) => inBackground(setInterval(task, delay)),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-teleport', () => require('react-native-teleport/jest'));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});
jest.mock('expo-notifications', () => require('./notificationCentre'));
jest.mock('../../src/components/map', () => require('./mapStub'));
