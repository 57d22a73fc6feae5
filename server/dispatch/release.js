import { and, eq } from 'drizzle-orm';
import { RELEASE_LEAD } from '#rules/limits.js';
import { after, MINUTE } from '#rules/time.js';
import { findLeg } from '../plan/days.js';
import { toMinute } from '../plan/minutes.js';
import { takeBack } from '../plan/reservations.js';
import { readPlanAround } from '../plan/snapshot.js';
import { reservationIsLive, reservations } from '../plan/tables.js';
import { recordEvent } from '../trips/events.js';
import { moveTrip } from '../trips/move.js';
import { giveTrip, takeDriver } from './assign.js';

/** Nobody still stands at the kerb this long after their time, unless they know that a car is coming. */
const LONG_PAST_MIN = 45;
const LONGEST_WAIT_MIN = 120;
const JUST_NOW_MIN = 5;

async function readPlace(tx, trip) {
  const [reservation] = await tx.db
    .select()
    .from(reservations)
    .where(and(eq(reservations.tripId, trip.id), reservationIsLive));
  if (!reservation) return {};
  const { days } = await readPlanAround(tx, [reservation.driverId], [trip.pickupAt]);
  return findLeg(days, trip.id);
}

/** Its driver is still on the trip before, or has just finished it. */
function followsAnother({ day, leg }, now) {
  if (leg?.trip.hold !== 'confirmed' || !day.isUp) return false;
  const last = day.done.at(-1);
  return Boolean(day.current) || (last && now - toMinute(last.record.endedAt) <= JUST_NOW_MIN);
}

/** One driver who has just been asked may answer first. A second would cost the search too much time. */
function awaitsAnswer({ trip: { hold, reservation, record } }, now) {
  const hasLapsed = record.ended.some(
    ({ status, endedAt }) => status === 'lapsed' && endedAt >= reservation.givenAt,
  );
  const answerBy =
    (hold === 'proposed' && reservation.answerBy) || reservation.givenAt + JUST_NOW_MIN;
  return !hasLapsed && now < answerBy;
}

/** Nobody has to be online before their shift, and a search begun now would be over by then. */
const isYetToStart = ({ hours }, now) => now < hours?.from + JUST_NOW_MIN;

async function endAsMissed(tx, trip) {
  await recordEvent(tx, trip, 'missed');
  const released = await moveTrip(tx, trip, 'searching', { driverId: null });
  return moveTrip(tx, released, 'no_driver', { data: { missed: true } });
}

/**
 * Releases a locked, scheduled trip to its driver, or to the search if it has none who is up. Answers
 * the trip, or `{ againAt }` while it must wait.
 */
export async function releaseIfDue(tx, trip) {
  const releaseAt = after(trip.pickupAt, -RELEASE_LEAD);
  if (tx.clock.now() < releaseAt) return { againAt: releaseAt };
  const waits = { againAt: after(tx.clock.now(), MINUTE) };
  const now = toMinute(tx.clock.now());
  const { day, leg } = await readPlace(tx, trip);
  const pastMin = now - toMinute(Math.max(trip.pickupAt, trip.statusAt));
  if (pastMin > (followsAnother({ day, leg }, now) ? LONGEST_WAIT_MIN : LONG_PAST_MIN))
    return endAsMissed(tx, trip);
  if (trip.cutOff) return waits;
  if (trip.driverId && day?.isUp) {
    const isFree = leg === day.legs[0] && (await takeDriver(tx, trip.driverId));
    return isFree ? giveTrip(tx, trip, trip.driverId) : waits;
  }
  if (leg && (isYetToStart(day, now) || awaitsAnswer(leg, now))) return waits;
  return moveTrip(tx, await takeBack(tx, trip, trip.driverId ? 'absent' : 'lapsed'), 'searching', {
    driverId: null,
  });
}
