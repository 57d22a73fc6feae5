import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

/** Waits and buzzes in turn, in milliseconds: long enough to be felt on a dashboard mount. */
export const URGENT_BUZZES = [0, 500, 250, 500, 250, 500];

// A device with no vibration motor rejects, which is no reason to fail a tap.
const ignore = () => {};

export const haptics = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  strong: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  urgent: () => Vibration.vibrate(URGENT_BUZZES),
};
