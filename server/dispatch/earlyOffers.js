import { and, eq, notInArray } from 'drizzle-orm';
import { OFFER_LIFE, RELEASE_LEAD } from '#rules/limits.js';
import { after, MINUTE, SECOND } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { inTransaction } from '../db/transaction.js';
import { dateOfSubject } from '../plan/agenda.js';
import { lockUnchanged } from '../plan/locks.js';
import { spanOf, toInstant } from '../plan/minutes.js';
import { readPlan } from '../plan/snapshot.js';
import { earlyOfferLeadMin, wantingCars } from '../plan/troubles.js';
import { lockTrip } from '../trips/access.js';
import { isFree, isListening, mayBeOffered, selectCars } from './fleet.js';
import { lapseOffer, makeOffer } from './offering.js';
import { findFreeDriver } from './soonest.js';
import { offerIsOpen, offers } from './tables.js';

/** There is time to wait for a phone with a poor signal. The 30 seconds run from when it has the offer. */
const DELIVERY = 3 * MINUTE;

/** Ends the early offers whose time is up, and answers the trips of the others. */
async function lapseEarlyOffers(service) {
  const open = await service.db.select().from(offers).where(and(offerIsOpen, offers.early));
  const isOver = ({ expiresAt }) => expiresAt <= service.clock.now();
  for (const { id, tripId } of open.filter(isOver)) {
    await inTransaction(service, async (tx) =>
      lapseOffer(tx, await lockTrip(tx, tripId), eq(offers.id, id)),
    );
  }
  return open.filter((offer) => !isOver(offer)).map(({ tripId }) => tripId);
}

const offerEarly = (service, trip, car) =>
  inTransaction(service, async (tx) => {
    const locked = (await lockUnchanged(tx, [trip]))?.get(trip.id);
    if (!locked || (await tx.db.$count(offers, and(eq(offers.tripId, trip.id), offerIsOpen))))
      return;
    await makeOffer(tx, locked, car, { early: true, expiresAt: after(tx.clock.now(), DELIVERY) });
  });

/**
 * The `early_offers` job of a date: offers the trips that the shifts fail to the drivers who are online,
 * while those can still come. A car that is near enough for the search is left to it, for one trip.
 */
export async function offerEarlyTrips(service, subject) {
  const { db, clock, settings } = service;
  const onOffer = await lapseEarlyOffers(service);
  const plan = await readPlan(service, spanOf(dateOfSubject(subject)));
  const due = wantingCars(plan).filter(
    ({ trip }) => trip.at - plan.now <= earlyOfferLeadMin(settings),
  );
  const [anyCar] = await selectCars(service, isListening(clock.now()), isFree(db)).limit(1);
  const spokenFor = [];
  for (const { trip, toBeat } of anyCar ? due : []) {
    if (onOffer.includes(trip.id)) continue;
    const others = notInArray(users.id, [...spokenFor, trip.record.driverId].filter(Boolean));
    const car = await findFreeDriver(service, trip.record, mayBeOffered(db, trip.id), others);
    if (!car || plan.now + car.seconds / 60 >= toBeat) continue;
    spokenFor.push(car.driverId);
    const isSearchToCome = toBeat === Infinity && (trip.at - plan.now) * MINUTE >= RELEASE_LEAD;
    if (isSearchToCome && car.seconds * SECOND <= RELEASE_LEAD) continue;
    await offerEarly(service, trip, car);
    onOffer.push(trip.id);
  }
  if (onOffer.length > 0) return after(clock.now(), OFFER_LIFE);
  if (due.length === 0) return;
  // With nobody listening, it sleeps until a driver comes online: see wake.js.
  return anyCar
    ? after(clock.now(), MINUTE)
    : toInstant(Math.max(due.at(-1).trip.at, plan.now + 5));
}
