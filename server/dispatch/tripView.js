import { count, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { SEARCH_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { readByTrip } from '../db/rows.js';
import { timesToLeave } from './diary.js';
import { offerIsOpen, offers } from './tables.js';

export const fields = {
  search: z
    .object({
      startedAt: z.date(),
      endsAt: z.date(),
      offersMade: z.number(),
      offerOpen: z.boolean(),
    })
    .nullable(),
  leaveAt: z.date().nullable(),
};

const isSearching = ({ status }) => status === 'searching';

const countOffers = ({ db }, ids) =>
  db
    .select({ tripId: offers.tripId, offersMade: count(), offerOpen: sql`bool_or(${offerIsOpen})` })
    .from(offers)
    .where(inArray(offers.tripId, ids))
    .groupBy(offers.tripId);

export async function read(service, user, trips) {
  const offered = await readByTrip(trips.filter(isSearching), (ids) => countOffers(service, ids));
  const leaveAt = await timesToLeave(service, user.role === 'rider' ? [] : trips);
  const searchOf = ({ id, searchEndsAt }) => ({
    offersMade: 0,
    offerOpen: false,
    ...offered.get(id),
    startedAt: after(searchEndsAt, -SEARCH_LIFE),
    endsAt: searchEndsAt,
  });
  return (trip) => ({
    search: isSearching(trip) ? searchOf(trip) : null,
    leaveAt: leaveAt.get(trip.id) ?? null,
  });
}
