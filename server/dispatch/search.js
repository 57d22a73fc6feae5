import { eq } from 'drizzle-orm';
import { MAX_OFFERS, OFFER_LIFE } from '#rules/limits.js';
import { after, SECOND } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { inTransaction } from '../db/transaction.js';
import { lockTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { moveTrip } from '../trips/move.js';
import { staysPunctual } from './diary.js';
import { isFree, isListening, mayBeOffered, selectCars, suitsTrip } from './fleet.js';
import { withdrawOfferFor } from './offers.js';
import { findFreeDriver, minutesOf } from './soonest.js';
import { offers } from './tables.js';

/** With nobody to ask, the search looks again this often, for cars that have come into reach. */
const LOOK_AGAIN = 5 * SECOND;
/** How often in a row it may lose its driver to another trip before it pauses. */
const RACES_LOST = 5;

const sooner = (a, b) => (a < b ? a : b);

/** Applies the search's deadlines. Answers `{ trip }` if it needs a driver now, else `{ againAt? }`. */
async function review(tx, tripId) {
  const trip = await lockTrip(tx, tripId);
  const now = tx.clock.now();
  if (trip.status !== 'searching') return {};
  if (now >= trip.searchEndsAt) {
    await moveTrip(tx, trip, 'no_driver');
    return {};
  }

  const made = await tx.db.select().from(offers).where(eq(offers.tripId, tripId));
  const open = made.find(({ response }) => response === 'pending');
  if (open?.expiresAt > now) return { againAt: open.expiresAt };
  if (open) {
    await withdrawOfferFor(tx, tripId);
    await recordEvent(tx, trip, 'offer_lapsed', { data: { driverId: open.driverId } });
  }
  // After the last offer the trip stays open to the operator, until its time ends.
  return made.length < MAX_OFFERS ? { trip } : { againAt: trip.searchEndsAt };
}

/** The look-up was slow and unlocked, so both the trip and the driver are checked again. */
async function makeOffer(tx, tripId, { driverId, seconds }) {
  const { db } = tx;
  const { trip, againAt } = await review(tx, tripId);
  if (!trip) return { againAt };
  const now = tx.clock.now();
  const isDriver = eq(users.id, driverId);
  await db.select({ id: users.id }).from(users).where(isDriver).for('no key update');
  const [car] = await selectCars(
    tx,
    isDriver,
    suitsTrip(trip),
    isListening(now),
    isFree(db),
    mayBeOffered(db, tripId),
  );
  if (!car || !(await staysPunctual(tx, { driverId, seconds }, trip))) return { trip };

  const expiresAt = sooner(after(now, OFFER_LIFE), trip.searchEndsAt);
  await db
    .insert(offers)
    .values({ tripId, driverId, etaMin: minutesOf(seconds), sentAt: now, expiresAt });
  tx.afterCommit(({ live }) => live.toUser(driverId, 'offers'));
  await recordEvent(tx, trip, 'offered', { data: { driverId } });
  return { againAt: expiresAt };
}

/** The `dispatch` job: one step of a trip's search. */
export async function dispatchStep(service, tripId) {
  let { trip, againAt } = await inTransaction(service, (tx) => review(tx, tripId));
  for (let lost = 0; trip && lost < RACES_LOST; lost += 1) {
    const car = await findFreeDriver(service, trip, mayBeOffered(service.db, tripId));
    if (!car) break;
    ({ trip, againAt } = await inTransaction(service, (tx) => makeOffer(tx, tripId, car)));
  }
  return trip ? sooner(after(service.clock.now(), LOOK_AGAIN), trip.searchEndsAt) : againAt;
}
