import { scheduleRefusal } from '#rules/booking.js';
import { bookedMinutes } from '#rules/stops.js';
import { inAlps } from '#rules/time.js';
import { choicesOf, endsOf, flightOf, isRoundTrip, quoteRequestOf, swapped } from './draft';
import { airportKey, pickupTimeOf, roundUpTime } from './draftTime';

const HOURS = { checkOut: 10, afternoon: 14, liftsShut: 17, night: 21 };
const EVENING_OUT = { hours: 4 };

/** When somebody who took this trip would most likely go back. */
function returnTime(trip) {
  const arrival = inAlps(trip.pickupAt).plus({ minutes: bookedMinutes(trip) });
  const at = (hour, days = 0) => arrival.plus({ days }).set({ hour }).startOf('hour');
  // An airport transfer is mostly one half of a week away.
  if (trip.airport) return at(trip.airport.end === 'pickup' ? HOURS.checkOut : HOURS.afternoon, 7);
  if (arrival.hour < HOURS.afternoon) return at(HOURS.liftsShut);
  return arrival.hour < HOURS.night ? arrival.plus(EVENING_OUT) : at(HOURS.checkOut, 1);
}

function timingOf(trip) {
  const landing = { timing: 'land', time: trip.landsAt };
  const followsLanding =
    trip.landsAt && pickupTimeOf({ ...trip, ...landing }) === trip.scheduledFor;
  return followsLanding ? landing : { timing: 'leave', time: trip.scheduledFor };
}

const copyOf = (trip) => ({
  ...endsOf(trip),
  stops: trip.stops ?? [],
  vehicleClass: trip.vehicleClass,
  passengers: trip.passengers,
  luggage: trip.luggage,
  skis: trip.skis,
  childSeats: trip.childSeats ?? {},
  passenger: trip.passenger ?? null,
  purpose: trip.purpose,
  cardId: trip.card?.id ?? null,
  timing: 'now',
  copied: true,
});

const detailsOf = ({ flightNumber, airport, note }) => ({
  flightNumber: flightNumber ?? '',
  flightAt: airportKey(airport),
  note,
});

/** A draft like an earlier trip. One that never ran keeps its flight, its note and its time. */
export function draftFromTrip(trip, { reverse = false, now }) {
  const draft = copyOf(trip);
  const isAhead = (time) => time && scheduleRefusal(time, now) !== 'too_soon';
  if (reverse) {
    const time = roundUpTime(returnTime(trip).toJSDate());
    const back = swapped(isRoundTrip(draft) ? draft : { ...draft, stops: [] });
    return { ...draft, ...back, ...(isAhead(time) && { timing: 'leave', time }) };
  }
  if (trip.status === 'completed') return draft;
  return { ...draft, ...detailsOf(trip), ...(isAhead(trip.scheduledFor) && timingOf(trip)) };
}

/** A booked trip as a draft, to be changed. */
export const draftOfChange = (trip) => ({
  ...copyOf(trip),
  ...detailsOf(trip),
  ...timingOf(trip),
  changing: { id: trip.id, scheduledFor: trip.scheduledFor },
});

const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

/** How a booking differs from the `booked` draft: in its `journey`, and in which `fields`. */
export function changesTo(booked, booking, airport) {
  const journey = differs(quoteRequestOf(booked), quoteRequestOf(booking));
  const before = choicesOf(booked, airport);
  const fields = Object.entries(choicesOf(booking, airport)).filter(([field, value]) =>
    differs(before[field], value),
  );
  return {
    journey,
    fields: { ...Object.fromEntries(fields), ...(journey && flightOf(booking, airport)) },
  };
}
