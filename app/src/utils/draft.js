import { metresBetween } from '#rules/geo.js';
import { MAX_LUGGAGE, MAX_PASSENGERS, VEHICLE_CLASSES } from '#rules/limits.js';
import { MAX_PARTY, needsTwoCars } from '#rules/party.js';
import { dropOf, pickupOf } from '#rules/stops.js';
import { pickupTimeOf } from './draftTime';

const SAME_STREET_M = 500;
const FIRST_STAY_MIN = { stop: 15, roundTrip: 120 };

export const samePoint = (a, b) => Boolean(a && b) && a.lat === b.lat && a.lng === b.lng;

export const otherEnd = (end) => (end === 'pickup' ? 'drop' : 'pickup');

/** The first part of an address, which is enough where room is short. */
export const shortName = (place) => place.label ?? place.name ?? place.address.split(', ')[0];

export const endsOf = (trip) => ({ pickup: pickupOf(trip), drop: dropOf(trip) });

export const placeAt = (booking, { end, index }) =>
  end === 'stop' ? booking.stops[index] : booking[end];

/** A house number that we could only place roughly stays the address when its pin is put right. */
export function pinnedPlace(start, under) {
  const corrected =
    start?.confirmPin && under.served && metresBetween(start, under) < SAME_STREET_M;
  return corrected ? { ...start, lat: under.lat, lng: under.lng } : under;
}

/** A flight goes one way. */
export const swapped = ({ pickup, stops, drop }) => ({
  pickup: drop,
  stops: [...stops].reverse(),
  drop: pickup,
  flightNumber: '',
  purpose: null,
});

/** Replaces a stop, which keeps its stay, or adds one after the last. */
export function withStopAt(stops, index, place) {
  const stayMin = stops[index]?.stayMin ?? FIRST_STAY_MIN.stop;
  return Object.assign([...stops], { [index]: { stayMin, ...place } });
}

export const isRoundTrip = ({ pickup, drop }) => samePoint(pickup, drop);

/** "Wait and bring me back": the drop-off becomes a stop. */
export const asRoundTrip = ({ pickup, stops, drop }) => ({
  pickup,
  stops: [...stops, { ...drop, stayMin: FIRST_STAY_MIN.roundTrip }],
  drop: pickup,
});

/** A round trip that loses its only stop goes there one way again. */
export function withoutStop(booking, index) {
  const stops = booking.stops.filter((stop, place) => place !== index);
  const goesNowhere = stops.length === 0 && isRoundTrip(booking);
  return { stops, drop: goesNowhere ? booking.stops[index] : booking.drop };
}

export const mostLuggage = (party) => (needsTwoCars(party) ? MAX_PARTY.luggage : MAX_LUGGAGE);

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
    luggage: Math.min(draft.luggage ?? last?.luggage ?? 1, mostLuggage({ passengers })),
    skis: draft.skis ?? last?.skis ?? false,
    cardId: draft.cardId ?? last?.cardId ?? null,
  };
}

/** What the cars that are still to be booked cost together. */
export function fareToBook(booking, quote) {
  const cars = needsTwoCars(booking) && !booking.firstCarId ? 2 : 1;
  return cars * quote.fares[booking.vehicleClass].total;
}

const pointOf = ({ address, lat, lng }) => ({ address, lat, lng });

/** What to ask a price for, or null while an end or the time is missing. */
export function quoteRequestOf(booking) {
  const { pickup, stops, drop, timing, time, changing } = booking;
  if (!pickup || !drop || (timing !== 'now' && !time)) return null;
  return {
    pickup: pointOf(pickup),
    stops: stops.map((stop) => ({ ...pointOf(stop), stayMin: stop.stayMin })),
    drop: pointOf(drop),
    ...(timing === 'arrive' ? { arriveBy: time } : { scheduledFor: pickupTimeOf(booking) }),
    tripId: changing?.id,
  };
}

/** A flight left over from another destination stays out of the request. */
export const flightOf = ({ flightNumber, timing, time }, airport) =>
  airport ? { flightNumber, landsAt: timing === 'land' ? time : null } : {};

/** The fields that a booking and a change have in common. */
export function choicesOf(booking, airport) {
  const { vehicleClass, passengers, luggage, skis, childSeats } = booking;
  const { passenger, purpose, note, cardId } = booking;
  return {
    ...{ vehicleClass, passengers, luggage, skis, childSeats, passenger, purpose, note, cardId },
    ...flightOf(booking, airport),
  };
}
