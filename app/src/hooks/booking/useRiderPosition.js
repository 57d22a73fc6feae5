import { useFocusEffect } from '@react-navigation/native';
import * as Location from 'expo-location';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { metresBetween } from '#rules/geo.js';
import { MINUTE } from '#rules/time.js';
import { onSignOut } from '../../store/session';

/** A phone at rest wanders by this much, which must not move the pickup. */
const JITTER_M = 20;
const UNKNOWN = { status: 'locating', position: null };

/** `status` is `locating`, `found`, `denied` or `unavailable`. */
export const useRiderPosition = create(() => UNKNOWN);

function accept({ coords: { latitude: lat, longitude: lng, accuracy } }) {
  const known = useRiderPosition.getState().position;
  const position = { lat, lng, accuracy };
  if (known && metresBetween(known, position) < JITTER_M && known.accuracy <= accuracy) return;
  useRiderPosition.setState({ status: 'found', position });
}

let permissionQuestion = null;

/**
 * Reads the position once. Only the first reading may open the system's dialogs. On Android the end
 * of each makes the app active again, which reads again, and a second refusal would be for good.
 */
async function locateRider() {
  try {
    const first = !permissionQuestion;
    permissionQuestion ??= Location.requestForegroundPermissionsAsync();
    const answer = await permissionQuestion;
    const { granted } = first ? answer : await Location.getForegroundPermissionsAsync();
    if (!granted) return useRiderPosition.setState({ status: 'denied', position: null });
    const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE });
    if (recent) accept(recent);
    // Without `maximumAge`, a browser answers with any position that it remembers.
    const options = {
      accuracy: Location.Accuracy.High,
      maximumAge: 0,
      mayShowUserSettingsDialog: first,
    };
    accept(await Location.getCurrentPositionAsync(options));
  } catch {
    useRiderPosition.setState(({ position }) => (position ? {} : { status: 'unavailable' }));
  }
}

/** Locates the rider whenever this screen comes into view, so later steps keep a still pickup. */
export function useLocateOnFocus() {
  useFocusEffect(
    useCallback(() => {
      locateRider();
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') locateRider();
      });
      return () => listener.remove();
    }, []),
  );
}

onSignOut(() => {
  permissionQuestion = null;
  useRiderPosition.setState(UNKNOWN);
});
