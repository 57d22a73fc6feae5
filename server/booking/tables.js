import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { tripId } from '../trips/tables.js';

/** What each address was last told of a trip. */
export const confirmations = pgTable(
  'confirmations',
  {
    tripId: tripId().notNull(),
    email: text().notNull(),
    // Of the facts in the last letter, so that a change to anything else sends none.
    digest: text().notNull(),
    calledOff: boolean().notNull(),
    letters: integer().notNull(),
    linkHashes: text().array().notNull(),
  },
  (t) => [primaryKey({ columns: [t.tripId, t.email] })],
);
