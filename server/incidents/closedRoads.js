import { min } from 'd3-array';
import { eq } from 'drizzle-orm';
import { scheduleRefusal } from '#rules/booking.js';
import { riderCancellationFee } from '#rules/cancellation.js';
import { followsLanding } from '#rules/flights.js';
import { latestOf } from '#rules/lateness.js';
import { waypointsOf } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { raiseAlert } from '../alerts/alerts.js';
import { Refusal } from '../base/refusal.js';
import { moneyText } from '../base/wording.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { notify } from '../notifications/notify.js';
import { closureRefusal, closureWords } from '../roads/wording.js';
import { readWays } from '../roads/ways.js';
import { lockTrip } from '../trips/access.js';
import { announceTrip } from '../trips/announce.js';
import { moveTrip, updateTrip } from '../trips/move.js';
import { trips } from '../trips/tables.js';
import { impactOn, isSameNews } from './closureImpact.js';
import { lockUnstartedTrip, newPickupTime, standDown } from './retime.js';

/** A trip that is cut off at the last minute waits this long for its rider's choice. */
const TIME_TO_CHOOSE = 15 * MINUTE;

/** Brings a locked trip's `closure` up to date with the road orders. */
async function rejudge(tx, trip, by) {
  const impact = impactOn(tx, await readWays(tx), trip);
  if (!impact)
    return trip.closure
      ? updateTrip(tx, trip, 'road_reopened', { by, closure: null, cutOff: false })
      : trip;

  const closure = { ...trip.closure, ...impact };
  if (isSameNews(trip.closure, impact)) {
    await tx.db.update(trips).set({ closure }).where(eq(trips.id, trip.id));
    announceTrip(tx, trip);
    return trip;
  }
  const cutOff = !impact.detour;
  const told = await updateTrip(tx, trip, 'road_closed', {
    data: { stretchId: impact.stretchId, cutOff },
    closure: { ...closure, since: tx.clock.now() },
    cutOff,
  });
  return cutOff && told.scheduledFor && !told.startedAt ? standDown(tx, told) : told;
}

/** The `roads` job: judges a trip's roads, and ends one that is still cut off when its time comes. */
export const roadsStep = (service, tripId) =>
  inTransaction(service, async (tx) => {
    const locked = await lockTrip(tx, tripId);
    if (locked.endedAt) return;
    const trip = await rejudge(tx, locked);
    if (!trip.closure) return;
    const { since, until } = trip.closure;
    const now = tx.clock.now();
    const endsAt =
      trip.cutOff && !trip.startedAt && latestOf(trip.pickupAt, after(since, TIME_TO_CHOOSE));
    if (!endsAt || endsAt > now) return min([endsAt, new Date(until)].filter((time) => time > now));
    await moveTrip(tx, trip, 'cancelled', { cancelledBy: 'system', cancelReason: 'road_closed' });
  });

/** Gives a trip that a closure hits another time, at the same price. */
export const moveForClosure = (service, user, id, { scheduledFor }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockUnstartedTrip(tx, id, user);
    const now = tx.clock.now();
    if (+scheduledFor === +trip.scheduledFor) return trip;
    if (!trip.closure) throw new Refusal('no_closure');
    const code = scheduleRefusal(scheduledFor, now);
    if (code) throw new Refusal(code);
    const way = (await readWays(tx)).through(waypointsOf(trip), scheduledFor);
    if (way.refusal) throw closureRefusal(way.closure);

    const moved = await updateTrip(tx, trip, 'changed', {
      by: user,
      data: { fields: ['scheduledFor'], free: true },
      ...newPickupTime(trip, scheduledFor, now),
      keptFee: riderCancellationFee({ ...trip, enRouteAt: null }, now).amount,
      landsAt: followsLanding(scheduledFor, trip.landsAt) ? trip.landsAt : null,
      delayedFrom: null,
      promisedAt: null,
      closure: { ...trip.closure, broughtForward: scheduledFor < trip.pickupAt },
    });
    // The driver of a trip for now never agreed to another time.
    const driverId = trip.scheduledFor ? moved.driverId : null;
    await standDown(tx, moved, { by: user, driverId });
    // The plan may have taken its driver off by now.
    return rejudge(tx, await lockTrip(tx, id), user);
  });

export async function watchRoads(tx, trip) {
  if (trip.closure || trip.stretches.length > 0) await schedule(tx, 'roads', trip.id);
}

export async function tellOfClosure(tx, trip) {
  const { closure, cutOff } = trip;
  const details = (language) => ({
    ...closureWords(closure, language),
    minutes: Math.max(0, closure.detour?.durationMin - trip.durationMin),
    fare: closure.detour && moneyText(closure.detour.fare, language),
  });
  const textFor = (role) => {
    if (!cutOff) return 'road_closed.detour';
    return trip.startedAt ? 'road_closed.ahead' : `road_closed.${role}`;
  };
  await notify(tx, trip.riderId, textFor('rider'), { trip, details });
  if (trip.driverId) await notify(tx, trip.driverId, textFor('driver'), { trip, details });
  await raiseAlert(tx, 'closed_road', {
    tripId: trip.id,
    dueAt: trip.pickupAt,
    data: { stretch: closure.stretchId, until: closure.until, cutOff },
  });
}
