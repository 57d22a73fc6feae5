import * as Location from 'expo-location';
import { toReading } from './readings';

/** A browser reports only when the position changes, or when it can no longer tell. */
export const REST_LIFE_MS = Infinity;

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

/** A browser that allows location for one visit may go on saying that it has not been asked. */
let allowedThisVisit = false;

export async function mayLocate() {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  return granted || (allowedThisVisit && status !== 'denied');
}

export async function askToLocate() {
  // The status is "granted" even when the first position fails to come.
  allowedThisVisit = (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

let watch = null;

export async function stopLocating() {
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = null;
}

// expo-location's own watch tells nothing of errors in a browser.
export async function startLocating({ onReadings, onLost }) {
  stopLocating();
  watch = navigator.geolocation.watchPosition(
    // Safari's timestamps are not always on the page's clock, and no cached position is allowed.
    ({ coords }) => onReadings([toReading({ coords, timestamp: Date.now() })]),
    onLost,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}
