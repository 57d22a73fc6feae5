import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { FIX_INTERVAL } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { colors } from '../../constants/colors';
import { i18n } from '../../i18n';

/** Its positions arrive in `positionTask.js`, whether the app is in front, behind or closed. */
export const POSITION_TASK = 'driver-position';

/** Phones keep reporting while parked, so a longer silence means that location has stopped. */
export const REST_LIFE_MS = 2 * MINUTE;

const isPrecise = ({ ios, android }) =>
  ios?.accuracy !== 'reduced' && (android?.accuracy ?? 'fine') === 'fine';

/** Whether precise location is allowed "always", and switched on. It asks nothing of the user. */
export async function mayLocate() {
  const [inUse, always, switchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return inUse.granted && isPrecise(inUse) && always.granted && switchedOn;
}

/** Both systems grant "always" only after "while in use". */
export async function askToLocate() {
  const inUse = await Location.requestForegroundPermissionsAsync();
  if (inUse.granted) await Location.requestBackgroundPermissionsAsync();
}

export const openLocationSettings = () => Linking.openSettings();

/** Starting again is harmless, and revives a task that the system has stopped. */
export async function startLocating() {
  // Android refuses from the background, where a running task needs no help.
  if (AppState.currentState === 'background') return;
  await Location.startLocationUpdatesAsync(POSITION_TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    // Only Android keeps to the interval. Without a distance of 0, neither reports a parked car.
    timeInterval: FIX_INTERVAL,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('duty.service.title'),
      notificationBody: i18n.t('duty.service.body'),
      notificationColor: colors.brand,
    },
  });
}

export async function stopLocating() {
  if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK)) {
    await Location.stopLocationUpdatesAsync(POSITION_TASK);
  }
}
