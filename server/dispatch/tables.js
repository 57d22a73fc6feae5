import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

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

/** Written out, not bound, so that the planner can use the partial indexes. */
export const offerIsOpen = sql`${offers.response} = 'pending'`;
