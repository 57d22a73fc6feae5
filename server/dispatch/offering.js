import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { lockDrivers } from '../plan/locks.js';
import { recordEvent } from '../trips/events.js';
import { isFree, isListening, mayBeOffered, selectCars, suitsTrip } from './fleet.js';
import { withdrawOffer } from './offers.js';
import { staysPunctual } from './punctuality.js';
import { minutesOf } from './soonest.js';
import { offers } from './tables.js';

/** Offers a locked trip. The look-up was slow and unlocked, so the driver is checked again: false if gone. */
export async function makeOffer(tx, trip, { driverId, seconds }, terms) {
  const { db } = tx;
  const now = tx.clock.now();
  await lockDrivers(tx, [driverId]);
  const [car] = await selectCars(
    tx,
    eq(users.id, driverId),
    suitsTrip(trip, now),
    isListening(now),
    isFree(db),
    mayBeOffered(db, trip.id),
  );
  if (!car || !(await staysPunctual(tx, driverId, trip))) return false;
  await db
    .insert(offers)
    .values({ tripId: trip.id, driverId, etaMin: minutesOf(seconds), sentAt: now, ...terms });
  tx.afterCommit(({ live }) => live.toUser(driverId, 'offers'));
  await recordEvent(tx, trip, 'offered', { data: { driverId } });
  return true;
}

/** Ends the open offer of a locked trip that `matching` names, as one that nobody answered. */
export async function lapseOffer(tx, trip, matching) {
  const offer = await withdrawOffer(tx, matching);
  if (offer) await recordEvent(tx, trip, 'offer_lapsed', { data: { driverId: offer.driverId } });
}
