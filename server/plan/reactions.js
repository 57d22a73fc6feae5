import { and, desc, eq, not, sql } from 'drizzle-orm';
import { ON_TIME_MIN } from '#rules/day.js';
import { answerDeadline } from '#rules/shifts.js';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { lockUser } from '../accounts/users.js';
import { clearAlerts } from '../alerts/alerts.js';
import { deleteRowsWith } from '../db/rows.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { notifications } from '../notifications/tables.js';
import { findTrip } from '../trips/access.js';
import { tripEvents, trips } from '../trips/tables.js';
import { reviewAround, reviewDays } from './agenda.js';
import { findLeg } from './days.js';
import { touchDiaries } from './diaries.js';
import { refreshExpectedAt } from './expected.js';
import { fitOf } from './fit.js';
import { isSameJob } from './locks.js';
import { toInstant, toMinute } from './minutes.js';
import { findPlace, returnToPlan } from './intake.js';
import { RESCUE } from './problem.js';
import { addReservation, closeReservation } from './reservations.js';
import { readPlanAround } from './snapshot.js';
import { reservationIsLive, reservations, sightings } from './tables.js';
import { PLAN_ALERTS } from './watch.js';

const reviewDayOf = (tx, { pickupAt }) => reviewDays(tx, { from: pickupAt, to: pickupAt });

/** Whether a day that no longer holds is near enough to holding for the search to mend it in place. */
function isBearable({ days }, { id }, { reason, upgrade }, { exemption }) {
  const { day, leg } = findLeg(days, id);
  if (['papers', 'class', 'seats'].includes(reason) || (upgrade && !exemption)) return false;
  const isOnShift = day.hours?.from <= leg.trip.at && day.home.late <= RESCUE.overtimeMin;
  const bearableMin = day.isLive && day.hours ? RESCUE.lateMin : ON_TIME_MIN;
  return (isOnShift || exemption === 'chosen') && day.legs.every(({ late }) => late <= bearableMin);
}

/** Checks a reservation against its changed trip, and answers whether the driver keeps it. */
async function recheck(tx, trip, { by, ending }) {
  const ofTrip = and(eq(reservations.tripId, trip.id), reservationIsLive);
  const [reservation] = await tx.db.select().from(reservations).where(ofTrip);
  if (!reservation) return void (await findPlace(tx, trip));
  const { driverId, exemption } = reservation;
  await lockUser(tx, driverId);
  await touchDiaries(tx, [driverId]);
  if (trip.cutOff) return true;
  const plan = await readPlanAround(tx, [driverId], [trip.pickupAt]);
  const fit = fitOf(plan.diaries[0], trip, plan);
  const isAsChosen = exemption === 'chosen' && fit.assignable && fit.displaced.length === 0;
  if (isAsChosen || (!fit.upgrade && [null, 'absent'].includes(fit.reason))) return true;
  if (ending === 'changed' || !isBearable(plan, trip, fit, reservation))
    return void (await returnToPlan(tx, trip, ending, { by }));
  if (!exemption) await tx.db.update(reservations).set({ exemption: 'rescue' }).where(ofTrip);
  return true;
}

/** A driver's time to answer and to go online runs afresh from the news of a new pickup time. */
function restartDeadlines(tx, { id, pickupAt }) {
  const now = tx.clock.now();
  const latest = answerDeadline(toMinute(now), toMinute(pickupAt), () => false);
  const answerBy = sql`case when status = 'proposed' then least(answer_by, ${toInstant(latest).toISOString()}) end`;
  return tx.db
    .update(reservations)
    .set({ givenAt: now, driverWoken: false, answerBy })
    .where(and(eq(reservations.tripId, id), reservationIsLive));
}

async function replanTrip(tx, { id }, { by, before }, ending) {
  // An earlier reaction may have stood its driver down.
  const trip = await findTrip(tx, id);
  if (trip.endedAt) return false;
  if (+trip.pickupAt !== +before.pickupAt) {
    await tx.db.update(trips).set({ expectedAt: null }).where(eq(trips.id, id));
    await restartDeadlines(tx, trip);
    await reviewAround(tx, before);
  }
  await touchDiaries(tx, [trip.driverId]);
  const isKept = trip.status !== 'scheduled' || (await recheck(tx, trip, { by, ending }));
  if (isKept) await reviewDayOf(tx, trip);
  return isKept;
}

