import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { URGENT_BUZZES } from './haptics';
import { stillToCome } from './notificationTimes';

// Whoever has refused notifications still has the screens.
const ignore = () => {};

/** iOS gives a push's data only when the sender has put it under `body`. */
const dataOf = ({ request: { content, trigger } }) => content.data ?? trigger?.payload ?? {};
const isPush = ({ request }) => request.trigger?.type === 'push';

// The system asks only while the app is in front, where it hears the same news and draws a banner.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const ours = !isPush(notification);
    const alarm = ours && Boolean(dataOf(notification).alarm);
    return {
      shouldShowBanner: alarm,
      // Android cannot list a notification without also showing its banner.
      shouldShowList: alarm || (ours && Platform.OS === 'ios'),
      shouldPlaySound: ours,
      shouldSetBadge: false,
    };
  },
});

/** A channel of their own lets a driver keep offers loud and everything else quiet. */
async function openChannel(timeSensitive) {
  if (Platform.OS !== 'android') return null;
  const channelId = timeSensitive ? 'driving' : 'trips';
  await Notifications.setNotificationChannelAsync(channelId, {
    name: timeSensitive ? i18n.t('notifications.urgentChannel') : i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.MAX,
    ...(timeSensitive && { vibrationPattern: URGENT_BUZZES }),
  });
  return { channelId };
}

export const prepareUrgentNotifications = () => openChannel(true).catch(ignore);

/** Asks for permission, then gives the APNs or FCM token and each new one. Returns the undo. */
export function watchDeviceToken(onToken) {
  const tell = ({ type, data }) => onToken({ pushToken: data, pushPlatform: type });
  async function start() {
    // Android shows the permission question only once a channel exists.
    await openChannel(false);
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    Notifications.getDevicePushTokenAsync().then(tell, ignore);
    return Notifications.addPushTokenListener(tell);
  }
  const started = start().catch(ignore);
  return () => void started.then((listener) => listener?.remove());
}

async function schedule({ id, title, body, data, timeSensitive }, time) {
  const channel = await openChannel(timeSensitive);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { ...data, ...(time && timeSensitive && { alarm: true }) },
      interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
    },
    trigger: time || channel ? { ...time, ...channel } : null,
  });
}

/** Shows a notification now or `inSeconds`. One with the same `id` is replaced, shown or not. */
export function showNotification({ inSeconds, ...notification }) {
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return schedule(notification, inSeconds && { type, seconds: inSeconds }).catch(ignore);
}

export const withdrawNotification = (id) =>
  Promise.allSettled([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);

/** Takes the pushes of one type out of the tray, which their sender cannot do. */
export async function withdrawPushes(type) {
  const shown = await Notifications.getPresentedNotificationsAsync().catch(() => []);
  const pushes = shown.filter((one) => isPush(one) && dataOf(one).type === type);
  await Promise.all(pushes.map(({ request }) => withdrawNotification(request.identifier)));
}

async function replaceSet(setName, list) {
  const wanted = stillToCome(setName, list);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const gone =
      identifier.startsWith(`${setName}:`) && !wanted.some(({ id }) => id === identifier);
    if (gone) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { date, ...notification } of wanted) {
    await schedule(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date });
  }
}

let changes = Promise.resolve();
/** One at a time, or an older list could be scheduled after a newer one. */
const inTurn = (change) => (changes = changes.then(change).catch(ignore));

/**
 * Makes the named set of scheduled notifications equal to `list`. They come with the app closed.
 * @param {import('./notificationTimes').ScheduledNotification[]} list
 */
export const syncScheduled = (setName, list) => inTurn(() => replaceSet(setName, list));

/** Calls back with the `data` of a tapped notification, also of one that launched the app. */
export function onNotificationTap(handler) {
  const handle = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(dataOf(response.notification));
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

/** Giving up the token also silences a phone that signs out where the server cannot be told. */
export const stopNotifications = () =>
  Promise.allSettled([
    inTurn(() => Notifications.cancelAllScheduledNotificationsAsync()),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
