import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import { announceTrip } from './announce.js';
import { tripEvents } from './tables.js';

/**
 * @typedef {object} TripEvent
 * @property {string} type A key of the table in wiring/reactions.js.
 * @property {{ role: string, id?: string }} by The user who acted, or `SYSTEM`.
 * @property {Date} at When it happened, which for a queued tap is before now.
 * @property {object} data Ids, times and amounts. A `driverId` is shown by name in the history.
 * @property {object} before The trip as it was. Reactions see it, and it is not stored.
 */

export const SYSTEM = { role: 'system' };

/** Writes what has happened to a trip, and does all that it causes, in the caller's transaction. */
export async function recordEvent(tx, trip, type, details = {}) {
  const { by = SYSTEM, at = tx.clock.now(), data = {}, before = trip } = details;
  const reactions = tx.reactions[type];
  if (!reactions) throw new Error(`The event ${type} is not in the table of reactions`);
  await tx.db
    .insert(tripEvents)
    .values({ tripId: trip.id, type, by: by.role, actorId: by.id, data, at });
  announceTrip(tx, trip, before.driverId);
  for (const react of reactions) await react(tx, trip, { type, by, at, data, before });
}

/** A trip's events, oldest first, with people's names. */
export function readEvents({ db }, tripId) {
  const drivers = alias(users, 'drivers');
  return db
    .select({ ...getTableColumns(tripEvents), actorName: users.name, driverName: drivers.name })
    .from(tripEvents)
    .leftJoin(users, eq(users.id, tripEvents.actorId))
    .leftJoin(drivers, eq(drivers.id, sql`(${tripEvents.data} ->> 'driverId')::uuid`))
    .where(eq(tripEvents.tripId, tripId))
    .orderBy(tripEvents.id);
}

export const eventsOfType = ({ db }, tripId, type) =>
  db
    .select()
    .from(tripEvents)
    .where(and(eq(tripEvents.tripId, tripId), eq(tripEvents.type, type)))
    .orderBy(tripEvents.id);