/** After a delay or a closure, which nobody chose, a driver keeps the trip until a better is found. */
export const replan = (tx, trip, event) => replanTrip(tx, trip, event, 'unfit');

/** A trip that is changed keeps its driver only if it still fits, and displaces no other. */
export async function replanChanged(tx, trip, event) {
  const isSame = isSameJob(trip, event.before) && trip.cutOff === event.before.cutOff;
  const isKept = isSame || (await replanTrip(tx, trip, event, 'changed'));
  if (isKept && trip.driverId) await notify(tx, trip.driverId, 'trip_changed', { trip });
}

/** A trip has been booked, or waits again after it was released. */
export async function enterPlan(tx, trip, event) {
  const isNew = event.before === trip;
  if (!isNew) await deleteRowsWith(tx, sightings.tripId, trip.id);
  if (!trip.driverId) return findPlace(tx, trip, { isNew });
  const { driverId } = trip;
  const [last] = await tx.db
    .select()
    .from(reservations)
    .where(and(eq(reservations.tripId, trip.id), eq(reservations.driverId, driverId)))
    .orderBy(desc(reservations.endedAt));
  const exemption = last?.status === 'kept' ? last.exemption : 'chosen';
  await addReservation(tx, trip, { driverId, status: 'confirmed', exemption });
  await replan(tx, trip, event);
}

/** A reservation has done its work once its trip is released. */
export async function leavePlan(tx, trip, { before }) {
  if (before.status === 'scheduled')
    await closeReservation(tx, trip, trip.driverId ? 'kept' : 'moved');
}

/** A car has been given to a trip, or has set off: its progress is watched from now on. */
export async function watchCar(tx, trip) {
  await refreshExpectedAt(tx, trip);
  await reviewAround(tx, trip);
}

export const clearPlanAlerts = (tx, trip) => clearAlerts(tx, PLAN_ALERTS, { tripId: trip.id });

export async function noteArrival(tx, trip) {
  if (!trip.awayAtArrival) await clearPlanAlerts(tx, trip);
}

export async function noteNewDriver(tx, trip) {
  await touchDiaries(tx, [trip.driverId]);
  await clearAlerts(tx, 'no_driver', { tripId: trip.id });
  if (trip.scheduledFor)
    await markTripNewsSeen(tx, trip.id, ['no_driver_yet', 'reservation_proposed']);
}

export async function noteFormerDriver(tx, trip, { before }) {
  await touchDiaries(tx, [before.driverId]);
  await clearAlerts(tx, PLAN_ALERTS, { tripId: trip.id, driverId: before.driverId });
  await markTripNewsSeen(tx, trip.id, ['go_online', 'driver_confirmed']);
  if (WITH_DRIVER.includes(before.status)) await deleteRowsWith(tx, sightings.tripId, trip.id);
}

/** A trip has ended, which may leave room for one that had none. */
export async function forgetTrip(tx, trip, { before }) {
  await clearPlanAlerts(tx, trip);
  if (before.status === 'scheduled') {
    await markTripNewsSeen(tx, trip.id, ['no_driver_yet', 'reservation_proposed', 'go_online']);
    if (await closeReservation(tx, trip, 'cancelled')) await reviewDayOf(tx, trip);
  } else if (trip.driverId) {
    await touchDiaries(tx, [trip.driverId]);
    await deleteRowsWith(tx, sightings.tripId, trip.id);
  }
}

/** The rider hears of a driver once that driver has confirmed, and of no reshuffle before it. */
export async function introduceDriver(tx, trip) {
  const [, former] = await tx.db
    .select({ data: tripEvents.data })
    .from(tripEvents)
    .where(and(eq(tripEvents.tripId, trip.id), eq(tripEvents.type, 'driver_given')))
    .orderBy(desc(tripEvents.id))
    .limit(2);
  if (former?.data.driverId === trip.driverId) return;
  // It names nobody, so one that is still unread stands for every change since.
  const isUnread = and(
    eq(notifications.userId, trip.riderId),
    eq(notifications.tripId, trip.id),
    eq(notifications.type, 'driver_changed'),
    not(notifications.seen),
  );
  if (former && (await tx.db.$count(notifications, isUnread)) > 0) return;
  await notify(tx, trip.riderId, former ? 'driver_changed' : 'driver_confirmed', { trip });
}
