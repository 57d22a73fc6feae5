import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { i18n } from '../../i18n';

const CHANNEL = 'driving';
/** Waits and buzzes in turn, in milliseconds: long enough to be felt on a dashboard mount. */
const BUZZES = [0, 500, 250, 500, 250, 500];

export const vibrate = () => Vibration.vibrate(BUZZES);

/** A channel of their own lets a driver keep offers loud and everything else quiet. */
export async function prepareSignals() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('duty.channel'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: BUZZES,
  });
}

/** Shows a notification now or `inSeconds`. One with the same `id` is replaced, shown or not. */
export function raise({ id, inSeconds, ...content }) {
  const later = inSeconds && {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: inSeconds,
  };
  const trigger = Platform.OS === 'android' ? { ...later, channelId: CHANNEL } : later;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: trigger || null,
  });
}

export const withdraw = (id) =>
  Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
