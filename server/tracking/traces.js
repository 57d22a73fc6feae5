import { and, between, eq, exists, gt, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { TRACE_LIFE } from '#rules/limits.js';
import { after, DAY, HOUR } from '#rules/time.js';
import { tripEvents, trips } from '../trips/tables.js';
import { presence, shareLinks, tripFixes } from './tables.js';

/** A driver with no signal may drive a whole trip that was cancelled meanwhile. */
const UNAWARE_FOR = 8 * HOUR;

/** A driver sets off no earlier than this before a pickup. */
const LONGEST_APPROACH = 3 * HOUR;

function tripsEndedBy({ db }, driverIds, since) {
  const { id, driverId, status, acceptedAt, pickupAt, endedAt } = trips;
  return db
    .select({ id, driverId, status, acceptedAt, pickupAt, endedAt })
    .from(trips)
    .where(and(inArray(driverId, driverIds), gt(endedAt, since)));
}

function tripsTakenFrom({ db }, driverIds, since) {
  const driverId = sql`${tripEvents.data} ->> 'driverId'`;
  return db
    .select({ id: trips.id, driverId, pickupAt: trips.pickupAt, endedAt: tripEvents.at })
    .from(tripEvents)
    .innerJoin(trips, eq(trips.id, tripEvents.tripId))
    .where(
      and(
        sql`${tripEvents.type} = 'driver_removed'`,
        gt(tripEvents.at, since),
        inArray(driverId, driverIds),
        // One who gave the trip up knows that they have lost it.
        sql`${tripEvents.by} <> 'driver'`,
      ),
    );
}

function timeOnTrip({ id, status, acceptedAt, pickupAt, endedAt }) {
  const from = acceptedAt ?? after(pickupAt, -LONGEST_APPROACH);
  const isSure = status === 'completed';
  const until = isSure ? endedAt : after(Math.max(endedAt, pickupAt), UNAWARE_FOR);
  return { id, from, until, pickupAt, isSure };
}

/** The trips that these drivers ended or lost lately, by driver, each with when they may have been on it. */
export async function recentTripsOf(service, driverIds) {
  const byDriver = new Map(driverIds.map((id) => [id, []]));
  if (driverIds.length === 0) return byDriver;
  const since = after(service.clock.now(), -DAY);
  const lists = await Promise.all(
    [tripsEndedBy, tripsTakenFrom].map((read) => read(service, driverIds, since)),
  );
  for (const trip of lists.flat().sort((a, b) => a.pickupAt - b.pickupAt))
    byDriver.get(trip.driverId).push(timeOnTrip(trip));
  return byDriver;
}

/** The id of the trip during which a fix was taken. A free driver's fixes are not kept. */
export function tripOfFix({ at }, current, recent = []) {
  if (current && at >= Math.floor(current.acceptedAt)) return current.id;
  const possible = recent.filter(({ from, until }) => from <= at && at <= until);
  const likeliest =
    possible.findLast(({ isSure }) => isSure) ??
    possible.findLast(({ pickupAt }) => pickupAt <= at) ??
    possible[0];
  return likeliest?.id ?? null;
}

/**
 * The fixes of a trip's driver in order, timed in epoch milliseconds. They stop where the trip
 * ended, unless the driver went on tapping after its cancellation. A trip that lost its driver
 * has those of whoever went on tapping.
 */
export async function readTrace({ db }, trip) {
  if (!trip.driverId && !trip.tapAfterCancelAt) return [];
  const isDrivers = trip.driverId ? eq(tripFixes.driverId, trip.driverId) : undefined;
  const { lat, lng, at, phoneAt } = tripFixes;
  const rows = await db
    .select({ lat, lng, at, phoneAt })
    .from(tripFixes)
    .where(and(eq(tripFixes.tripId, trip.id), isDrivers))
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
          between(trips.endedAt, after(now, -7 * DAY), after(now, -DAY)),
          isNull(trips.tapAfterCancelAt),
          gt(tripFixes.at, trips.endedAt),
        ),
      ),
    );
}
