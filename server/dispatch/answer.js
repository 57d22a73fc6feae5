import { and, eq, gt } from 'drizzle-orm';
import { lockUser } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { found, Refusal } from '../base/refusal.js';
import { exemptionFor } from '../plan/fit.js';
import { reserve } from '../plan/reservations.js';
import { lockTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { moveTrip } from '../trips/move.js';
import { lockFit } from './assign.js';
import { closeOffer } from './offers.js';
import { offers } from './tables.js';
import { wakeSearchesNear } from './wake.js';

const findOffer = async ({ db }, driverId, id) =>
  found(
    await db
      .select()
      .from(offers)
      .where(and(eq(offers.id, id), eq(offers.driverId, driverId))),
  );

export const acceptOffer = (service, driver, id) =>
  inTransaction(service, async (tx) => {
    const driverId = driver.id;
    const { tripId } = await findOffer(tx, driverId, id);
    const trip = await lockTrip(tx, tripId);
    // The answer to an earlier tap was lost.
    if (trip.driverId === driverId && !trip.endedAt) return trip;
    await lockUser(tx, driverId);
    const inTime = and(eq(offers.id, id), gt(offers.expiresAt, tx.clock.now()));
    if (!(await closeOffer(tx, inTime, 'accepted'))) throw new Refusal('offer_gone');
    if (trip.status !== 'scheduled')
      return moveTrip(tx, trip, 'accepted', { by: driver, driverId });
    const fit = await lockFit(tx, trip, driverId);
    if (!fit.assignable || fit.displaced.length > 0) throw new Refusal('offer_gone');
    return reserve(tx, trip, driverId, { by: driver, exemption: exemptionFor(fit) });
  });

/** Declining an offer that has just lapsed is harmless. */
export const declineOffer = (service, driver, id) =>
  inTransaction(service, async (tx) => {
    const driverId = driver.id;
    const { tripId } = await findOffer(tx, driverId, id);
    const trip = await lockTrip(tx, tripId);
    if (await closeOffer(tx, eq(offers.id, id), 'declined')) {
      await recordEvent(tx, trip, 'offer_declined', { by: driver, data: { driverId } });
      tx.afterCommit(() => wakeSearchesNear(service, driverId));
    } else if ((await findOffer(tx, driverId, id)).response === 'accepted') {
      throw new Refusal('offer_gone');
    }
  });
