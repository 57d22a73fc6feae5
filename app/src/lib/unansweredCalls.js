import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE, SECOND } from '#rules/time.js';
import { i18n } from '../i18n';
import { showBanner } from '../store/banner';
import { onSignOut } from '../store/session';
import { api } from './api';
import { isOnline, useOnline } from './connection';
import { queryClient } from './queryClient';
import { rereadAll } from './staleness';

/**
 * A write whose outcome the app does not know yet. Only the first four fields reach the disk, so
 * nothing that was typed, such as a card's number, is ever stored.
 * @typedef {object} Call
 * @property {string} key Its Idempotency-Key.
 * @property {string} intent Its method and path.
 * @property {string} label What the user would call it, such as "Refund of €10".
 * @property {number} sentAt
 * @property {string} [body]
 * @property {boolean} [inFlight]
 * @property {boolean} [inDoubt] The user has been told that not even the server knows.
 * @property {(outcome: { state: string, answer?: unknown }) => void} [onOutcome]
 */

const PREFIX = 'unanswered:';
const LOOK_UP_EVERY_MS = 3 * SECOND;
/** A call that the server has not seen may still be on its way for this long. */
const LONGEST_TRANSIT_MS = MINUTE;

/** @type {Map<string, Call>} */
const calls = new Map();

// A full disk must not stop a write, and a look-up that fails is made again.
const ignore = () => {};

export function rememberCall(call) {
  const { key, intent, label, sentAt } = call;
  calls.set(key, call);
  const saved = JSON.stringify({ key, intent, label, sentAt });
  return AsyncStorage.setItem(PREFIX + key, saved).catch(ignore);
}

export function forgetCall({ key }) {
  calls.delete(key);
  return AsyncStorage.removeItem(PREFIX + key).catch(ignore);
}

const waiting = () => [...calls.values()].filter(({ inFlight }) => !inFlight);

export const unansweredCall = (intent) => waiting().findLast((call) => call.intent === intent);

/** Resolves to a `state` of `done` (with the `answer`), `running`, `interrupted` or `unknown`. */
export const fetchOutcome = ({ key }) => api.get(`/requests/${key}`);

function report(call, text, tone) {
  showBanner({ title: call.label, body: text, tone });
  // After a restart, nothing remembers which queries the call has outdated.
  queryClient.invalidateQueries({ stale: true });
  rereadAll();
}

/** Closes a call that is found to have succeeded, and shows its effect on every screen. */
export function reportSuccess(call) {
  forgetCall(call);
  report(call, i18n.t('write.wentThrough'), 'success');
}

/** The server died during the call. While its body is known, the same tap can still reuse its key. */
export function reportDoubt(call) {
  if (!call.body) forgetCall(call);
  call.inDoubt = true;
  report(call, i18n.t('write.inDoubt'), 'warning');
}

async function lookUp(call) {
  if (call.inDoubt) return;
  const outcome = await fetchOutcome(call);
  // Meanwhile the user may have tried again, and that try has taken over.
  if (calls.get(call.key) !== call) return;
  if (outcome.state === 'done') reportSuccess(call);
  if (outcome.state === 'interrupted') reportDoubt(call);
  call.onOutcome?.(outcome);
  if (outcome.state !== 'unknown' || Date.now() - call.sentAt < LONGEST_TRANSIT_MS) return;
  forgetCall(call);
  if (!call.onOutcome) {
    showBanner({ title: call.label, body: i18n.t('write.notReceived'), tone: 'warning' });
  }
}

let lookingUp = null;

function lookUpAll() {
  if (!isOnline()) return;
  lookingUp ??= Promise.allSettled(waiting().map(lookUp)).finally(() => (lookingUp = null));
}

async function restore() {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  for (const name of names) {
    const call = JSON.parse(await AsyncStorage.getItem(name));
    if (call && !calls.has(call.key)) calls.set(call.key, call);
  }
}

/** Finds out what became of each unanswered call, also from an earlier launch. Returns the undo. */
export function watchUnansweredCalls() {
  restore().then(lookUpAll, ignore);
  const timer = setInterval(lookUpAll, LOOK_UP_EVERY_MS);
  const unsubscribe = useOnline.subscribe(lookUpAll);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

onSignOut(() => Promise.all([...calls.values()].map(forgetCall)));
