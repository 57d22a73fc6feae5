import { eq } from 'drizzle-orm';
import { RELEASE_LEAD } from '#rules/limits.js';
import { answerDeadline, ASK_LEAD_MIN, isResting } from '#rules/shifts.js';
import { MINUTE } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { recordEvent } from '../trips/events.js';
import { touchDiaries } from './diaries.js';
import { lockUnchanged } from './locks.js';
import { DAY_MIN, toInstant, toMinute } from './minutes.js';
import { shiftsBetween } from './rota.js';
import { reservations } from './tables.js';

/** A driver who has an unanswered request this recent is not notified of another, unless it is urgent. */
const QUIET_MIN = 60;
/** One who was asked during their rest has this long, once their shift has begun. */
const FIRST_LOOK_MIN = 10;

const isUnasked = ({ trip }) => trip.reservation.status === 'planned';

/** When a day's driver is next due to be asked. A whole day is asked at once. */
export const nextAskAt = ({ legs }) =>
  legs.some(isUnasked) ? legs[0].trip.at - ASK_LEAD_MIN : Infinity;

async function readRest(service, { driver, legs }, { now, limits }) {
  const span = { from: toInstant(now - DAY_MIN), to: toInstant(legs.at(-1).trip.at) };
  const rota = (await shiftsBetween(service, driver.id, span)).map(({ from, to }) => ({
    from: toMinute(from),
    to: toMinute(to),
  }));
  return (at) => isResting(at, rota, limits.restMin);
}

/** Proposes a day's planned trips to its driver, with one notification. */
export async function askDriver(service, day, plan) {
  const { now } = plan;
  const driverId = day.driver.id;
  const legs = day.legs.filter(isUnasked);
  const restsAt = await readRest(service, day, plan);
  // Ahead of a shift, all of it is settled by when it starts.
  const dayStartsAt = day.isLive ? Infinity : day.legs[0].onlineBy;
  const startedWorkAt = (day.hours?.from ?? now) + FIRST_LOOK_MIN;
  const deadlineOf = ({ onlineBy, trip }) => {
    const fair = Math.max(Math.min(onlineBy, dayStartsAt), startedWorkAt);
    return answerDeadline(now, Math.min(fair, trip.at - RELEASE_LEAD / MINUTE), restsAt);
  };
  const wasJustAsked = day.trips.some(
    ({ hold, reservation }) => hold === 'proposed' && now - reservation.givenAt < QUIET_MIN,
  );
  await inTransaction(service, async (tx) => {
    const locked = await lockUnchanged(
      tx,
      legs.map(({ trip }) => trip),
    );
    // Whoever changed them has the day reviewed again.
    if (!locked) return;
    for (const leg of legs) {
      const answerBy = toInstant(deadlineOf(leg));
      await tx.db
        .update(reservations)
        .set({ status: 'proposed', givenAt: tx.clock.now(), answerBy })
        .where(eq(reservations.id, leg.trip.reservation.id));
      await recordEvent(tx, locked.get(leg.trip.id), 'reservation_proposed', {
        data: { driverId, answerBy },
      });
    }
    await touchDiaries(tx, [driverId]);
    if (!wasJustAsked || deadlineOf(legs[0]) - now < QUIET_MIN)
      await notify(tx, driverId, 'reservation_proposed', { trip: locked.get(legs[0].trip.id) });
  });
}

/** Asks the drivers of every day that is due. Answers whether there were any. */
export async function askDrivers(service, plan) {
  const due = plan.days.filter((day) => nextAskAt(day) <= plan.now);
  for (const day of due) await askDriver(service, day, plan);
  return due.length > 0;
}
