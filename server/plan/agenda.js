import { and, between, count, eq, inArray, lte, min, sql } from 'drizzle-orm';
import { after, HOUR, MINUTE, SECOND } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { WATCHED_MIN } from './conditions.js';
import { dateOf } from './minutes.js';
import { reservationIsLive, reservations } from './tables.js';

// Each date with trips has one `plan` job: see review.js.

/** A burst of changes shares one review. */
const REVIEW_DELAY = 20 * SECOND;
/** A day of this many trips is reviewed so quickly that a call can wait, and answer the outcome. */
export const QUICK_DAY_TRIPS = 120;
const DATES_AT_ONCE = 3;
/** Trips this far from a change may feel it, through the drives to and from them. */
const REACH = 6 * HOUR;

/** A job's subject is a UUID, so a date is written as one. */
export const subjectOf = (date) => `00000000-0000-0000-0000-0000${date.replaceAll('-', '')}`;

export const dateOfSubject = (subject) => subject.replace(/.*(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');

export const reviewNow = (tx, date) => schedule(tx, 'plan', subjectOf(date));

export const reviewSoon = (tx, date) =>
  schedule(tx, 'plan', subjectOf(date), after(tx.clock.now(), REVIEW_DELAY));

/** A trip late in the evening bears on the next date too. */
export async function reviewAround(tx, { pickupAt }) {
  for (const date of new Set([dateOf(pickupAt), dateOf(after(pickupAt, REACH))]))
    await reviewSoon(tx, date);
}

/** Has the plan looked at again for every date with trips between two instants. */
export async function reviewDays(tx, { from, to }, { atOnce = true } = {}) {
  const date = sql`(${trips.pickupAt} at time zone 'Europe/Paris')::date::text`;
  const dates = await tx.db
    .select({ date, size: count() })
    .from(trips)
    .where(and(tripIsOpen, between(trips.pickupAt, after(from, -REACH), after(to, REACH))))
    .groupBy(date)
    .orderBy(date);
  for (const [i, { date, size }] of dates.entries())
    await (atOnce && i < DATES_AT_ONCE && size <= QUICK_DAY_TRIPS ? reviewNow : reviewSoon)(
      tx,
      date,
    );
}

/** Drivers have gone online or offline, which matters for those who hold a trip of the coming hours. */
export async function reviewNextTripsOf(service, driverIds) {
  const isComing = lte(trips.pickupAt, after(service.clock.now(), WATCHED_MIN * MINUTE));
  const next = await service.db
    .select({ at: min(trips.pickupAt) })
    .from(reservations)
    .innerJoin(trips, eq(trips.id, reservations.tripId))
    .where(and(inArray(reservations.driverId, driverIds), reservationIsLive, isComing))
    .groupBy(reservations.driverId);
  for (const date of new Set(next.map(({ at }) => dateOf(at))))
    await inTransaction(service, (tx) => reviewSoon(tx, date));
}
