import { and, eq, lte } from 'drizzle-orm';
import { RELEASE_LEAD } from '#rules/limits.js';
import { after, SECOND } from '#rules/time.js';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { raiseAlert } from '../alerts/alerts.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { subjectOf } from '../plan/agenda.js';
import { isSameJob } from '../plan/locks.js';
import { dateOf } from '../plan/minutes.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { openOffersOf, withdrawOffer, withdrawOffersOf } from './offers.js';
import { staysPunctual } from './punctuality.js';
import { offers } from './tables.js';
import { wakeWorkFor } from './wake.js';

/** A trip that is due at once is first tried in the plan, which then has it released. */
const PLAN_FIRST = 10 * SECOND;

export const search = (tx, trip) =>
  trip.status === 'scheduled'
    ? schedule(tx, 'early_offers', subjectOf(dateOf(trip.pickupAt)))
    : schedule(tx, 'dispatch', trip.id);

export function watchRelease(tx, trip) {
  const at = Math.max(after(trip.pickupAt, -RELEASE_LEAD), after(tx.clock.now(), PLAN_FIRST));
  return schedule(tx, 'dispatch', trip.id, new Date(at));
}

export async function releaseIfOverdue(tx, trip) {
  if (trip.pickupAt <= after(tx.clock.now(), RELEASE_LEAD)) await schedule(tx, 'dispatch', trip.id);
}

export async function withdrawTripOffer(tx, trip, { before }) {
  if (!WITH_DRIVER.includes(before.status)) await withdrawOffer(tx, eq(offers.tripId, trip.id));
}

export async function withdrawOutdatedOffer(tx, trip, event) {
  if (trip.cutOff || !isSameJob(trip, event.before)) await withdrawTripOffer(tx, trip, event);
}

/** A new reservation takes back an open offer that would make its driver late. */
export async function protectReservation(tx, trip, { data: { driverId } }) {
  const [offered] = await openOffersOf(tx, [driverId]);
  if (offered && !(await staysPunctual(tx, driverId, offered.trip)))
    await withdrawOffersOf(tx, driverId);
}

async function findNextWork(service, driverId) {
  const isDue = lte(trips.pickupAt, after(service.clock.now(), RELEASE_LEAD));
  const [waiting] = await service.db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.driverId, driverId), tripIsOpen, eq(trips.status, 'scheduled'), isDue))
    .orderBy(trips.pickupAt);
  if (waiting) await inTransaction(service, (tx) => schedule(tx, 'dispatch', waiting.id));
  else await wakeWorkFor(service, [driverId]);
}

/** The driver who had the trip is free: for their next reservation if it is due, else for the searches. */
export function offerDriverMore(tx, trip, { before }) {
  if (WITH_DRIVER.includes(before.status))
    tx.afterCommit((service) => findNextWork(service, before.driverId));
}

export const alertOnFailedSearch = (tx, trip, { data }) =>
  raiseAlert(tx, data.missed ? 'missed_in_outage' : 'search_failed', { tripId: trip.id });
