import { and, eq, or } from 'drizzle-orm';
import { MAX_OFFERS, OFFER_LIFE } from '#rules/limits.js';
import { after, SECOND } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip } from '../trips/move.js';
import { trips } from '../trips/tables.js';
import { isListening, mayBeOffered, selectCars, suitsTrip } from './fleet.js';
import { lapseOffer, makeOffer } from './offering.js';
import { releaseIfDue } from './release.js';
import { findFreeDriver } from './soonest.js';
import { isOfSearch, offerIsOpen, offers } from './tables.js';

/** With nobody to ask, the search looks again this often, for cars that have come into reach. */
const LOOK_AGAIN = 5 * SECOND;
/** With no such car online at all it can sleep longer, since one that comes online wakes it. */
const LOOK_AGAIN_IDLE = 60 * SECOND;
/** How often in a row it may lose its driver to another trip before it pauses. */
const RACES_LOST = 5;

const sooner = (a, b) => (a < b ? a : b);

/** Applies the search's deadlines. Answers `{ trip }` if it needs a driver now, else `{ againAt? }`. */
async function review(tx, tripId) {
  const trip = await lockTrip(tx, tripId);
  const now = tx.clock.now();
  // A release that starts a search has this job run again.
  if (trip.status === 'scheduled') return { againAt: (await releaseIfDue(tx, trip)).againAt };
  if (trip.status !== 'searching') return {};
  if (now >= trip.searchEndsAt) {
    await moveTrip(tx, trip, 'no_driver');
    return {};
  }
  if (trip.cutOff) return { againAt: sooner(after(now, LOOK_AGAIN), trip.searchEndsAt) };

  const made = await tx.db
    .select({
      id: offers.id,
      response: offers.response,
      expiresAt: offers.expiresAt,
      early: offers.early,
    })
    .from(offers)
    .innerJoin(trips, eq(trips.id, offers.tripId))
    .where(and(eq(offers.tripId, tripId), or(isOfSearch, offerIsOpen)));
  const open = made.find(({ response }) => response === 'pending');
  // An early offer that is still waiting for its phone has the first turn, and no more.
  const firstTurnEndsAt = after(trip.statusAt, OFFER_LIFE);
  const openUntil = open?.early ? sooner(open.expiresAt, firstTurnEndsAt) : open?.expiresAt;
  if (openUntil > now) return { againAt: openUntil };
  if (open) await lapseOffer(tx, trip, eq(offers.id, open.id));
  // After the last offer the trip stays open to the operator, until its time ends.
  return made.filter(({ early }) => !early).length < MAX_OFFERS
    ? { trip }
    : { againAt: trip.searchEndsAt };
}

/** The look-up was slow and unlocked, so the trip is checked again. */
async function offerTo(tx, tripId, car) {
  const { trip, againAt } = await review(tx, tripId);
  if (!trip) return { againAt };
  const expiresAt = sooner(after(tx.clock.now(), OFFER_LIFE), trip.searchEndsAt);
  return (await makeOffer(tx, trip, car, { expiresAt })) ? { againAt: expiresAt } : { trip };
}

async function isAnyCarOnline(service, trip) {
  const now = service.clock.now();
  return (await selectCars(service, suitsTrip(trip, now), isListening(now)).limit(1)).length > 0;
}

/** The `dispatch` job: a scheduled trip's release, or one step of a search. */
export async function dispatchStep(service, tripId) {
  let { trip, againAt } = await inTransaction(service, (tx) => review(tx, tripId));
  if (trip && !(await isAnyCarOnline(service, trip)))
    return sooner(after(service.clock.now(), LOOK_AGAIN_IDLE), trip.searchEndsAt);
  for (let lost = 0; trip && lost < RACES_LOST; lost += 1) {
    const car = await findFreeDriver(service, trip, mayBeOffered(service.db, tripId));
    if (!car) break;
    ({ trip, againAt } = await inTransaction(service, (tx) => offerTo(tx, tripId, car)));
  }
  return trip ? sooner(after(service.clock.now(), LOOK_AGAIN), trip.searchEndsAt) : againAt;
}
