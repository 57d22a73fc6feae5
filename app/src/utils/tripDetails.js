import { flightNumber, note } from '#rules/schemas/trip.js';
import { i18n } from '../i18n';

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

/** A flight number left over from another destination stays out of the request. */
export const detailsToSend = (details, airport) => ({
  note: details.note,
  ...(airport && { flightNumber: details.flightNumber }),
});

export const partyText = ({ passengers, luggage, skis }) =>
  [
    i18n.t('trip.passengers', { count: passengers }),
    luggage > 0 && i18n.t('trip.bags', { count: luggage }),
    skis && i18n.t('trip.skis').toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
