import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api } from './api';
import { isOnline, setOnline, useOnline } from './connection';

const PROBE_EVERY_MS = 3000;

/** The outcome is noted by the HTTP client, as for any other call. */
const probe = () => api.get('/health').catch(() => {});

/** Notices when the server is lost or back, and has stale queries refetched. Returns the undo. */
export function watchConnection() {
  // NetInfo would probe a Google host. Our own requests already tell what matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const timer = setInterval(() => !isOnline() && probe(), PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const subscriptions = [
    useOnline.subscribe((online) => onlineManager.setOnline(online)),
    // React Query hears the browser go offline, which NetInfo misses in Chrome.
    onlineManager.subscribe((online) => !online && setOnline(false)),
    NetInfo.addEventListener(probe),
  ];
  return () => {
    clearInterval(timer);
    appState.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
