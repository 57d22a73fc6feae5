import { REMINDER_LEAD } from '#rules/limits.js';
import { msBetween } from '#rules/time.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor } from '../trips/move.js';

// What a late flight and a closure have in common: both move a pickup after its release too.

export async function lockUnstartedTrip(tx, id, user) {
  const trip = await lockTrip(tx, id, user);
  if (trip.startedAt || trip.endedAt) throw refusalFor(trip);
  return trip;
}

export const newPickupTime = (scheduledFor, now) => ({
  scheduledFor,
  pickupAt: scheduledFor,
  expectedAt: null,
  reminded: msBetween(now, scheduledFor) < REMINDER_LEAD,
});

/** Takes a released trip back to the plan. Its driver keeps the reservation for as long as it fits. */
export const standDown = (tx, trip, changes) =>
  trip.status === 'scheduled' ? trip : moveTrip(tx, trip, 'scheduled', changes);
