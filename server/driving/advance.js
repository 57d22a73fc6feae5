import { STALE_AFTER } from '#rules/limits.js';
import { DRIVER_STEPS } from '#rules/tripStates.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { giveTrip, takeDriver } from '../dispatch/assign.js';
import { metresAway } from '../incidents/tapDistance.js';
import { closureRefusal } from '../roads/wording.js';
import { lockTrip } from '../trips/access.js';
import { eventsOfType, recordEvent } from '../trips/events.js';
import { finalFareOf } from '../trips/finalFare.js';
import { moveTrip } from '../trips/move.js';
import { contradictionOf, measureOrGiveUp } from './rideOutcome.js';
import { findTappedTrip, isStray, keepStrayTap, strayRefusal } from './strayTaps.js';

/** A queued tap keeps its own time. One that cannot be true comes from a wrong clock. */
function believableTime(trip, at, now) {
  if (!at || at > now) return now;
  if (at >= trip.statusAt) return at;
  // A driver without signal may have set off before the trip was released to them.
  return trip.status === 'accepted' ? trip.statusAt : now;
}

/** Setting off on a trip assigned ahead releases it to this driver. */
async function setOff(tx, trip, { by, at }) {
  const hasJustTapped = tx.clock.now() - at < STALE_AFTER;
  if (trip.cutOff && hasJustTapped) throw closureRefusal(trip.closure);
  if (trip.status === 'scheduled') {
    if (!(await takeDriver(tx, trip.driverId))) throw new Refusal('driver_busy');
    trip = await giveTrip(tx, trip, trip.driverId, { by, at });
  }
  return moveTrip(tx, trip, 'driver_en_route', { by, at });
}

/** "Arrived" or "Start trip". One from far away is taken all the same, since GPS fails in the mountains. */
async function stepAtPickup(tx, trip, { status, by, at, answer }) {
  const isArrival = status === 'arrived';
  const distanceM = await metresAway(tx, trip, status, {
    at,
    since: !isArrival && trip.acceptedAt,
  });
  const data = distanceM ? { status, distanceM, answer } : {};
  const moved = await moveTrip(tx, trip, status, {
    by,
    at,
    data,
    awayAtArrival: isArrival && Boolean(distanceM),
    awayAtStart: !isArrival && Boolean(distanceM),
    ...(isArrival && { reachedAt: null }),
  });
  if (distanceM) await recordEvent(tx, moved, 'distant_tap', { by, at, data });
  return moved;
}

async function complete(tx, trip, { by, at, answer, driven, contradiction }) {
  const fare = finalFareOf(trip, driven);
  const completed = await moveTrip(tx, trip, 'completed', { by, at, data: { answer }, ...fare });
  if (contradiction) await recordEvent(tx, completed, 'contradicted', { data: contradiction });
  return completed;
}

const STEPS = {
  driver_en_route: setOff,
  arrived: stepAtPickup,
  in_progress: stepAtPickup,
  completed: complete,
};

/** A driver who was stood down without hearing of it carries on from the steps that they had taken. */
async function resume(tx, trip, { status, by, at }) {
  for (const step of DRIVER_STEPS.slice(0, DRIVER_STEPS.indexOf(status))) {
    if (!(await eventsOfType(tx, trip.id, step)).some(({ actorId }) => actorId === by.id)) break;
    trip = await STEPS[step](tx, trip, { status: step, by, at });
  }
  return trip;
}

/** A driver's status tap, or an operator completing a trip that is stuck. */
export async function advanceTrip(service, user, id, tap) {
  const seen = await findTappedTrip(service, user, id);
  const { status } = tap;
  if (user.role === 'operator' && status !== 'completed') throw new Refusal('forbidden');
  const step = { ...tap, by: user, at: believableTime(seen, tap.at, service.clock.now()) };
  // Measuring is slow, so it happens before the trip is locked.
  if (status === 'completed' && seen.status === 'in_progress' && !isStray(seen, user)) {
    step.driven = await measureOrGiveUp(service, seen, step);
    step.contradiction = await contradictionOf(service, seen, step);
  }

  const trip = await inTransaction(service, async (tx) => {
    const locked = await lockTrip(tx, id);
    if (isStray(locked, user)) {
      await keepStrayTap(tx, locked, user, tap);
      return locked;
    }
    // The answer to this tap was lost, and the phone is sending it again.
    if (DRIVER_STEPS.indexOf(status) <= DRIVER_STEPS.indexOf(locked.status)) return locked;
    const ready = locked.status === 'scheduled' ? await resume(tx, locked, step) : locked;
    return STEPS[status](tx, ready, step);
  });
  if (isStray(trip, user)) throw strayRefusal(trip, user, tap);
  return trip;
}
