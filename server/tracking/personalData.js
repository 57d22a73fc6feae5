import { eq, inArray, sql } from 'drizzle-orm';
import { rowsWith } from '../db/rows.js';
import { tripsRiddenBy } from '../trips/access.js';
import { presenceReply } from './replies.js';
import { presence, shareLinks, tripFixes } from './tables.js';
import { readPresence } from './watch.js';

export const collect = async (service, { id }) => ({
  presence: presenceReply.parse(await readPresence(service, id)),
  positions: await rowsWith(service, tripFixes.driverId, id),
});

/** Deletes every position of a person: as a driver, and on the trips that they rode. */
export async function erase({ db }, { id: userId }) {
  const ridden = tripsRiddenBy({ db }, userId);
  await db.delete(presence).where(eq(presence.driverId, userId));
  // A driver who has not posted since a trip still holds its route.
  await db
    .update(presence)
    .set({
      routePolyline: null,
      carState: sql`(${presence.carState}::jsonb - 'activeRoute')::json`,
      version: sql`${presence.version} + 1`,
    })
    .where(inArray(sql`(${presence.carState} -> 'activeRoute' ->> 'tripId')::uuid`, ridden));
  await db.delete(tripFixes).where(eq(tripFixes.driverId, userId));
  await db.delete(tripFixes).where(inArray(tripFixes.tripId, ridden));
  await db.delete(shareLinks).where(inArray(shareLinks.tripId, ridden));
}
