/** All money is in integer cents. */
export const TARIFFS = {
  sedan: { base: 800, perKm: 220, perMin: 40, minimum: 3000 },
  van: { base: 1200, perKm: 300, perMin: 50, minimum: 4500 },
};

export const FARE_LINE_KINDS = ['base', 'distance', 'time', 'minimum', 'night', 'rounding', 'cap'];

const NIGHT_PERCENT = 20;
const ROUTE_CHANGE_PERCENT = 15;
const CAP_PERCENT = 130;

const tenthsOf = (km) => Math.round(km * 10);

/** A route as it is priced, to 0.1 km and a whole minute, so that a rider can redo the sum. */
export const measureForPricing = ({ distanceM, durationS }) => ({
  distanceKm: Math.round(distanceM / 100) / 10,
  durationMin: Math.round(durationS / 60),
});

/** The fare, with the lines that add up to it. `cap` is the most that may be charged. */
export function priceFare({ vehicleClass, distanceKm, durationMin, night, cap = Infinity }) {
  const { base, perKm, perMin, minimum } = TARIFFS[vehicleClass];
  const distance = (perKm * tenthsOf(distanceKm)) / 10;
  const time = perMin * durationMin;
  const metered = base + distance + time;
  const byDay = Math.max(minimum, metered);
  const surcharge = night ? (byDay * NIGHT_PERCENT) / 100 : 0;
  const rounded = Math.round((byDay + surcharge) / 100) * 100;
  const total = Math.min(rounded, cap);
  const amounts = {
    base,
    distance,
    time,
    minimum: byDay - metered,
    night: Math.round(surcharge),
    rounding: rounded - byDay - Math.round(surcharge),
    cap: total - rounded,
  };
  const lines = FARE_LINE_KINDS.map((kind) => ({ kind, amount: amounts[kind] }));
  return { total, lines: lines.filter((line) => line.amount !== 0) };
}

/** Whether the distance driven differs from the quote by more than 15 %, either way. */
export const routeChanged = (quotedKm, drivenKm) =>
  Math.abs(tenthsOf(drivenKm) - tenthsOf(quotedKm)) * 100 >
  tenthsOf(quotedKm) * ROUTE_CHANGE_PERCENT;

/**
 * A completed trip's new fare, or null when its `quotedFare` stands. `driven` is
 * `{ distanceKm, durationMin }`, or null when the trace cannot tell.
 */
export function repriceFare(trip, driven) {
  if (!driven || !routeChanged(trip.distanceKm, driven.distanceKm)) return null;
  const cap = Math.floor((trip.quotedFare * CAP_PERCENT) / 100 / 100) * 100;
  return priceFare({ ...trip, ...driven, cap });
}

export const VAT_PERCENT = 10;

export const vatIncludedIn = (amount) => Math.round((amount * VAT_PERCENT) / (100 + VAT_PERCENT));
