import { eq } from 'drizzle-orm';

export const idsOf = (rows) => rows.map(({ id }) => id);

/** The rows that `read(ids)` finds for these trips, by trip id. With no trips, it asks nothing. */
export async function readByTrip(trips, read) {
  const rows = trips.length > 0 ? await read(idsOf(trips)) : [];
  return new Map(rows.map((row) => [row.tripId, row]));
}

/** The rows of a column's table in which it has this value. */
export const rowsWith = ({ db }, column, value) =>
  db.select().from(column.table).where(eq(column, value));

export const deleteRowsWith = ({ db }, column, value) =>
  db.delete(column.table).where(eq(column, value));
