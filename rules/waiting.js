import { carArrivedAt, latestOf } from './lateness.js';
import { after, MINUTE, SECOND } from './time.js';

const WAIT = { airport: 60 * MINUTE, elsewhere: 15 * MINUTE };
const WARNING_LEAD = { airport: 15 * MINUTE, elsewhere: 5 * MINUTE };
/** An "Arrived" that was queued without signal still leaves the rider this long to come out. */
const LEAST_NOTICE = 5 * MINUTE;
/** "Start trip" may be queued right behind it. */
const QUEUE_SETTLES = 30 * SECOND;

/**
 * The free wait at the pickup, `{ from, warnAt, until }`, or null until the car is there. It runs from
 * the later of the booked time and the car's real arrival.
 */
export function waitingOf(trip, atAirport) {
  const arrivedAt = carArrivedAt(trip);
  if (!arrivedAt) return null;
  const place = atAirport ? 'airport' : 'elsewhere';
  const from = latestOf(arrivedAt, trip.scheduledFor);
  const toldAt = trip.arrivalToldAt ?? arrivedAt;
  const until = latestOf(after(from, WAIT[place]), after(toldAt, LEAST_NOTICE));
  const warnAt = latestOf(after(until, -WARNING_LEAD[place]), after(toldAt, QUEUE_SETTLES));
  return { from, warnAt, until };
}
