import { haptics } from '../haptics';

const shown = new Map();

export const vibrate = haptics.success;

export async function prepareSignals() {
  if (navigator.userActivation?.isActive) await window.Notification?.requestPermission();
}

/** For a driver who is in another tab. A page cannot leave one to be shown later. */
export async function raise({ id, title, body, inSeconds }) {
  if (inSeconds || !document.hidden || window.Notification?.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => window.focus();
  shown.set(id, notification);
}

export async function withdraw(id) {
  shown.get(id)?.close();
  shown.delete(id);
}
