import { MINUTE, SECOND } from '#rules/time.js';
import { i18n } from '../i18n';
import { formatDateTime, formatMinutes } from './format';

const LONG_AGO_MIN = 12 * 60;

/** An instant that lies within an Alpine day, given as `YYYY-MM-DD`. */
export const middayOf = (date) => `${date}T12:00:00Z`;

/** The town of "12 rue du Mont, 74120 Megève", and the place itself for "Geneva Airport, Le Grand-Saconnex". */
export const shortPlace = (address) =>
  /\b\d{5} ([^,]+)/.exec(address)?.[1] ?? address.split(',')[0];

export const routeText = ({ pickupAddress, dropAddress }) =>
  `${shortPlace(pickupAddress)} → ${shortPlace(dropAddress)}`;

export const dotted = (...parts) => parts.filter(Boolean).join('\u00A0· ');

/** A new account has no name yet, and a deleted one no e-mail address either. */
export const personName = ({ name, email }) => name || email || i18n.t('inbox.deleted');

export const driverName = (driver) => driver?.name || i18n.t('role.driver');

export function agoText(instant, now) {
  const ms = Math.max(0, now - new Date(instant));
  if (ms > LONG_AGO_MIN * MINUTE) return formatDateTime(instant);
  const time =
    ms < MINUTE ? `${Math.floor(ms / SECOND)}\u00A0s` : formatMinutes(Math.floor(ms / MINUTE));
  return i18n.t('fleet.ago', { time });
}

export const travellerName = ({ passenger, rider, riderEmail }) =>
  passenger?.name ?? personName({ name: rider?.name, email: riderEmail });

/** Who drives a trip, or else how far the plan has got. */
export function driverText({ driver, standing }) {
  if (driver) return driverName(driver);
  return i18n.t(`board.standing.${standing ?? 'unknown'}`);
}

export const writerOf = ({ riderName, riderEmail, riderRole }) =>
  dotted(personName({ name: riderName, email: riderEmail }), i18n.t(`role.${riderRole}`));
