import { childSeatList } from '#rules/party.js';
import { flightNumber, note } from '#rules/schemas/trip.js';
import { i18n } from '../i18n';
import { formatDateTime, phoneIsOnAlpineTime } from './format';

const problemOf = (schema, typed) => schema.safeParse(typed).error?.issues[0].message ?? null;

/** "L" and "LX" are wrong only once the rider stops there, whereas "ABC" can never come right. */
const canBeCompleted = (typed) =>
  ['1', '11'].some((more) => !problemOf(flightNumber, typed + more));

/** The refusal key for an airport trip's flight number, or null. */
export function flightProblem(typed, { finished }) {
  const { data, error } = flightNumber.safeParse(typed);
  if (!error) return data === '' && finished ? 'invalid_flight_number.missing' : null;
  return !finished && canBeCompleted(typed) ? null : error.issues[0].message;
}

export const noteProblem = (typed) => problemOf(note, typed);

export const partyText = ({ passengers, luggage, skis }) =>
  [
    i18n.t('trip.passengers', { count: passengers }),
    luggage > 0 && i18n.t('trip.bags', { count: luggage }),
    skis && i18n.t('trip.skis').toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');

export const childSeatsText = (childSeats) =>
  childSeatList(childSeats)
    .map(({ size, count }) => i18n.t(`childSeats.count.${size}`, { count }))
    .join(', ');

/** A trip's day and time, which says that it is Alpine wherever the phone's clock is not. */
export const alpineTimeText = (instant) =>
  phoneIsOnAlpineTime(instant)
    ? formatDateTime(instant)
    : i18n.t('when.inAlps', { time: formatDateTime(instant) });
