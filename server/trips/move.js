import { eq } from 'drizzle-orm';
import { SEARCH_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { canMove, hasEnded, WITH_DRIVER } from '#rules/tripStates.js';
import { withdrawOfferFor } from '../dispatch/offers.js';
import { wakeSearchesNear } from '../dispatch/wake.js';
import { schedule } from '../jobs/queue.js';
import { notify } from '../notifications/notify.js';
import { setAmountDue } from '../payments/settle.js';
import { Refusal } from '../refusal.js';
import { announceTrip } from './announce.js';
import { tripHistory, trips } from './tables.js';

const RIDER_NOTIFICATIONS = {
  accepted: 'driver_assigned',
  arrived: 'driver_arrived',
  completed: 'trip_completed',
  no_driver: 'no_driver',
};

/** The dates that a status sets. `at` is when it happened, which for a queued tap is before `now`. */
function stampsFor(status, at, now) {
  const stamps = {
    searching: { searchEndsAt: after(now, SEARCH_LIFE) },
    // A reassignment comes back here, and the new driver's three minutes start afresh.
    accepted: { acceptedAt: at, enRouteAt: null, arrivedAt: null },
    // A fee hangs on this one, so it is the server's own time.
    driver_en_route: { enRouteAt: now },
    arrived: { arrivedAt: at },
    in_progress: { startedAt: at },
    completed: { completedAt: at },
  };
  return { status, statusAt: at, ...stamps[status], ...(hasEnded(status) && { endedAt: at }) };
}

/** Why a trip in this status cannot do what was asked. */
export function refusalFor({ status }) {
  if (status === 'cancelled') return new Refusal('trip_cancelled');
  if (hasEnded(status)) return new Refusal('trip_ended');
  return new Refusal(status === 'in_progress' ? 'trip_started' : 'wrong_step');
}

async function tellPeople(tx, trip, by) {
  const type = RIDER_NOTIFICATIONS[trip.status];
  if (type) await notify(tx, trip.riderId, type, { trip });
  if (trip.status !== 'cancelled') return;
  if (by !== 'rider') await notify(tx, trip.riderId, 'trip_cancelled', { trip });
  if (by !== 'driver' && trip.driverId) await notify(tx, trip.driverId, 'trip_cancelled', { trip });
}

/** The history row and all the work that a new status causes, in the same transaction. */
async function recordStatus(tx, trip, by, before = {}) {
  const { id, status } = trip;
  await tx.db.insert(tripHistory).values({ tripId: id, status, by, at: trip.statusAt });
  if (before.status === 'searching') await withdrawOfferFor(tx, id);
  if (status === 'scheduled') await schedule(tx, 'scheduled', id);
  if (status === 'searching') await schedule(tx, 'dispatch', id);
  if (hasEnded(status)) await setAmountDue(tx, id, trip.finalFare ?? trip.cancelFee);
  await tellPeople(tx, trip, by);
  if (
    WITH_DRIVER.includes(before.status) &&
    (hasEnded(status) || trip.driverId !== before.driverId)
  ) {
    tx.afterCommit((service) => wakeSearchesNear(service, before.driverId));
  }
}

/** Changes a locked trip's details. Its status changes through `moveTrip` alone. */
export async function updateTrip(tx, trip, changes) {
  const [updated] = await tx.db.update(trips).set(changes).where(eq(trips.id, trip.id)).returning();
  announceTrip(tx, updated, trip.driverId);
  if (trip.driverId && trip.driverId !== updated.driverId)
    await notify(tx, trip.driverId, 'unassigned', { trip });
  return updated;
}

/** Moves a locked trip to `status`, with any other `changes`, or refuses. */
export async function moveTrip(tx, trip, status, { by, at, ...changes }) {
  if (!canMove(trip.status, status)) throw refusalFor(trip);
  const now = tx.clock.now();
  const moved = await updateTrip(tx, trip, { ...stampsFor(status, at ?? now, now), ...changes });
  await recordStatus(tx, moved, by, trip);
  return moved;
}

export async function createTrip(tx, values) {
  const now = tx.clock.now();
  const stamps = stampsFor(values.scheduledFor ? 'scheduled' : 'searching', now, now);
  const [trip] = await tx.db
    .insert(trips)
    .values({ ...values, ...stamps, pickupAt: values.scheduledFor ?? now, createdAt: now })
    .returning();
  announceTrip(tx, trip);
  await recordStatus(tx, trip, 'rider');
  return trip;
}
