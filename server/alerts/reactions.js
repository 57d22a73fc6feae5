import { and, eq } from 'drizzle-orm';
import { MAX_LOW_RATING } from '#rules/alerts.js';
import { idsOf } from '../db/rows.js';
import { trips } from '../trips/tables.js';
import { clearAlerts, raiseAlert } from './alerts.js';
import { alertIsOpen, alerts } from './tables.js';

/** Makes a reaction that closes the trip's alerts of these kinds. */
export const clears =
  (...kinds) =>
  (tx, trip) =>
    clearAlerts(tx, kinds, { tripId: trip.id });

export async function alertOnLowRating(tx, trip, { data }) {
  if (data.stars > MAX_LOW_RATING) return;
  await raiseAlert(tx, 'low_rating', { tripId: trip.id, driverId: trip.driverId, data });
}

/** A rider who now has a driver no longer needs a call about the search that found nobody. */
export async function clearFailedSearches(tx, { riderId }) {
  const failed = await tx.db
    .select({ id: trips.id })
    .from(alerts)
    .innerJoin(trips, eq(trips.id, alerts.tripId))
    .where(and(eq(alerts.kind, 'search_failed'), alertIsOpen, eq(trips.riderId, riderId)));
  if (failed.length > 0) await clearAlerts(tx, 'search_failed', { tripId: idsOf(failed) });
}
