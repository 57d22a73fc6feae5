import { AppState } from 'react-native';
import { MINUTE, SECOND } from '#rules/time.js';
import { i18n } from '../../i18n';
import { formatMinutes, formatMoney } from '../../utils/format';
import { haptics } from '../haptics';
import { showNotification, withdrawNotification, withdrawPushes } from '../notifications';

const SILENCE_ALARM = 'position-silence';
const SILENCE_MS = 3 * MINUTE;
const REARM_MS = 30 * SECOND;

const notify = (notification) => showNotification({ ...notification, timeSensitive: true });

/** Null until the offers are first known. */
let announced = null;

/** Rings once for each new offer, however it was learnt of, and withdraws those that have gone. */
export function announceOffers(offers) {
  const open = new Set(offers.map(({ id }) => id));
  // The app's own notification says more than the server's push, which would also outlive the offer.
  if (open.size > 0 || announced?.size !== 0) withdrawPushes('offer');
  for (const id of announced ?? []) if (!open.has(id)) withdrawNotification(id);
  for (const offer of offers.filter(({ id }) => !announced?.has(id))) {
    haptics.urgent();
    notify({
      id: offer.id,
      title: i18n.t('offer.notification.title', { fare: formatMoney(offer.fare) }),
      body: i18n.t('offer.notification.body', {
        away: formatMinutes(Math.max(1, offer.etaMin)),
        from: offer.pickupAddress,
        to: offer.dropAddress,
      }),
      data: { type: 'offer', tripId: offer.tripId },
    });
  }
  announced = open;
}

const EXPLAINED = ['trip_cancelled', 'trip_ended', 'reassigned', 'driver_busy'];

/** The title and body that tell a driver why a tap was refused. */
export function describeRefusal({ code, message, kept }) {
  const words = `duty.refused.${EXPLAINED.includes(code) ? code : 'other'}`;
  const body = kept ? i18n.t('duty.refused.kept') : i18n.t(`${words}.body`, { message });
  return { title: i18n.t(`${words}.title`), body };
}

/** In front, the app shows a dialog instead. */
export function announceRefusal(refusal) {
  if (AppState.currentState === 'active') return;
  notify({ id: `refusal-${refusal.tripId}`, ...describeRefusal(refusal), data: {} });
}

let armedAt = -Infinity;

/**
 * Hands the system a warning to show in a few minutes, and puts it off while positions get through.
 * So it also rings when the app has been killed and can warn of nothing itself.
 */
export function armSilenceAlarm() {
  if (Math.abs(Date.now() - armedAt) < REARM_MS) return;
  armedAt = Date.now();
  notify({
    id: SILENCE_ALARM,
    title: i18n.t('duty.silent.title'),
    body: i18n.t('duty.silent.alarm'),
    data: {},
    inSeconds: SILENCE_MS / SECOND,
  });
}

export function disarmSilenceAlarm() {
  armedAt = -Infinity;
  withdrawNotification(SILENCE_ALARM);
}
