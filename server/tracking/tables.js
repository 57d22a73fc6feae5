import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

/** Dispatch finds cars by grid cell. A cell rarely changes, so most posts leave the index alone. */
export const CELLS_PER_DEGREE = 50;

const cellOf = (column) =>
  integer().generatedAlwaysAs(sql.raw(`floor(${column} * ${CELLS_PER_DEGREE})::integer`));

export const presence = pgTable(
  'driver_presence',
  {
    driverId: userId().primaryKey(),
    online: boolean().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    heading: doublePrecision(),
    updatedAt: instant(),
    heardAt: instant().notNull(),
    latCell: cellOf('lat'),
    lngCell: cellOf('lng'),
    // See carState.js.
    carState: json(),
    routePolyline: text(),
    // Every write raises it, so that one based on an older reading fails and is made again.
    version: integer().notNull().default(0),
  },
  (t) => [
    index('presence_cell')
      .on(t.latCell, t.lngCell)
      .where(sql`${t.online}`),
  ],
);

export const tripFixes = pgTable(
  'trip_fixes',
  {
    tripId: tripId().notNull(),
    driverId: userId().notNull(),
    number: bigserial({ mode: 'number' }),
    at: instant().notNull(),
    phoneAt: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (t) => [
    // A fix that is sent again has the same time on the phone, whatever we now think of its clock.
    primaryKey({ columns: [t.tripId, t.phoneAt, t.lat, t.lng] }),
    index('trip_fixes_age').on(t.at),
    index('trip_fixes_driver').on(t.driverId),
  ],
);

export const shareLinks = pgTable(
  'share_links',
  { tokenHash: text().primaryKey(), tripId: tripId().notNull() },
  (t) => [index('share_links_trip').on(t.tripId)],
);
