import { after, MINUTE, msBetween } from './time.js';

/**
 * @typedef {object} Stop A point on the way where the car waits.
 * @property {string} address
 * @property {number} lat
 * @property {number} lng
 * @property {number} stayMin As booked.
 * @property {number} legMin The driving from the point before.
 * @property {string} [arrivedAt] The driver's tap, as an ISO instant.
 * @property {string} [leftAt]
 */

export const MAX_STOPS = 5;
/** For a trip with stops: its driving and its stays together. */
export const MAX_OUTING_MIN = 12 * 60;

export const pickupOf = (trip) => ({
  address: trip.pickupAddress,
  lat: trip.pickupLat,
  lng: trip.pickupLng,
});

export const dropOf = (trip) => ({
  address: trip.dropAddress,
  lat: trip.dropLat,
  lng: trip.dropLng,
});

export const waypointsOf = (trip) => [pickupOf(trip), ...(trip.stops ?? []), dropOf(trip)];

export const totalStayMin = (stops) => stops.reduce((total, { stayMin }) => total + stayMin, 0);

export const bookedMinutes = ({ durationMin, stayMin = 0 }) => durationMin + stayMin;

const asGoal = (stop, index) => ({
  ...stop,
  kind: 'stop',
  index,
  staying: Boolean(stop.arrivedAt),
  until: stop.arrivedAt ? after(stop.arrivedAt, stop.stayMin * MINUTE) : null,
});

/**
 * Where the car has yet to go, in order. A stop is a goal until the car has left it, or has reached
 * a later one. While the car is `staying` there, `until` is the booked end of the stay.
 */
export function goalsAhead(trip) {
  const stops = (trip.stops ?? []).map(asGoal);
  const reached = stops.findLastIndex(({ arrivedAt, leftAt }) => arrivedAt || leftAt);
  const hasStarted = ['in_progress', 'completed'].includes(trip.status);
  return [
    ...(hasStarted ? [] : [{ ...pickupOf(trip), kind: 'pickup' }]),
    ...stops.filter(({ index, leftAt }) => index >= reached && !leftAt),
    { ...dropOf(trip), kind: 'drop' },
  ];
}

export const nextGoal = (trip) => goalsAhead(trip)[0];

/** The booked minutes of stay that are still to come at `now`. */
export const stayLeftMin = (trip, now) =>
  goalsAhead(trip).reduce(
    (total, { stayMin = 0, until }) =>
      total + (until ? Math.max(0, Math.ceil(msBetween(now, until) / MINUTE)) : stayMin),
    0,
  );

/** The stops after a tap, whose `field` is `arrivedAt` or `leftAt`. A repeat changes nothing. */
export const withStopTap = (stops, index, field, at) =>
  stops.map((stop, place) =>
    place === index && !stop[field] ? { ...stop, [field]: new Date(at).toISOString() } : stop,
  );

/**
 * How long the car stayed. Where both the taps and the trace tell, the shorter counts, so that a
 * forgotten tap costs the rider nothing. Where neither does, the booking stands.
 */
export function minutesStayed({ arrivedAt, leftAt, stayMin }, tracedMin) {
  const tappedMin = arrivedAt && leftAt ? Math.round(msBetween(arrivedAt, leftAt) / MINUTE) : null;
  const known = [tappedMin, tracedMin].filter(Number.isFinite);
  return known.length > 0 ? Math.min(...known) : stayMin;
}
