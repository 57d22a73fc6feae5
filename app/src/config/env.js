import { Platform } from 'react-native';
import { version } from '../../package.json';

export const appVersion = version;

const LOCAL_SERVER = 'http://localhost:3000';

/** The built web app is served by the API itself. Under Metro, a browser may name another one. */
function webApiUrl() {
  if (!__DEV__) return window.location.origin;
  return window.localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? LOCAL_SERVER;
}

export const apiUrl =
  Platform.OS === 'web' ? webApiUrl() : (process.env.EXPO_PUBLIC_API_URL ?? LOCAL_SERVER);
