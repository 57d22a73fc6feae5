import { TARIFFS } from '#rules/fares.js';
import { followsLanding } from '#rules/flights.js';
import { REMINDER_LEAD } from '#rules/limits.js';
import { msBetween } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { airportOf } from '../trips/journey.js';
import { inferPurpose } from './quotes.js';

// The columns that a rider's choices come to, when a trip is booked and when it is changed.

/** Airport trips need a flight number, and other trips keep none. Only a pickup waits for a landing. */
function flightColumns(region, journey, { flightNumber, landsAt }) {
  const airport = airportOf(region, journey, 'en');
  if (!airport) return { flightNumber: null, landsAt: null };
  if (!flightNumber) throw new Refusal('invalid_flight_number.missing');
  if (!landsAt || !journey.scheduledFor || airport.end !== 'pickup')
    return { flightNumber, landsAt: null };
  if (!followsLanding(journey.scheduledFor, landsAt)) throw new Refusal('invalid_landing');
  return { flightNumber, landsAt };
}

export const choiceColumns = (region, journey, choices) => ({
  vehicleClass: choices.vehicleClass,
  passengers: choices.passengers,
  luggage: choices.luggage,
  skis: choices.skis,
  childSeats: choices.childSeats ?? {},
  passenger: choices.passenger ?? null,
  note: choices.note ?? '',
  purpose: choices.purpose ?? inferPurpose(region, journey),
  ...flightColumns(region, journey, choices),
});

export const fareColumns = ({ total, lines }, vehicleClass) => ({
  quotedFare: total,
  fareLines: lines,
  tariff: TARIFFS[vehicleClass],
});

/** Less than an hour ahead, the confirmation is reminder enough. */
export const needsNoReminder = ({ scheduledFor }, now) =>
  msBetween(now, scheduledFor ?? now) < REMINDER_LEAD;
