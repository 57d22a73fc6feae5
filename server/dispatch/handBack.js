import { canMove } from '#rules/tripStates.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { returnToPlan } from '../plan/intake.js';
import { lockTrip } from '../trips/access.js';
import { refusalFor } from '../trips/move.js';

/** A driver gives up a locked, scheduled trip. The booking stands, and goes to another driver. */
export const giveUpTrip = (tx, trip, driver, reasonCode) =>
  returnToPlan(tx, trip, 'given_up', { by: driver, data: { reasonCode } });

/** The operator takes a scheduled trip from its driver, and leaves the plan to find another. */
export const unassignDriver = (service, operator, tripId, { currentDriverId }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    const mayWait = trip.status === 'scheduled' || canMove(trip.status, 'scheduled');
    if (!trip.scheduledFor || !mayWait) throw refusalFor(trip);
    if (currentDriverId !== undefined && currentDriverId !== trip.driverId)
      throw new Refusal('already_assigned');
    return returnToPlan(tx, trip, 'removed', { by: operator });
  });
