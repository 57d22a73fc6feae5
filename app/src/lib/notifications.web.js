// A browser has no device token, and runs nothing once its page is closed.
import { DAY } from '#rules/time.js';
import { showBanner } from '../store/banner';
import { stillToCome } from './notificationTimes';

const ignore = () => {};

/** Android's Chrome shows a notification only through a service worker. Null without permission. */
async function worker() {
  if (window.Notification?.permission !== 'granted') return null;
  await navigator.serviceWorker.register('/notification-worker.js');
  return navigator.serviceWorker.ready;
}

/** Call it from a tap: a browser puts the question at no other time. */
export async function prepareUrgentNotifications() {
  if (navigator.userActivation?.isActive) await window.Notification?.requestPermission();
}

export const watchDeviceToken = () => ignore;
export const withdrawPushes = async () => {};

/** For somebody who is in another tab. A page cannot leave one to be shown after its end. */
export async function showNotification({ id, title, body, data, inSeconds }) {
  if (inSeconds || !document.hidden) return;
  await worker()
    .then((registration) => registration?.showNotification(title, { body, data, tag: id }))
    .catch(ignore);
}

async function close(filter) {
  const shown = await (await worker())?.getNotifications(filter);
  shown?.forEach((notification) => notification.close());
}

export const withdrawNotification = (id) => close({ tag: id }).catch(ignore);

function ring(notification) {
  const { title, body, timeSensitive } = notification;
  if (timeSensitive) showBanner({ title, body, tone: 'warning' });
  showNotification(notification);
}

const timersOfSet = new Map();

export async function syncScheduled(setName, list) {
  timersOfSet.get(setName)?.forEach((timer) => clearTimeout(timer));
  const timers = stillToCome(setName, list)
    // A timer of more than 24 days would fire at once.
    .filter(({ date }) => date - Date.now() < 24 * DAY)
    .map((notification) => setTimeout(ring, notification.date - Date.now(), notification));
  timersOfSet.set(setName, timers);
}

export function onNotificationTap(handler) {
  const listener = ({ data }) => handler(data ?? {});
  navigator.serviceWorker?.addEventListener('message', listener);
  return () => navigator.serviceWorker?.removeEventListener('message', listener);
}

export async function stopNotifications() {
  for (const setName of timersOfSet.keys()) syncScheduled(setName, []);
  await close().catch(ignore);
}
