// Stands in for expo-notifications, and behaves as its Swift and Kotlin source does.
import { AppState, Platform } from 'react-native';

let handler;
const listeners = { token: new Set(), tap: new Set() };
const listen = (name) => (listener) => {
  listeners[name].add(listener);
  return { remove: () => listeners[name].delete(listener) };
};

async function deliver(request) {
  const notification = { request };
  // The handler is asked only in front.
  const { shouldShowBanner: banner, shouldShowList: list } =
    AppState.currentState === 'background'
      ? { shouldShowBanner: true, shouldShowList: true }
      : await handler.handleNotification(notification);
  // Android has one switch for both: NotificationBehaviorRecord.shouldPresentAlert.
  const both = Platform.OS === 'android' && (banner || list);
  if (list || both) phone.tray.set(request.identifier, notification);
  if (banner || both) phone.banners.push(request.content.title);
}

/** The system's side, for tests to look at and act on. */
export const phone = {
  reset() {
    Object.assign(phone, { tray: new Map(), scheduled: new Map(), channels: new Map() });
    Object.assign(phone, { banners: [], allowed: true, token: 'token-1', lastTap: null });
  },
  /** iOS reads a push's data from `body` alone: NotificationRecords.serializedNotificationData. */
  push: (title, payload) =>
    deliver({
      identifier: `push-${title}`,
      content: { title, data: Platform.OS === 'ios' ? (payload.body ?? null) : payload },
      trigger: { type: 'push', ...(Platform.OS === 'ios' && { payload }) },
    }),
  ring(identifier) {
    const request = phone.scheduled.get(identifier);
    phone.scheduled.delete(identifier);
    return deliver(request);
  },
  tap(identifier) {
    phone.lastTap = { notification: phone.tray.get(identifier) };
    listeners.tap.forEach((listener) => listener(phone.lastTap));
  },
  issueToken(data) {
    phone.token = data;
    listeners.token.forEach((listener) => listener({ type: Platform.OS, data }));
  },
};
phone.reset();

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval', DATE: 'date' };
export const AndroidImportance = { MAX: 7 };

export const setNotificationHandler = (given) => (handler = given);
export const setNotificationChannelAsync = async (id, channel) => phone.channels.set(id, channel);
export const getPermissionsAsync = async () => ({ granted: phone.allowed });
export const requestPermissionsAsync = getPermissionsAsync;

export const addPushTokenListener = listen('token');
/** Asking for the token also tells the listeners: PushTokenModule. */
export async function getDevicePushTokenAsync() {
  await null;
  phone.issueToken(phone.token);
  return { type: Platform.OS, data: phone.token };
}
export const unregisterForNotificationsAsync = async () => (phone.token = null);

export const scheduleNotificationAsync = jest.fn(async (request) =>
  request.trigger?.type ? phone.scheduled.set(request.identifier, request) : deliver(request),
);
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = jest.fn(async (id) => phone.scheduled.delete(id));
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();

export const getPresentedNotificationsAsync = async () => [...phone.tray.values()];
export const dismissNotificationAsync = jest.fn(async (id) => phone.tray.delete(id));
export const dismissAllNotificationsAsync = async () => phone.tray.clear();

export const addNotificationResponseReceivedListener = listen('tap');
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);
