import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as Location from 'expo-location';
import { DateTime, Settings } from 'luxon';
import { AppState, Platform } from 'react-native';
import { ClockInput } from '../../src/components/booking/ClockInput';
import { appVersion } from '../../src/config/env';
import { useLocateOnFocus, useRiderPosition } from '../../src/hooks/booking/useRiderPosition';
import { reportCrash } from '../../src/lib/crashes';
import * as browser from '../../src/lib/notifications.web';
import { watchCrashes } from '../../src/lib/watchCrashes';
import { setCurrentRoute } from '../../src/store/currentRoute';
import { endSession, startSession } from '../../src/store/session';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-location', () => ({ __esModule: true, Accuracy: {} }));

const USER = { id: 'u1', role: 'rider', language: 'en' };

afterEach(() => jest.restoreAllMocks());

/** Android with location switched off, and a user who says no. A dialog's end makes the app active. */
function androidThatRefuses({ permitted }) {
  const dialogs = [];
  const listeners = new Set();
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  async function ask(name) {
    if (dialogs.push(name) > 5) return;
    await new Promise((resolve) => setTimeout(resolve, 1000));
    listeners.forEach((listener) => listener('active'));
  }
  Object.assign(Location, {
    getForegroundPermissionsAsync: async () => ({ granted: permitted }),
    async requestForegroundPermissionsAsync() {
      if (!permitted) await ask('permission');
      return { granted: permitted };
    },
    getLastKnownPositionAsync: async () => null,
    async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
      if (mayShowUserSettingsDialog) await ask('settings');
      throw new Error('Location is off');
    },
  });
  return dialogs;
}

test.each([
  [true, 'settings', 'unavailable'],
  [false, 'permission', 'denied'],
])('permitted %s: Android asks its %s question once', async (permitted, dialog, status) => {
  jest.useFakeTimers();
  await startSession({ token: 'secret', user: USER });
  const dialogs = androidThatRefuses({ permitted });
  renderHook(useLocateOnFocus);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect([dialogs, useRiderPosition.getState().status]).toEqual([[dialog], status]);
  await endSession();
  jest.useRealTimers();
});

test.each(['Europe/Paris', 'America/Denver'])('in %s, Android offers no day too many', (zone) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Settings.defaultZone = zone;
  render(
    <ClockInput mode="date" text="Day" value="2027-02-20" min="2027-02-10" max="2027-05-11" />,
  );
  fireEvent.press(screen.getByText('Day'));
  const [{ minimumDate, maximumDate, timeZoneName = zone }] =
    DateTimePickerAndroid.open.mock.lastCall;
  // Common.java widens the bounds to whole days of the given zone. The calendar is in the phone's.
  const inPicker = (date) => DateTime.fromJSDate(date, { zone: timeZoneName });
  const bounds = [inPicker(minimumDate).startOf('day'), inPicker(maximumDate).endOf('day')];
  Settings.defaultZone = 'system';
  expect(bounds.map((bound) => bound.setZone(zone).toISODate())).toEqual([
    '2027-02-10',
    '2027-05-11',
  ]);
});

test('a keychain that throws leads to sign-in, which then works', async () => {
  await jest.isolateModulesAsync(async () => {
    const { getItemAsync, setItemAsync } = require('expo-secure-store');
    const session = require('../../src/store/session');
    getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt'));
    await session.restoreSession();
    expect(session.useSession.getState()).toMatchObject({ restored: true, user: null });
    await session.startSession({ token: 'new', user: USER });
    expect(await require('../../src/lib/token').readToken()).toBe('new');
  });
});

test('without Intl.PluralRules, as in Hermes, zero is singular in French', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    const { i18n } = require('../../src/i18n');
    expect(i18n.t('news.more', { count: 0, lng: 'fr' })).toBe('0 autre non lue');
  });
  Intl.PluralRules = PluralRules;
});

test("Android's Chrome, whose constructor throws, shows a notification through a worker", async () => {
  const registration = { showNotification: jest.fn() };
  const Notification = Object.assign(() => {}, { permission: 'granted' });
  const serviceWorker = { register: async () => {}, ready: Promise.resolve(registration) };
  Object.assign(globalThis, {
    Notification,
    document: { hidden: true },
    navigator: { serviceWorker },
  });
  await browser.showNotification({ id: 'o1', title: 'Offer', body: '€90' });
  delete globalThis.document;
  expect(registration.showNotification).toHaveBeenCalledWith('Offer', { body: '€90', tag: 'o1' });
});

describe('a crash report', () => {
  const MESSAGE = 'No trip for alice@example.com\n    at Chalet (secret.js:1:2)';
  const crash = (stack) => Object.assign(new TypeError(MESSAGE), { stack });

  test.each([
    [
      `TypeError: ${MESSAGE}\n    at Fare (https://ride.example/js/areas-1f.js:7:12)\n    at https://ride.example/share/TOKEN:1:1`,
      'at Fare (areas-1f.js:7:12)',
    ],
    ['Fare@https://ride.example/js/areas-1f.js?user=alice:8:3', 'at Fare (areas-1f.js:8:3)'],
    [
      `TypeError: ${MESSAGE}\n    at Fare (address at /var/containers/DEVICE/main.jsbundle:1:90)`,
      'at Fare (main.jsbundle:1:90)',
    ],
  ])('holds places in the code, and nothing of the user (%#)', async (stack, frames) => {
    const post = jest.spyOn(axios, 'post').mockResolvedValue();
    setCurrentRoute({ name: 'Receipt', params: { tripId: 't1' } });
    await reportCrash(crash(stack));
    await reportCrash(crash(stack));
    const report = {
      name: 'TypeError',
      stack: frames,
      screen: 'Receipt',
      platform: 'ios',
      version: appVersion,
    };
    expect(post.mock.calls).toEqual([[expect.stringMatching(/\/crashes$/), report]]);
  });

  test('of a fatal error is saved before the app ends', async () => {
    const endApp = jest.fn(() => AsyncStorage.getItem('unsentCrash'));
    globalThis.ErrorUtils.setGlobalHandler(endApp);
    watchCrashes();
    await globalThis.ErrorUtils.getGlobalHandler()(crash('at End (index.bundle:1:1)'), true);
    expect(await endApp.mock.results[0].value).toContain('at End');
  });
});
