import { and, eq, exists, inArray } from 'drizzle-orm';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { tripsRiddenBy } from './access.js';
import { blurredColumns } from './privacy.js';
import { quotes, ratings, tripEvents, trips } from './tables.js';

// The trips themselves are exported as their views show them, so that a driver gets no rider's details.
export const collect = async (service, { id }) => ({
  quotes: await rowsWith(service, quotes.riderId, id),
});

/** Amounts, dates and the plate stay, for the accounts. Places are cut down to their communes. */
export async function erase(tx, { id }) {
  const { db, region } = tx;
  for (const trip of await rowsWith(tx, trips.riderId, id)) {
    await db
      .update(trips)
      .set({ ...blurredColumns(region, trip), childSeats: {}, cancelReason: null })
      .where(eq(trips.id, trip.id));
  }
  await deleteRowsWith(tx, quotes.riderId, id);
  await db
    .update(ratings)
    .set({ comment: '' })
    .where(inArray(ratings.tripId, tripsRiddenBy(tx, id)));
  const cancelledByThem = db
    .select()
    .from(tripEvents)
    .where(
      and(
        eq(tripEvents.tripId, trips.id),
        eq(tripEvents.type, 'cancelled'),
        eq(tripEvents.by, 'driver'),
      ),
    );
  await db
    .update(trips)
    .set({ cancelReason: null })
    .where(and(eq(trips.driverId, id), exists(cancelledByThem)));
  await db.update(trips).set({ driverName: '' }).where(eq(trips.driverId, id));
}
