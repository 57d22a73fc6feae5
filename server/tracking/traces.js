import { and, between, desc, eq, exists, gt, inArray, isNotNull, isNull, lt } from 'drizzle-orm';
import { TRACE_LIFE } from '#rules/limits.js';
import { after, DAY, HOUR } from '#rules/time.js';
import { trips } from '../trips/tables.js';
import { presence, shareLinks, tripFixes } from './tables.js';

/** A driver with no signal may drive a whole trip that was cancelled meanwhile. */
const UNAWARE_FOR = 8 * HOUR;

/** The trips that these drivers ended lately, newest first, by driver. */
export async function recentTripsOf({ db, clock }, driverIds) {
  const byDriver = new Map(driverIds.map((id) => [id, []]));
  if (driverIds.length === 0) return byDriver;
  const { id, driverId, status, acceptedAt, endedAt } = trips;
  const rows = await db
    .select({ id, driverId, status, acceptedAt, endedAt })
    .from(trips)
    .where(
      and(
        inArray(driverId, driverIds),
        gt(endedAt, after(clock.now(), -DAY)),
        isNotNull(acceptedAt),
      ),
    )
    .orderBy(desc(acceptedAt));
  for (const trip of rows) byDriver.get(trip.driverId).push(trip);
  return byDriver;
}

/** The id of the trip during which a fix was taken. A free driver's fixes are not kept. */
export function tripOfFix({ at }, current, recent = []) {
  if (current && at >= Math.floor(current.acceptedAt)) return current.id;
  const trip = recent.find(({ acceptedAt }) => at >= acceptedAt);
  if (!trip) return null;
  return at <= after(trip.endedAt, trip.status === 'cancelled' ? UNAWARE_FOR : 0) ? trip.id : null;
}

/**
 * The fixes of a trip's driver in order, timed in epoch milliseconds. They stop where the trip
 * ended, unless the driver went on tapping after its cancellation.
 */
export async function readTrace({ db }, trip) {
  if (!trip.driverId) return [];
  const { lat, lng, at, phoneAt } = tripFixes;
  const rows = await db
    .select({ lat, lng, at, phoneAt })
    .from(tripFixes)
    .where(and(eq(tripFixes.tripId, trip.id), eq(tripFixes.driverId, trip.driverId)))
    .orderBy(at, phoneAt, tripFixes.number);
  const until = (!trip.tapAfterCancelAt && trip.endedAt) || Infinity;
  return rows
    .filter((row) => row.at <= until)
    .map((row) => ({ ...row, at: +row.at, phoneAt: +row.phoneAt }));
}

/** Deletes old traces and last positions, and whatever outlived its trip. */
export async function forgetOldTraces({ db, clock }) {
  const now = clock.now();
  const oldest = after(now, -TRACE_LIFE);
  await db.delete(tripFixes).where(lt(tripFixes.at, oldest));
  await db.delete(presence).where(and(lt(presence.heardAt, oldest), isNotNull(presence.lat)));

  const ofTrip = (table, ...conditions) =>
    db
      .select({ id: trips.id })
      .from(trips)
      .where(and(eq(trips.id, table.tripId), ...conditions));
  await db.delete(shareLinks).where(exists(ofTrip(shareLinks, isNotNull(trips.endedAt))));
  await db
    .delete(tripFixes)
    .where(
      exists(
        ofTrip(
          tripFixes,
          eq(trips.status, 'cancelled'),
          between(trips.endedAt, after(now, -7 * DAY), after(now, -DAY)),
          isNull(trips.tapAfterCancelAt),
          gt(tripFixes.at, trips.endedAt),
        ),
      ),
    );
}
