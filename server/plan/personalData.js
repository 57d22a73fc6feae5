import { and, eq, exists, isNotNull } from 'drizzle-orm';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { trips } from '../trips/tables.js';
import { reviewDriver } from './drivers.js';
import { daysOff, reservations, shifts, sightings, usualWeeks } from './tables.js';

export const collect = async (service, { id }) => ({
  shifts: await rowsWith(service, shifts.driverId, id),
  usualWeek: await rowsWith(service, usualWeeks.driverId, id),
  daysOff: await rowsWith(service, daysOff.driverId, id),
  reservations: await rowsWith(service, reservations.driverId, id),
});

/** A base is often a home. */
export async function erase(tx, { id, role }) {
  for (const table of [shifts, usualWeeks, daysOff]) await deleteRowsWith(tx, table.driverId, id);
  // A sighting that was stored just as its trip ended has outlived it.
  const itsTripHasEnded = and(eq(trips.id, sightings.tripId), isNotNull(trips.endedAt));
  await tx.db.delete(sightings).where(exists(tx.db.select().from(trips).where(itsTripHasEnded)));
  if (role === 'driver') await reviewDriver(tx, id, { all: true });
}
