import { eq } from 'drizzle-orm';
import { SEARCH_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { canMove, hasEnded } from '#rules/tripStates.js';
import { Refusal } from '../base/refusal.js';
import { recordEvent } from './events.js';
import { snapshotOf } from './snapshot.js';
import { trips } from './tables.js';

/** The dates that a status sets. `at` is when it happened, which for a queued tap is before `now`. */
function stampsFor(status, at, now) {
  const stamps = {
    scheduled: { acceptedAt: null, enRouteAt: null, arrivedAt: null },
    searching: { searchEndsAt: after(now, SEARCH_LIFE) },
    // A reassignment comes back here, and the new driver's three minutes start afresh.
    accepted: { acceptedAt: at, enRouteAt: null, arrivedAt: null },
    // A fee hangs on this one, so it is the server's own time.
    driver_en_route: { enRouteAt: now },
    arrived: { arrivedAt: at, arrivalToldAt: now },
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

/**
 * Makes `changes` to a locked trip, as the event `type`, whose `by`, `at` and `data` come with them.
 * A change of driver adds events of its own. The status changes through `moveTrip` alone.
 */
export async function updateTrip(tx, before, type, { by, at, data, ...changes }) {
  const { driverId = before.driverId } = changes;
  if (changes.endedAt || (before.endedAt && driverId !== before.driverId))
    Object.assign(changes, await snapshotOf(tx, driverId));
  const [trip] = await tx.db.update(trips).set(changes).where(eq(trips.id, before.id)).returning();
  const record = (type, data) => recordEvent(tx, trip, type, { by, at, data, before });
  if (trip.driverId !== before.driverId) {
    if (before.driverId) await record('driver_removed', { driverId: before.driverId });
    if (trip.driverId) await record('driver_given', { driverId: trip.driverId });
  }
  await record(type, data);
  return trip;
}

/** Moves a locked trip to `status`, or refuses. The rest is as for `updateTrip`. */
export async function moveTrip(tx, trip, status, { at, ...rest } = {}) {
  if (!canMove(trip.status, status)) throw refusalFor(trip);
  const now = tx.clock.now();
  const stamps = stampsFor(status, at ?? now, now);
  return updateTrip(tx, trip, status, { at: stamps.statusAt, ...stamps, ...rest });
}

/** The one move outside the table: an operator sets right a trip that was driven unknown to us. */
export const correctToCompleted = (tx, trip, { at, ...rest }) =>
  updateTrip(tx, trip, 'completed', {
    at,
    ...stampsFor('completed', at, tx.clock.now()),
    cancelledBy: null,
    cancelFee: 0,
    cancelFeeReason: null,
    cancelReason: null,
    noShow: false,
    ...rest,
  });

export async function createTrip(tx, values) {
  const now = tx.clock.now();
  const stamps = stampsFor(values.scheduledFor ? 'scheduled' : 'searching', now, now);
  const [trip] = await tx.db
    .insert(trips)
    .values({ ...values, ...stamps, pickupAt: values.scheduledFor ?? now, createdAt: now })
    .returning();
  await recordEvent(tx, trip, trip.status, { by: { role: 'rider', id: trip.riderId }, at: now });
  return trip;
}
