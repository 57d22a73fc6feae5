import { group } from 'd3-array';
import { bookedMinutes } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { readEvents, recordEvent } from '../trips/events.js';
import { finalFareOf } from '../trips/finalFare.js';
import { correctToCompleted, refusalFor } from '../trips/move.js';
import { measureOrGiveUp } from './rideOutcome.js';

/** A cancellation fee counts towards the fare, which is never less: only a refund gives money back. */
function fareOf(trip, driven) {
  const { finalFare, fareLines = trip.fareLines, ...measures } = finalFareOf(trip, driven);
  const topUp = { kind: 'minimum', amount: trip.cancelFee - finalFare };
  return topUp.amount > 0
    ? { ...measures, finalFare: trip.cancelFee, fareLines: [...fareLines, topUp] }
    : { ...measures, finalFare, fareLines };
}

/** Where a tap is missing, the ride is taken to have gone as booked. */
async function rideFrom(service, trip, taps) {
  const [{ actorId: driverId, actorName: driverName }] = taps;
  const [start, end] = ['in_progress', 'completed'].map((status) =>
    taps.find(({ data }) => data.status === status),
  );
  const booked = bookedMinutes(trip) * MINUTE;
  const startedAt = start?.at ?? after(end.at, -booked);
  const completedAt = end?.at ?? new Date(Math.min(after(startedAt, booked), service.clock.now()));
  const ending = { at: completedAt, answer: end?.data.answer };
  const driven = end
    ? await measureOrGiveUp(service, { ...trip, driverId, startedAt }, ending)
    : null;
  const fare = fareOf(trip, driven);
  return { driverId, driverName, startedAt, completedAt, finished: Boolean(end), driven, fare };
}

async function ridesOn(service, trip) {
  const taps = (await readEvents(service, trip.id)).filter(({ type }) => type === 'tap_after_end');
  const byDriver = group(taps, ({ actorId }) => actorId);
  return Promise.all([...byDriver.values()].map((theirs) => rideFrom(service, trip, theirs)));
}

/** The rides that drivers' stray taps tell of, each with what its trace says and what it would cost. */
export async function listUnrecordedRides(service, id) {
  const trip = await findTrip(service, id);
  const rides = trip.startedAt ? [] : await ridesOn(service, trip);
  return rides.map((ride) => ({ ...ride, fare: ride.fare.finalFare }));
}

/** Completes the trip as that driver drove it, which charges the rider and pays the driver. */
export async function recordAsDriven(service, by, id, { driverId }) {
  // Measuring is slow, so it happens before the trip is locked.
  const rides = await ridesOn(service, await findTrip(service, id));
  const ride = rides.find((reported) => reported.driverId === driverId);
  if (!ride) throw new Refusal('no_ride_reported');
  return inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, id);
    if (trip.status === 'completed' && trip.driverId === driverId) return trip;
    if (trip.startedAt) throw refusalFor(trip);
    await recordEvent(tx, trip, 'recorded_as_driven', { by, data: { driverId } });
    const { startedAt, completedAt: at, fare } = ride;
    return correctToCompleted(tx, trip, { by, at, driverId, startedAt, ...fare });
  });
}
