import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SEARCH_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { readByTrip } from '../db/rows.js';
import { trips as allTrips } from '../trips/tables.js';
import { isOfSearch, offerIsOpen, offers } from './tables.js';

export const fields = {
  search: z
    .object({
      startedAt: z.date(),
      endsAt: z.date(),
      offersMade: z.number(),
      offerOpen: z.boolean(),
    })
    .nullable(),
};

const isSearching = ({ status }) => status === 'searching';

const countOffers = ({ db }, ids) =>
  db
    .select({ tripId: offers.tripId, offersMade: count(), offerOpen: sql`bool_or(${offerIsOpen})` })
    .from(offers)
    .innerJoin(allTrips, eq(allTrips.id, offers.tripId))
    .where(and(inArray(offers.tripId, ids), isOfSearch))
    .groupBy(offers.tripId);

export async function read(service, user, trips) {
  const offered = await readByTrip(trips.filter(isSearching), (ids) => countOffers(service, ids));
  const searchOf = ({ id, searchEndsAt }) => ({
    offersMade: 0,
    offerOpen: false,
    ...offered.get(id),
    startedAt: after(searchEndsAt, -SEARCH_LIFE),
    endsAt: searchEndsAt,
  });
  return (trip) => ({ search: isSearching(trip) ? searchOf(trip) : null });
}
