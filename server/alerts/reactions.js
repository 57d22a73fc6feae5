import { MAX_LOW_RATING } from '#rules/alerts.js';
import { clearAlerts, raiseAlert } from './alerts.js';

/** Makes a reaction that closes the trip's alerts of these kinds. */
export const clears =
  (...kinds) =>
  (tx, trip) =>
    clearAlerts(tx, kinds, { tripId: trip.id });

export async function alertOnLowRating(tx, trip, { data }) {
  if (data.stars > MAX_LOW_RATING) return;
  await raiseAlert(tx, 'low_rating', { tripId: trip.id, driverId: trip.driverId, data });
}
