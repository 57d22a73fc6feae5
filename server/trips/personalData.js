import { and, eq, inArray } from 'drizzle-orm';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { tripsRiddenBy } from './access.js';
import { dropOf, journeyEnds, pickupOf } from './journey.js';
import { quotes, ratings, trips } from './tables.js';

// The trips themselves are exported as their views show them, so that a driver gets no rider's details.
export const collect = async (service, { id }) => ({
  quotes: await rowsWith(service, quotes.riderId, id),
});

/** Amounts and dates stay, for the accounts. Where the rider went is cut down to the communes. */
export async function erase(tx, { id }) {
  const { db, region } = tx;
  const commune = (point) => {
    const { name, lat, lng } = region.places.communeAt(point);
    return { address: name, lat, lng };
  };
  for (const trip of await rowsWith(tx, trips.riderId, id)) {
    const ends = journeyEnds({ pickup: commune(pickupOf(trip)), drop: commune(dropOf(trip)) });
    await db
      .update(trips)
      .set({
        ...ends,
        routePolyline: '',
        stretches: [],
        flightNumber: null,
        note: '',
        cancelReason: null,
      })
      .where(eq(trips.id, trip.id));
  }
  await deleteRowsWith(tx, quotes.riderId, id);
  await db
    .update(ratings)
    .set({ comment: '' })
    .where(inArray(ratings.tripId, tripsRiddenBy(tx, id)));
  await db
    .update(trips)
    .set({ cancelReason: null })
    .where(and(eq(trips.driverId, id), eq(trips.cancelledBy, 'driver')));
}
