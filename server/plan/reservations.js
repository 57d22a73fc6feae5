import { and, eq } from 'drizzle-orm';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { recordEvent } from '../trips/events.js';
import { moveTrip, updateTrip } from '../trips/move.js';
import { touchDiaries } from './diaries.js';
import { reservationIsLive, reservations } from './tables.js';

// Each of these takes a locked trip.

/** Ends a trip's live reservation, if it has one, and answers it. The trip itself is left alone. */
export async function closeReservation(tx, trip, ending) {
  const [closed] = await tx.db
    .update(reservations)
    .set({ status: ending, endedAt: tx.clock.now() })
    .where(and(eq(reservations.tripId, trip.id), reservationIsLive))
    .returning();
  await touchDiaries(tx, [closed?.driverId]);
  return closed;
}

export const addReservation = (tx, trip, fields) =>
  tx.db.insert(reservations).values({ tripId: trip.id, givenAt: tx.clock.now(), ...fields });

/**
 * Takes a scheduled trip from whoever holds it, also once they have set off, and answers the trip.
 * Finding it another place is the caller's business.
 */
export async function takeBack(tx, trip, ending, { by, data: why } = {}) {
  const dataFor = ({ driverId }) => ({ driverId, reason: ending, ...why });
  if (WITH_DRIVER.includes(trip.status)) {
    const { driverId } = trip;
    await addReservation(tx, trip, { driverId, status: ending, endedAt: tx.clock.now() });
    await recordEvent(tx, trip, 'reservation_ended', { by, data: dataFor(trip) });
    return moveTrip(tx, trip, 'scheduled', { by, driverId: null });
  }
  const closed = await closeReservation(tx, trip, ending);
  if (!closed) return trip;
  return updateTrip(tx, trip, 'reservation_ended', { by, data: dataFor(closed), driverId: null });
}

/** Makes a scheduled trip a locked driver's, by an operator's word or their own. */
export async function reserve(tx, trip, driverId, { by, exemption }) {
  await closeReservation(tx, trip, 'moved');
  await addReservation(tx, trip, { driverId, status: 'confirmed', exemption });
  return updateTrip(tx, trip, 'reserved', { by, data: { driverId }, driverId });
}
