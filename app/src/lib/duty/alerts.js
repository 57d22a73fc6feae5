import { AppState } from 'react-native';
import { MINUTE, SECOND } from '#rules/time.js';
import { i18n } from '../../i18n';
import { formatMinutes, formatMoney } from '../../utils/format';
import * as signals from './signals';

const SILENCE_ALARM = 'position-silence';
const SILENCE_MS = 3 * MINUTE;
const REARM_MS = 30 * SECOND;

// A driver who has refused notifications still has the screens.
const ignore = () => {};
const notify = (notification) => signals.raise(notification).catch(ignore);
const withdraw = (id) => signals.withdraw(id).catch(ignore);

export const prepareAlerts = () => signals.prepareSignals().catch(ignore);

let announced = new Set();

/** Rings once for each new offer, however it was learnt of, and withdraws those that have gone. */
export function announceOffers(offers) {
  const open = new Set(offers.map(({ id }) => id));
  for (const id of announced) if (!open.has(id)) withdraw(id);
  for (const offer of offers.filter(({ id }) => !announced.has(id))) {
    signals.vibrate();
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

const EXPLAINED = ['trip_cancelled', 'reassigned', 'driver_busy'];

/** The title and body that tell a driver why a tap was refused. */
export function describeRefusal({ code, message }) {
  const words = `duty.refused.${EXPLAINED.includes(code) ? code : 'other'}`;
  return { title: i18n.t(`${words}.title`), body: i18n.t(`${words}.body`, { message }) };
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
  withdraw(SILENCE_ALARM);
}
