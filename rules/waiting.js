import { carArrivedAt, latestOf } from './lateness.js';
import { after, MINUTE } from './time.js';

const WAIT = { airport: 60 * MINUTE, elsewhere: 15 * MINUTE };
const WARNING_LEAD = { airport: 15 * MINUTE, elsewhere: 5 * MINUTE };

/**
 * The free wait at the pickup, `{ from, warnAt, until }`, or null until the car is there. It runs from
 * the later of the booked time and the car's real arrival.
 */
export function waitingOf(trip, atAirport) {
  const arrivedAt = carArrivedAt(trip);
  if (!arrivedAt) return null;
  const place = atAirport ? 'airport' : 'elsewhere';
  const from = latestOf(arrivedAt, trip.scheduledFor);
  const until = after(from, WAIT[place]);
  return { from, warnAt: after(until, -WARNING_LEAD[place]), until };
}
