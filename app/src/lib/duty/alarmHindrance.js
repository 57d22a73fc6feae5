import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { alarmsAreExact, openAlarmSettings } from './exactAlarms';

const MUTED = { kind: 'muted', mend: () => Linking.openSettings() };
const INEXACT = { kind: 'inexact', mend: openAlarmSettings };

/** What would keep an alarm from ringing on time, as `{ kind, mend }`, or null. */
export async function findAlarmHindrance() {
  if (!(await Notifications.getPermissionsAsync()).granted) return MUTED;
  return (await alarmsAreExact()) ? null : INEXACT;
}
