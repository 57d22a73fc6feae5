import { and, eq } from 'drizzle-orm';
import { canMove } from '#rules/tripStates.js';
import { users } from '../accounts/tables.js';
import { lockUser } from '../accounts/users.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { exemptionFor, fitOf } from '../plan/fit.js';
import { lockUnchanged } from '../plan/locks.js';
import { returnToPlan } from '../plan/intake.js';
import { reserve } from '../plan/reservations.js';
import { readPlanAround } from '../plan/snapshot.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor } from '../trips/move.js';
import { isFree } from './fleet.js';
import { withdrawOffersOf } from './offers.js';

/** Locks the driver for a trip that starts now, and takes back their open offer. False if busy. */
export async function takeDriver(tx, driverId) {
  await lockUser(tx, driverId);
  const [free] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, driverId), isFree(tx.db)));
  if (free) await withdrawOffersOf(tx, driverId);
  return Boolean(free);
}

/** Makes a taken driver the trip's own. A scheduled trip passes through `searching` on the way. */
export async function giveTrip(tx, trip, driverId, { by, at } = {}) {
  const released =
    trip.status === 'scheduled' ? await moveTrip(tx, trip, 'searching', { by, at }) : trip;
  return moveTrip(tx, released, 'accepted', { by, at, driverId });
}

/** Locks a driver, and answers how a locked trip would fit their day: see plan/fit.js. */
export async function lockFit(tx, trip, driverId) {
  await lockUser(tx, driverId);
  const at = trip.status === 'scheduled' ? trip.pickupAt : tx.clock.now();
  const plan = await readPlanAround(tx, [driverId], [at]);
  return fitOf(plan.diaries[0], trip, plan);
}

function checkFit({ reason, assignable, displaced }, force) {
  if (['papers', 'class', 'seats'].includes(reason)) throw new Refusal('driver_unsuitable');
  if (reason === 'no_road') throw new Refusal('driver_unsuitable.no_road');
  if (!assignable || (!force && displaced.some(({ hold }) => hold === 'confirmed')))
    throw new Refusal('driver_busy');
}

/** The operator assigns a trip, or reassigns one that has not started. What it displaces is planned again. */
export const assignDriver = (service, by, tripId, { driverId, currentDriverId, force }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    const ahead = trip.status === 'scheduled';
    if (!ahead && !canMove(trip.status, 'accepted')) throw refusalFor(trip);
    if (trip.driverId === driverId) return trip;
    if (currentDriverId !== undefined && currentDriverId !== trip.driverId)
      throw new Refusal('already_assigned');
    const fit = await lockFit(tx, trip, driverId);
    checkFit(fit, force);
    const displaced = fit.displaced.length > 0 ? await lockUnchanged(tx, fit.displaced) : new Map();
    if (!displaced || (!ahead && !(await takeDriver(tx, driverId))))
      throw new Refusal('driver_busy');
    for (const other of displaced.values()) await returnToPlan(tx, other, 'unfit', { by });
    return ahead
      ? reserve(tx, trip, driverId, { by, exemption: exemptionFor(fit) })
      : giveTrip(tx, trip, driverId, { by });
  });
