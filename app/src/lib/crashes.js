import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';
import { apiUrl, appVersion } from '../config/env';
import { useCurrentRoute } from '../store/currentRoute';

const STORAGE_KEY = 'unsentCrash';
const MAX_STACK_LENGTH = 4000;
/** "at name (…/file.js:1:2)" in V8 and Hermes, "name@…/file.js:1:2" in Safari and Firefox. */
const FUNCTION = /^\s*(?:at (?:async |new )?([\w$.<>]+) \(|([\w$.<>]+)@)/;
const PLACE = /([\w.-]+\.(?:m?js|bundle|jsbundle))\b\S*?(:\d+:\d+)\)?$/;

/** The message may quote what somebody typed, and an address may hold a token, so both stay out. */
function framesOf({ stack, message }) {
  return String(stack ?? '')
    .replace(message ? `: ${message}` : '', '')
    .split('\n')
    .flatMap((line) => {
      const [place, name] = [line.match(PLACE), line.match(FUNCTION)];
      return place ? [`at ${name?.[1] ?? name?.[2] ?? 'anonymous'} (${place[1]}${place[2]})`] : [];
    })
    .join('\n')
    .slice(0, MAX_STACK_LENGTH);
}

const describe = (error) => ({
  name: /^\w{1,60}$/.test(error.name ?? '') ? error.name : 'Error',
  stack: framesOf(error),
  screen: useCurrentRoute.getState().name ?? 'Start',
  platform: Platform.OS,
  version: appVersion,
});

// Reporting a crash must never cause another.
const ignore = () => {};
const alreadySaved = new Set();

/** Keeps a report on the disk, since the app may end before it can be sent. Once for each fault. */
export async function saveCrash(error) {
  const report = JSON.stringify(describe(error ?? {}));
  if (alreadySaved.has(report)) return;
  alreadySaved.add(report);
  await AsyncStorage.setItem(STORAGE_KEY, report).catch(ignore);
}

async function send() {
  const report = await AsyncStorage.getItem(STORAGE_KEY);
  if (!report) return;
  await AsyncStorage.removeItem(STORAGE_KEY);
  // Not through our client, which would name the user.
  await axios
    .post(`${apiUrl}/crashes`, JSON.parse(report))
    .catch(({ response }) => response || AsyncStorage.setItem(STORAGE_KEY, report));
}

export const sendSavedCrash = () => send().catch(ignore);
export const reportCrash = (error) => saveCrash(error).then(sendSavedCrash);
