import { repriceFare } from '#rules/fares.js';
import { DRIVER_STEPS } from '#rules/tripStates.js';
import { inTransaction } from '../db/transaction.js';
import { giveTrip, takeDriver } from '../dispatch/assign.js';
import { Refusal } from '../base/refusal.js';
import { measureDrive } from '../tracking/measureDrive.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor, updateTrip } from '../trips/move.js';

const RIDER_ABOARD = ['in_progress', 'completed'];

/** A queued tap keeps its own time. One that cannot be true comes from a wrong clock. */
function believableTime(trip, at, now) {
  if (!at || at > now) return now;
  if (at >= trip.statusAt) return at;
  // A driver without signal may have set off before the trip was released to them.
  return trip.status === 'accepted' ? trip.statusAt : now;
}

/** A trace that cannot be measured must not keep the trip from ending: the quote stands. */
const measureOrGiveUp = (service, trip, until) =>
  measureDrive(service, trip, until).catch((err) => {
    service.log.error({ err, tripId: trip.id }, 'a drive could not be measured');
    return null;
  });

function finalFareOf(trip, driven) {
  const fare = repriceFare(trip, driven);
  if (!fare) return { finalFare: trip.quotedFare };
  return {
    finalFare: fare.total,
    fareLines: fare.lines,
    drivenKm: driven.distanceKm,
    drivenMin: driven.durationMin,
  };
}

/** Setting off on a trip assigned ahead releases it to this driver. */
async function setOffEarly(tx, trip, by, at) {
  if (!(await takeDriver(tx, trip.driverId))) throw new Refusal('driver_busy');
  return giveTrip(tx, trip, trip.driverId, { by, at });
}

async function applyTap(tx, user, id, { status, at }, driven) {
  let trip = await lockTrip(tx, id, user);
  const now = tx.clock.now();
  if (trip.status === 'cancelled') {
    // The driver carried on without knowing, perhaps with the rider aboard: a person must judge.
    if (user.role !== 'driver' || !RIDER_ABOARD.includes(status)) return trip;
    return updateTrip(tx, trip, 'tap_after_end', {
      by: user,
      data: { status },
      tapAfterCancelAt: now,
      needsReview: true,
    });
  }
  // The answer to this tap was lost, and the phone is sending it again.
  if (DRIVER_STEPS.indexOf(status) <= DRIVER_STEPS.indexOf(trip.status)) return trip;

  const time = believableTime(trip, at, now);
  if (trip.status === 'scheduled' && status === DRIVER_STEPS[0])
    trip = await setOffEarly(tx, trip, user, time);
  const fare = status === 'completed' && finalFareOf(trip, driven);
  return moveTrip(tx, trip, status, { by: user, at: time, ...fare });
}

/** A driver's status tap, or an operator completing a trip that is stuck. */
export async function advanceTrip(service, user, id, tap) {
  const seen = await findTrip(service, id, user);
  if (user.role === 'operator' && tap.status !== 'completed') throw new Refusal('forbidden');
  // Measuring is slow, so it happens before the trip is locked.
  const driven =
    tap.status === 'completed' && seen.status === 'in_progress'
      ? await measureOrGiveUp(service, seen, believableTime(seen, tap.at, service.clock.now()))
      : null;
  const trip = await inTransaction(service, (tx) => applyTap(tx, user, id, tap, driven));
  if (trip.status === 'cancelled') throw refusalFor(trip);
  return trip;
}
