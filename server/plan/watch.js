import { and, desc, eq, inArray } from 'drizzle-orm';
import { ASK_LEAD_MIN } from '#rules/shifts.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { alerts, causeLasts } from '../alerts/tables.js';
import { timeText } from '../base/wording.js';
import { idsOf } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { recordEvent } from '../trips/events.js';
import { tripEvents } from '../trips/tables.js';
import { expectedMinute, isNews, storeExpected } from './expected.js';
import { lockUnchanged } from './locks.js';
import { toInstant, toMinute } from './minutes.js';
import { isOwnTrip } from './snapshot.js';
import { reservations } from './tables.js';
import { NOTICE_MIN } from './timetable.js';
import * as troubles from './troubles.js';

// What the plan could not mend is told: to the operators, the rider and the driver.

export const PLAN_ALERTS = ['no_driver', 'driver_not_up', 'driver_not_moving', 'late_pickup'];
/** A rider who still has no driver this long before the pickup is told so. */
export const WARNING_LEAD_MIN = 3 * 60;

/** Acts on a trip under lock, unless it has changed since the plan was read. */
const withTrip = (service, trip, act) =>
  inTransaction(service, async (tx) => {
    const locked = await lockUnchanged(tx, [trip]);
    if (locked) await act(tx, locked.get(trip.id));
  });

async function keepExpectedTimes(service, plan) {
  const expectations = [
    ...troubles
      .ownLegs(plan)
      .filter(troubles.isBeforePickup)
      .map(({ trip, leg, day }) => [trip, day.isAbsent ? null : expectedMinute(leg, plan.now)]),
    ...troubles.ownUnplaced(plan).map((trip) => [trip, null]),
  ];
  for (const [trip, expected] of expectations) {
    if (isNews(trip.record, trip.at, expected))
      await withTrip(service, trip, (tx, locked) => storeExpected(tx, locked, expected));
  }
}

function alertsOf(held, { now }) {
  const { day, leg, trip } = held;
  const stalled = troubles.minutesStalled(held, now);
  const isUnconfirmed = troubles.isUnanswered(held, now) && !day.isAbsent;
  const causes = {
    no_driver: isUnconfirmed && {},
    driver_not_up: day.isAbsent && leg === day.legs[0] && { leaveAt: toInstant(leg.leaveAt) },
    driver_not_moving: stalled > 0 && { since: toInstant(Math.round(now - stalled)) },
    late_pickup: troubles.isLate(held) &&
      !day.isAbsent &&
      leg.late < Infinity && { expectedAt: toInstant(leg.arriveAt), lateMin: leg.late },
  };
  return PLAN_ALERTS.filter((kind) => causes[kind]).map((kind) => ({
    kind,
    trip,
    driverId: day.driver.id,
    data: causes[kind],
  }));
}

async function keepAlerts(service, plan) {
  const hasShifts = plan.days.some(({ hours }) => hours?.from < plan.to && hours?.to > plan.from);
  const wanted = [
    ...troubles.ownLegs(plan).flatMap((held) => alertsOf(held, plan)),
    ...troubles
      .ownUnplaced(plan)
      .filter(({ at }) => hasShifts || at - plan.now <= ASK_LEAD_MIN)
      .map((trip) => ({ kind: 'no_driver', trip, data: {} })),
  ];
  const everyTrip = [...plan.unplaced, ...plan.days.flatMap(({ cutOff }) => cutOff)]
    .concat(troubles.ownLegs(plan).map(({ trip }) => trip))
    .filter((trip) => isOwnTrip(plan, trip) && trip.record.status !== 'searching');
  const ownIds = new Set(idsOf(everyTrip));
  const standing = await service.db
    .select({ kind: alerts.kind, tripId: alerts.tripId, data: alerts.data })
    .from(alerts)
    .where(and(causeLasts, inArray(alerts.kind, PLAN_ALERTS)));
  const stale = new Map(standing.map((alert) => [`${alert.kind} ${alert.tripId}`, alert]));
  for (const { kind, trip, ...cause } of wanted) {
    const known = stale.get(`${kind} ${trip.id}`);
    stale.delete(`${kind} ${trip.id}`);
    if (known && known.data?.lateMin === cause.data.lateMin) continue;
    await withTrip(service, trip, (tx) =>
      raiseAlert(tx, kind, { ...cause, tripId: trip.id, dueAt: toInstant(trip.at) }),
    );
  }
  for (const { kind, tripId } of stale.values())
    if (ownIds.has(tripId)) await clearAlerts(service, kind, { tripId });
}

/** A rider who has only just booked is given the time that their driver has to answer. */
async function warnRiders(service, plan) {
  const { now } = plan;
  const hasWaited = (held) =>
    troubles.isUnanswered(held, now) ||
    held.trip.record.ended.at(-1)?.status === 'lapsed' ||
    (toMinute(held.trip.record.createdAt) < held.trip.at - WARNING_LEAD_MIN - NOTICE_MIN &&
      now - held.trip.reservation.givenAt >= NOTICE_MIN);
  const lacking = troubles
    .ownLegs(plan)
    .filter((held) => held.trip.hold === 'proposed' && hasWaited(held))
    .map(({ trip }) => trip)
    .concat(troubles.ownUnplaced(plan))
    .filter(({ at }) => at - now <= WARNING_LEAD_MIN)
    // One who booked later than this was told then, unless they have lost a driver since.
    .filter(
      ({ at, record, reservation }) =>
        toMinute(record.createdAt) < at - WARNING_LEAD_MIN ||
        reservation ||
        record.ended.length > 0,
    );
  if (lacking.length === 0) return;
  const lastNews = await service.db
    .selectDistinctOn([tripEvents.tripId], { tripId: tripEvents.tripId, type: tripEvents.type })
    .from(tripEvents)
    .where(
      and(
        inArray(tripEvents.tripId, idsOf(lacking)),
        inArray(tripEvents.type, ['no_driver_yet', 'driver_given']),
      ),
    )
    .orderBy(tripEvents.tripId, desc(tripEvents.id));
  for (const trip of lacking) {
    if (!lastNews.some(({ tripId, type }) => tripId === trip.id && type === 'no_driver_yet'))
      await withTrip(service, trip, (tx, locked) => recordEvent(tx, locked, 'no_driver_yet'));
  }
}

async function wakeDrivers(service, plan) {
  for (const { day, leg, trip } of troubles.ownLegs(plan)) {
    const isDue = leg === day.legs[0] && !day.isUp && leg.onlineBy - NOTICE_MIN <= plan.now;
    if (!isDue || trip.hold !== 'confirmed' || trip.reservation.driverWoken) continue;
    // One who has only just been given the trip has only just been told.
    if (trip.reservation.givenAt >= plan.now - 1) continue;
    await withTrip(service, trip, async (tx, locked) => {
      const woken = await tx.db
        .update(reservations)
        .set({ driverWoken: true })
        .where(and(eq(reservations.id, trip.reservation.id), eq(reservations.driverWoken, false)))
        .returning();
      const details = (language) => ({ by: timeText(toInstant(leg.onlineBy), language) });
      if (woken.length > 0) await notify(tx, day.driver.id, 'go_online', { trip: locked, details });
    });
  }
}

export async function tellTroubles(service, plan) {
  for (const tell of [keepExpectedTimes, keepAlerts, warnRiders, wakeDrivers])
    await tell(service, plan);
}
