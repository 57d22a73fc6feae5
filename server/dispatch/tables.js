import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { SEARCH_LIFE } from '#rules/limits.js';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId, trips } from '../trips/tables.js';

export const OFFER_RESPONSES = ['pending', 'accepted', 'declined', 'expired'];

export const offers = pgTable(
  'trip_offers',
  {
    id: primaryId(),
    tripId: tripId().notNull(),
    driverId: userId().notNull(),
    etaMin: integer().notNull(),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
    // Made while the trip was still scheduled, and so not one of its search's five.
    early: boolean().notNull().default(false),
    response: text().notNull().default('pending'),
  },
  (t) => [
    check('offers_response', isOneOf(t.response, OFFER_RESPONSES)),
    uniqueIndex('offers_once_per_driver').on(t.tripId, t.driverId),
    uniqueIndex('offers_one_open_per_trip')
      .on(t.tripId)
      .where(sql`${t.response} = 'pending'`),
    uniqueIndex('offers_one_open_per_driver')
      .on(t.driverId)
      .where(sql`${t.response} = 'pending'`),
  ],
);

/** The offers of a trip's present search. One that was given up has had a search before. */
export const isOfSearch = sql`not ${offers.early}
  and ${offers.sentAt} >= ${trips.searchEndsAt} - ${SEARCH_LIFE} * interval '1 millisecond'`;

/** Written out, not bound, so that the planner can use the partial indexes. */
export const offerIsOpen = sql`${offers.response} = 'pending'`;
