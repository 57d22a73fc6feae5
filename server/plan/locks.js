import { and, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { idsOf } from '../db/rows.js';
import { trips } from '../trips/tables.js';
import { reservationIsLive, reservations } from './tables.js';

const PLANNED_BY = `vehicleClass passengers pickupLat pickupLng dropLat dropLng durationMin
  stayMin`.split(/\s+/);

/** Whether two readings of a trip ask the same of a car. */
export const isSameJob = (a, b) =>
  +new Date(a.pickupAt) === +new Date(b.pickupAt) &&
  PLANNED_BY.every((field) => a[field] === b[field]);

const lockRows = ({ db }, table, ids) =>
  db.select().from(table).where(inArray(table.id, ids)).orderBy(table.id).for('no key update');

export const lockTrips = (tx, ids) => lockRows(tx, trips, ids);
export const lockDrivers = (tx, ids) => lockRows(tx, users, ids);

/** Locks the trips of a plan, and answers them by id, or null if any has changed since it was read. */
export async function lockUnchanged(tx, dayTrips) {
  const ids = idsOf(dayTrips);
  const locked = new Map((await lockTrips(tx, ids)).map((trip) => [trip.id, trip]));
  const live = await tx.db
    .select({ id: reservations.id, tripId: reservations.tripId, status: reservations.status })
    .from(reservations)
    .where(and(inArray(reservations.tripId, ids), reservationIsLive));
  const held = new Map(live.map((reservation) => [reservation.tripId, reservation]));
  const isUnchanged = ({ id, record, reservation }) =>
    isSameJob(locked.get(id), record) &&
    ['status', 'driverId', 'cutOff'].every((field) => locked.get(id)[field] === record[field]) &&
    ['id', 'status'].every((field) => held.get(id)?.[field] === reservation?.[field]);
  return dayTrips.every(isUnchanged) ? locked : null;
}
