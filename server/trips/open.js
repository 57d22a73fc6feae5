import { and, eq, or } from 'drizzle-orm';
import { NOT_ENDED, WITH_DRIVER } from '#rules/tripStates.js';
import { isOneOf } from '../db/columns.js';
import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { trips } from './tables.js';

export const tripIsOpen = isOneOf(trips.status, NOT_ENDED);
export const tripHasDriver = isOneOf(trips.status, WITH_DRIVER);

/** The person's soonest trip that has not ended, as its rider or its driver. */
export async function firstOpenTripOf({ db }, userId) {
  const [trip] = await db
    .select()
    .from(trips)
    .where(and(tripIsOpen, or(eq(trips.riderId, userId), eq(trips.driverId, userId))))
    .orderBy(trips.pickupAt)
    .limit(1);
  return trip;
}

export async function refuseIfTripOpen(service, userId) {
  const trip = await firstOpenTripOf(service, userId);
  if (!trip) return;
  const details = (language) => ({
    drop: trip.dropAddress,
    when: timeText(trip.pickupAt, language),
  });
  throw new Refusal('trip_active.named', details, { tripId: trip.id });
}
