import { DateTime } from 'luxon';
import { inAlps } from '#rules/time.js';
import { i18n } from '../i18n';
import { serverNow } from '../lib/serverClock';
import { NO_BREAK } from './minutes';

export { formatMinutes } from './minutes';

const locale = () => (i18n.language === 'fr' ? 'fr-FR' : 'en-GB');
const alpine = (instant) => inAlps(instant).setLocale(locale());

/** Whole sums drop their cents, unless `exact` asks for them, as in a column of a receipt. */
export function formatMoney(cents, { exact = false } = {}) {
  return (cents / 100).toLocaleString(locale(), {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: exact || cents % 100 !== 0 ? 2 : 0,
  });
}

export const formatNumber = (value) => value.toLocaleString(locale(), { maximumFractionDigits: 1 });

export const formatKm = (km) => `${formatNumber(km)}${NO_BREAK}km`;

export function formatCountdown(seconds) {
  const whole = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatClock = (instant) => alpine(instant).toFormat('HH:mm');

export const formatCalendarDate = (instant) => alpine(instant).toLocaleString(DateTime.DATE_MED);

export function formatDay(instant) {
  const day = alpine(instant).startOf('day');
  const today = alpine(serverNow()).startOf('day');
  const daysAhead = day.diff(today, 'days').days;
  if (daysAhead === 0) return i18n.t('controls.today');
  if (daysAhead === 1) return i18n.t('controls.tomorrow');
  if (daysAhead === -1) return i18n.t('controls.yesterday');
  const year = day.year === today.year ? undefined : 'numeric';
  return day.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year });
}

export const formatDateTime = (instant) => `${formatDay(instant)}, ${formatClock(instant)}`;

export const phoneIsOnAlpineTime = (instant = serverNow()) =>
  alpine(instant).offset === -new Date(instant).getTimezoneOffset();

/** A day that comes back every year, given as "MM-DD". */
export const formatDayOfYear = (monthDay) =>
  alpine(`2000-${monthDay}T12:00Z`)
    .toLocaleString({ day: 'numeric', month: 'short' })
    .replace(' ', NO_BREAK);
