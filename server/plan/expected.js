import { eq } from 'drizzle-orm';
import { ON_TIME_MIN } from '#rules/day.js';
import { updateTrip } from '../trips/move.js';
import { trips } from '../trips/tables.js';
import { WATCHED_MIN } from './conditions.js';
import { findLeg } from './days.js';
import { toInstant, toMinute } from './minutes.js';
import { readPlanAround } from './snapshot.js';
import { isBeforePickup } from './troubles.js';

/** Riders are told at the first, and may cancel for free from the second. */
const LATENESS_STEPS_MIN = [ON_TIME_MIN, 15];
const NOTICEABLE_MIN = 3;

/** The minute at which a leg's car will be at the pickup, and never before the booked time. */
export function expectedMinute({ trip, arriveAt }, now) {
  if (trip.at - now > WATCHED_MIN || !Number.isFinite(arriveAt)) return null;
  return trip.record.scheduledFor ? Math.max(trip.at, arriveAt) : arriveAt;
}

/** Whether `expected` is news, for a trip that is due at the minute `dueAt`. No time counts as on time. */
export function isNews({ expectedAt }, dueAt, expected) {
  const before = expectedAt ? toMinute(expectedAt) - dueAt : 0;
  const now = expected === null ? 0 : expected - dueAt;
  return (
    Math.abs(now - before) >= NOTICEABLE_MIN ||
    LATENESS_STEPS_MIN.some((step) => before > step !== now > step)
  );
}

/** Stores the minute at which a locked trip's car is expected, with an event if that is news. */
export async function storeExpected(tx, trip, expected) {
  const isOnTime = trip.scheduledFor && expected === toMinute(trip.scheduledFor);
  const expectedAt = isOnTime ? trip.scheduledFor : toInstant(expected);
  const promisedAt = trip.scheduledFor ? null : (trip.promisedAt ?? expectedAt);
  if (+expectedAt === +trip.expectedAt) return trip;
  const dueAt = toMinute(trip.scheduledFor ?? promisedAt);
  if (isNews(trip, dueAt, expected)) {
    const data = { expectedAt, lateMin: Math.max(0, (expected ?? dueAt) - dueAt) };
    return updateTrip(tx, trip, 'expected_time_changed', { data, expectedAt, promisedAt });
  }
  await tx.db.update(trips).set({ expectedAt, promisedAt }).where(eq(trips.id, trip.id));
  return { ...trip, expectedAt, promisedAt };
}

/** Works out afresh when the driver of a locked trip will be at its pickup, and answers the trip. */
export async function refreshExpectedAt(tx, trip) {
  if (!trip.driverId || trip.endedAt || !isBeforePickup({ trip: { record: trip } })) return trip;
  const plan = await readPlanAround(tx, [trip.driverId], [trip.pickupAt]);
  const { leg } = findLeg(plan.days, trip.id);
  // An earlier reaction to the same event may have given the trip away, or stored a time.
  if (!leg) return trip;
  const { expectedAt } = leg.trip.record;
  const stored = { ...trip, expectedAt: expectedAt && new Date(expectedAt) };
  return storeExpected(tx, stored, expectedMinute(leg, plan.now));
}
