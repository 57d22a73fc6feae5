import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant } from '../db/columns.js';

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
  },
  (t) => [
    index('presence_cell')
      .on(t.latCell, t.lngCell)
      .where(sql`${t.online}`),
  ],
);
