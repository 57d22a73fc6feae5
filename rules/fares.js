import { bookedMinutes, minutesStayed, totalStayMin } from './stops.js';

/** All money is in integer cents. */
export const TARIFFS = {
  sedan: { base: 800, perKm: 220, perMin: 40, minimum: 3000 },
  van: { base: 1200, perKm: 300, perMin: 50, minimum: 4500 },
};

export const FARE_LINE_KINDS = [
  'base',
  'distance',
  'time',
  'stay',
  'minimum',
  'night',
  'rounding',
  'cap',
  'waived',
];

export const NIGHT_PERCENT = 20;
const CHANGE_PERCENT = 15;
const CAP_PERCENT = 130;

const tenthsOf = (km) => Math.round(km * 10);

/** A route as it is priced, to 0.1 km and a whole minute, so that a rider can redo the sum. */
export const measureForPricing = ({ distanceM, durationS }) => ({
  distanceKm: Math.round(distanceM / 100) / 10,
  durationMin: Math.round(durationS / 60),
});

/**
 * The fare, with the lines that add up to it. `waived` is what an operator has let the rider off,
 * and `cap` the most that may be charged. A trip is repriced at the `tariff` of its booking.
 */
export function priceFare({
  vehicleClass,
  tariff,
  distanceKm,
  durationMin,
  stayMin = 0,
  night,
  waived = 0,
  cap = Infinity,
}) {
  const { base, perKm, perMin, minimum } = tariff ?? TARIFFS[vehicleClass];
  const distance = (perKm * tenthsOf(distanceKm)) / 10;
  const time = perMin * durationMin;
  const stay = perMin * stayMin;
  const metered = base + distance + time + stay;
  const byDay = Math.max(minimum, metered);
  const surcharge = night ? (byDay * NIGHT_PERCENT) / 100 : 0;
  const rounded = Math.round((byDay + surcharge) / 100) * 100;
  const due = Math.max(0, rounded - waived);
  const total = Math.min(due, cap);
  const amounts = {
    base,
    distance,
    time,
    stay,
    minimum: byDay - metered,
    night: Math.round(surcharge),
    rounding: rounded - byDay - Math.round(surcharge),
    cap: total - due,
    waived: due - rounded,
  };
  const lines = FARE_LINE_KINDS.map((kind) => ({
    kind,
    amount: amounts[kind],
    ...(kind === 'stay' && { minutes: stayMin }),
  }));
  return { total, lines: lines.filter((line) => line.amount !== 0) };
}

export const amountOfLine = (lines, kind) => lines.find((line) => line.kind === kind)?.amount ?? 0;

/** Whether the distance driven differs from the quote by more than 15 %, either way. */
export const routeChanged = (quotedKm, drivenKm) =>
  Math.abs(tenthsOf(drivenKm) - tenthsOf(quotedKm)) * 100 > tenthsOf(quotedKm) * CHANGE_PERCENT;

/** The minutes stayed in all, if they lengthen the booked minutes by more than 15 %, or else null. */
function overrunStayMin(trip, traced) {
  const { stops = [], stayMin = 0 } = trip;
  const stayed = stops.reduce((sum, stop, index) => sum + minutesStayed(stop, traced[index]), 0);
  return (stayed - stayMin) * 100 > bookedMinutes(trip) * CHANGE_PERCENT ? stayed : null;
}

/**
 * @typedef {object} Driven What a trip's trace says.
 * @property {number} distanceKm
 * @property {number} durationMin The router's, along the path driven.
 * @property {(number | null)[]} [stays] The minutes at each stop: 0 if never there, null if unknown.
 */

/**
 * A completed trip's new fare, or null when its `quotedFare` stands.
 * @param {Driven | null} driven Null when the trace cannot tell.
 */
export function repriceFare(trip, driven) {
  const { stops = [], fareLines = [] } = trip;
  const traced = driven?.stays ?? [];
  const rerouted = driven && routeChanged(trip.distanceKm, driven.distanceKm);
  const overrunMin = overrunStayMin(trip, traced);
  if (!rerouted && overrunMin === null) return null;
  return priceFare({
    ...trip,
    ...(rerouted && driven),
    stayMin: overrunMin ?? totalStayMin(stops.filter((stop, index) => traced[index] !== 0)),
    waived: Math.abs(amountOfLine(fareLines, 'waived')),
    cap: Math.floor((trip.quotedFare * CAP_PERCENT) / 100 / 100) * 100,
  });
}

export const VAT_PERCENT = 10;

/** An ended trip has the `vatPercent` of its day. */
export function vatIncludedIn(amount, vatPercent) {
  const percent = vatPercent ?? VAT_PERCENT;
  return Math.round((amount * percent) / (100 + percent));
}
