import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { i18n } from '../i18n';

const CHANNEL = 'trips';

// While the app is in front it draws its own banner, so the system only lists the notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: AppState.currentState !== 'active',
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission, and gives the APNs or FCM token, or null when refused. */
export async function getDeviceToken() {
  // Android shows the permission question only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('notifications.channel'),
      importance: Notifications.AndroidImportance.MAX,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
}

/** Showing the same `id` again replaces the notification. */
export function showNotification({ id, title, body, data }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Calls back with the `data` of a tapped notification, also of one that launched the app. */
export function onNotificationTap(handler) {
  const handle = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

/** Giving up the token also silences a phone that signs out where the server cannot be told. */
export const stopNotifications = () =>
  Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
