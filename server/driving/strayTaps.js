import { Refusal } from '../base/refusal.js';
import { findTrip } from '../trips/access.js';
import { eventsOfType, recordEvent } from '../trips/events.js';
import { updateTrip } from '../trips/move.js';

// A driver without signal drives on, and their taps may find that the trip has ended or changed hands.

const RIDER_ABOARD = ['in_progress', 'completed'];

/** The trip, if it is or once was this driver's. An operator gets any. */
export async function findTappedTrip(service, user, id) {
  const trip = await findTrip(service, id);
  if (user.role === 'operator' || trip.driverId === user.id) return trip;
  const removals = await eventsOfType(service, id, 'driver_removed');
  if (!removals.some(({ data }) => data.driverId === user.id)) throw new Refusal('not_found');
  return trip;
}

export const isStray = (trip, user) =>
  user.role === 'driver' &&
  (trip.driverId !== user.id || (Boolean(trip.endedAt) && trip.status !== 'completed'));

/** `kept` says that the operators know of the tap. */
export function strayRefusal(trip, driver, { status } = {}) {
  const ending = trip.status === 'cancelled' ? 'trip_cancelled' : 'trip_ended';
  const code =
    trip.driverId === driver.id || trip.status === 'no_driver' ? ending : 'trip_reassigned';
  return new Refusal(code, {}, { kept: RIDER_ABOARD.includes(status) });
}

/** Keeps the tap in the trip's history, once. With the rider aboard, a person must judge. */
export async function keepStrayTap(tx, trip, by, { status, at, answer }) {
  const now = tx.clock.now();
  const type = RIDER_ABOARD.includes(status) ? 'tap_after_end' : 'tap_too_late';
  const kept = await eventsOfType(tx, trip.id, type);
  if (kept.some(({ actorId, data }) => actorId === by.id && data.status === status)) return;
  const event = { by, at: at && at < now ? at : now, data: { status, answer } };
  if (type === 'tap_too_late') await recordEvent(tx, trip, type, event);
  else await updateTrip(tx, trip, type, { ...event, tapAfterCancelAt: now });
}
