import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { primaryId } from '../db/columns.js';

export const places = pgTable(
  'places',
  {
    id: primaryId(),
    userId: userId().notNull(),
    label: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (t) => [index('places_user').on(t.userId)],
);
