import { freeUntilKeptAfter } from '#rules/cancellation.js';
import { needsNoReminder } from '../booking/terms.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor } from '../trips/move.js';

// What a late flight and a closure have in common: both move a pickup after its release too.

export async function lockUnstartedTrip(tx, id, user) {
  const trip = await lockTrip(tx, id, user);
  if (trip.startedAt || trip.endedAt) throw refusalFor(trip);
  return trip;
}

export const newPickupTime = (trip, scheduledFor, now) => ({
  scheduledFor,
  pickupAt: scheduledFor,
  expectedAt: null,
  keptFreeUntil: freeUntilKeptAfter(trip, scheduledFor, now),
  reminded: needsNoReminder({ scheduledFor }, now),
});

/** Takes a released trip back to the plan. Its driver keeps the reservation for as long as it fits. */
export const standDown = (tx, trip, changes) =>
  trip.status === 'scheduled' ? trip : moveTrip(tx, trip, 'scheduled', changes);
