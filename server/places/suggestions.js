import { rollup } from 'd3-array';
import { desc, eq } from 'drizzle-orm';
import { payments } from '../payments/tables.js';
import { dropOf, pickupOf } from '../trips/journey.js';
import { trips } from '../trips/tables.js';

const RESORTS = 6;
const RECENTS = 5;
const TRIPS_READ = 20;

/** What Home offers before anything is typed, and the choices of the last booking. */
export async function suggest({ db, region }, userId, { near, language }) {
  const booked = await db
    .select()
    .from(trips)
    .innerJoin(payments, eq(payments.tripId, trips.id))
    .where(eq(trips.riderId, userId))
    .orderBy(desc(trips.number))
    .limit(TRIPS_READ);
  // The newest trip to an address has the pin that the rider last corrected.
  const drops = rollup(
    booked,
    ([newest]) => dropOf(newest.trips),
    (row) => row.trips.dropAddress,
  );
  const last = booked[0] && {
    ...booked[0].trips,
    cardId: booked[0].payments.cardId,
    pickup: pickupOf(booked[0].trips),
  };
  return {
    airports: region.places.airports(language),
    resorts: region.places.nearestResorts(near ?? last?.pickup, RESORTS, language),
    recents: [...drops.values()].slice(0, RECENTS),
    last: last ?? null,
  };
}
