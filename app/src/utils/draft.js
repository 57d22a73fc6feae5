import { scheduleRefusal } from '#rules/booking.js';
import { metresBetween } from '#rules/geo.js';
import { MAX_PASSENGERS, VEHICLE_CLASSES } from '#rules/limits.js';
import { after, HOUR, inAlps, MINUTE } from '#rules/time.js';
import { hasEnded } from '#rules/tripStates.js';

const SAME_STREET_M = 500;
const TIME_STEP = 15 * MINUTE;
/** An airport transfer is mostly one half of a week in a resort. */
const DAYS_UNTIL_RETURN = { airport: 7, other: 1 };

export const samePoint = (a, b) => Boolean(a && b) && a.lat === b.lat && a.lng === b.lng;

export const otherEnd = (end) => (end === 'pickup' ? 'drop' : 'pickup');

/** The first part of an address, which is enough where room is short. */
export const shortName = (place) => place.label ?? place.name ?? place.address.split(', ')[0];

export const endsOf = (trip) => ({
  pickup: { address: trip.pickupAddress, lat: trip.pickupLat, lng: trip.pickupLng },
  drop: { address: trip.dropAddress, lat: trip.dropLat, lng: trip.dropLng },
});

/** A house number that we could only place roughly stays the address when its pin is put right. */
export function pinnedPlace(start, under) {
  const corrected =
    start?.confirmPin && under.served && metresBetween(start, under) < SAME_STREET_M;
  return corrected ? { ...start, lat: under.lat, lng: under.lng } : under;
}

export const roundUpTime = (instant) =>
  new Date(Math.ceil(new Date(instant) / TIME_STEP) * TIME_STEP).toISOString();

/** The changes that turn a trip for now into a scheduled one, an hour or so ahead. */
export const scheduledSoon = (now) => ({ timing: 'leave', time: roundUpTime(after(now, HOUR)) });

/** An arrival time belongs to the airport at the drop-off, and a flight goes one way. */
export const swapped = ({ pickup, drop, timing }) => ({
  pickup: drop,
  drop: pickup,
  timing: timing === 'arrive' ? 'leave' : timing,
  flightNumber: '',
  purpose: null,
});

/** The draft with its gaps filled from the last booking and the guessed pickup. */
export function withGuesses(draft, { last, pickup }) {
  const passengers = draft.passengers ?? last?.passengers ?? 1;
  const preferred =
    draft.vehicleClass ?? VEHICLE_CLASSES.find((known) => known === last?.vehicleClass) ?? 'sedan';
  return {
    ...draft,
    pickup: draft.pickup ?? pickup ?? null,
    passengers,
    vehicleClass: passengers > MAX_PASSENGERS[preferred] ? 'van' : preferred,
    luggage: draft.luggage ?? last?.luggage ?? 1,
    skis: draft.skis ?? last?.skis ?? false,
    cardId: draft.cardId ?? last?.cardId ?? null,
  };
}

/** The refusal key for the draft's time, or null. The picker gives null for a skipped time. */
export function timeProblem({ timing, time }, now) {
  if (timing === 'now') return null;
  return time ? scheduleRefusal(time, now) : 'skipped_time';
}

/** What to ask a price for, or null while an end or the time is missing. */
export function quoteRequestOf({ pickup, drop, timing, time }) {
  if (!pickup || !drop) return null;
  if (timing === 'now') return { pickup, drop };
  return time && { pickup, drop, [timing === 'arrive' ? 'arriveBy' : 'scheduledFor']: time };
}

function timeToRebook(trip, reverse) {
  if (!reverse) return trip.status === 'cancelled' ? trip.scheduledFor : null;
  if (hasEnded(trip.status)) return null;
  const days = DAYS_UNTIL_RETURN[trip.airport ? 'airport' : 'other'];
  return roundUpTime(inAlps(trip.pickupAt).plus({ days }).toJSDate());
}

/** A draft like an earlier trip. One that never ran keeps its flight, its note and its time. */
export function draftFromTrip(trip, { reverse = false, now }) {
  const { vehicleClass, passengers, luggage, skis } = trip;
  const neverRan = !reverse && hasEnded(trip.status) && trip.status !== 'completed';
  const time = timeToRebook(trip, reverse);
  const draft = {
    ...endsOf(trip),
    ...{ vehicleClass, passengers, luggage, skis, purpose: trip.purpose },
    cardId: trip.card?.id ?? null,
    timing: 'now',
    ...(time && scheduleRefusal(time, now) !== 'too_soon' && { timing: 'leave', time }),
    ...(neverRan && { flightNumber: trip.flightNumber ?? '', note: trip.note }),
  };
  return reverse ? { ...draft, ...swapped(draft) } : draft;
}
