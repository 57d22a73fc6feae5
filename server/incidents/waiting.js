import { pickupOf } from '#rules/stops.js';
import { NEAR_TAP_M } from '#rules/taps.js';
import { after, SECOND } from '#rules/time.js';
import { waitingOf } from '#rules/waiting.js';
import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { cancellationBy } from '../booking/cancel.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { notify } from '../notifications/notify.js';
import { readTrace } from '../tracking/traces.js';
import { lockTrip } from '../trips/access.js';
import { eventsOfType, recordEvent } from '../trips/events.js';
import { moveTrip, refusalFor, updateTrip } from '../trips/move.js';
import { distanceFromPlace, metresAway } from './tapDistance.js';

const LOOK_AGAIN = 15 * SECOND;

export const waitingAt = ({ region }, trip) =>
  trip.status === 'arrived' ? waitingOf(trip, region.area.airportAt(pickupOf(trip))) : null;

/** After an "Arrived" from far away, looks for the car's real arrival. Else says when to look again. */
async function lookForCar(tx, trip) {
  if (!trip.awayAtArrival) return { trip };
  const metresTo = distanceFromPlace(trip, 'arrived');
  const fixes = (await readTrace(tx, trip)).filter(({ at }) => at >= trip.arrivedAt);
  const arrival = fixes.find((fix) => metresTo(fix) <= NEAR_TAP_M);
  if (arrival) {
    const at = new Date(arrival.at);
    const changes = { at, reachedAt: at, arrivalToldAt: tx.clock.now(), awayAtArrival: false };
    return { trip: await updateTrip(tx, trip, 'reached_pickup', changes) };
  }
  // Ever less often for a car that has gone silent.
  const silence = tx.clock.now() - (fixes.at(-1)?.at ?? trip.arrivedAt);
  return { trip, againAt: after(tx.clock.now(), Math.max(LOOK_AGAIN, Math.round(silence / 4))) };
}

/** The `waiting` job: notes when the car really arrives, and warns the rider before the wait ends. */
export const waitingStep = (service, tripId) =>
  inTransaction(service, async (tx) => {
    const locked = await lockTrip(tx, tripId);
    if (locked.status !== 'arrived') return;
    const { trip, againAt } = await lookForCar(tx, locked);
    if (againAt) return againAt;
    const { warnAt, until } = waitingAt(tx, trip);
    if (tx.clock.now() < warnAt) return warnAt;
    if (tx.clock.now() >= until) return;
    const warnings = await eventsOfType(tx, tripId, 'waiting_ending');
    if (!warnings.some(({ at }) => at >= warnAt))
      await recordEvent(tx, trip, 'waiting_ending', { data: { until } });
  });

export const watchWaiting = (tx, trip) =>
  trip.status === 'arrived' && schedule(tx, 'waiting', trip.id);

export const warnWaitedRider = (tx, trip, { data }) =>
  notify(tx, trip.riderId, 'waiting_ending', {
    trip,
    details: (language) => ({ until: timeText(data.until, language) }),
  });

/** The rider's cancellation, declared for them. An operator may vouch for a car whose position is wrong. */
export const declareNoShow = (service, user, id) =>
  inTransaction(service, async (tx) => {
    const locked = await lockTrip(tx, id, user);
    if (locked.noShow) return locked;
    if (locked.status !== 'arrived') throw refusalFor(locked);
    const { trip } = await lookForCar(tx, locked);
    const now = tx.clock.now();
    const isAway = trip.awayAtArrival || (await metresAway(tx, trip, 'arrived', { at: now }));
    if (isAway && user.role === 'driver') throw new Refusal('not_at_pickup');
    const atPickup = { ...trip, awayAtArrival: false };
    const { until } = waitingAt(tx, atPickup);
    if (now < until)
      throw new Refusal('still_waiting', (language) => ({ until: timeText(until, language) }), {
        until,
      });
    const cancellation = cancellationBy('rider', atPickup, now);
    return moveTrip(tx, trip, 'cancelled', { by: user, ...cancellation, noShow: true });
  });
