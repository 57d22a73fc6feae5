import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

/**
 * Without this permission, which Android 14 withholds by default, expo-notifications sets an alarm
 * that may ring an hour late. One that is set stays inexact until it is set again.
 */
export const alarmsAreExact = () => canScheduleExactAlarms();
export const openAlarmSettings = () => openSettings('alarms');
