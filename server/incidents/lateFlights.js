import { and, between, eq, isNotNull, isNull } from 'drizzle-orm';
import { riderCancellationFee } from '#rules/cancellation.js';
import { bookedFor, delayMinutes, MAX_FLIGHT_DELAY } from '#rules/delays.js';
import { carArrivedAt, carExpectedAt } from '#rules/lateness.js';
import { RELEASE_LEAD } from '#rules/limits.js';
import { pickupOf } from '#rules/stops.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { idsOf } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { lockTrips } from '../plan/locks.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { updateTrip } from '../trips/move.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { lockUnstartedTrip, newPickupTime, standDown } from './retime.js';

/** A driver on the way carries on, unless that would mean waiting longer than this. */
const LONGEST_WAIT = 150 * MINUTE;
/** Those who share a flight book their pickups within this of each other. */
const SAME_FLIGHT = 4 * HOUR;
/** Two riders' guesses at the same delay differ by up to this much. */
const SAME_DELAY_MIN = 15;

const hasSetOff = ({ status }) => ['driver_en_route', 'arrived'].includes(status);

const airportMet = ({ region }, trip) =>
  trip.scheduledFor && region.area.airportAt(pickupOf(trip))?.code;

/** The trips that meet the same flight as this one, itself included, and have yet to start. */
async function tripsOnFlight(service, trip) {
  const booked = bookedFor(trip);
  const sameNumber = await service.db
    .select()
    .from(trips)
    .where(
      and(
        tripIsOpen,
        isNull(trips.startedAt),
        isNotNull(trips.scheduledFor),
        eq(trips.flightNumber, trip.flightNumber),
        between(
          trips.pickupAt,
          after(booked, -SAME_FLIGHT),
          after(booked, SAME_FLIGHT + MAX_FLIGHT_DELAY),
        ),
      ),
    )
    .orderBy(trips.id);
  return sameNumber.filter(
    (other) =>
      Math.abs(bookedFor(other) - booked) <= SAME_FLIGHT &&
      airportMet(service, other) === airportMet(service, trip),
  );
}

export async function listTripsOnFlight(service, id) {
  const trip = await findTrip(service, id);
  if (!airportMet(service, trip)) throw new Refusal('not_a_flight');
  return tripsOnFlight(service, trip);
}

function checkDelay(service, trip, scheduledFor) {
  if (!airportMet(service, trip)) throw new Refusal('not_a_flight');
  const booked = bookedFor(trip);
  const details = (language) => ({ booked: timeText(booked, language) });
  const goesBackInTime = scheduledFor < trip.scheduledFor && scheduledFor < service.clock.now();
  if (scheduledFor < booked || goesBackInTime) throw new Refusal('invalid_delay', details);
  if (scheduledFor - booked > MAX_FLIGHT_DELAY)
    throw new Refusal('invalid_delay.too_long', details);
}

function staysReleased(trip, scheduledFor, now) {
  if (!hasSetOff(trip)) return scheduledFor - now <= RELEASE_LEAD;
  return scheduledFor - (carArrivedAt(trip) ? now : carExpectedAt(trip, now)) <= LONGEST_WAIT;
}

async function delay(tx, trip, scheduledFor, by) {
  if (+scheduledFor === +trip.scheduledFor) return trip;
  checkDelay(tx, trip, scheduledFor);
  const now = tx.clock.now();
  const carriesOn = staysReleased(trip, scheduledFor, now);
  const delayed = await updateTrip(tx, trip, 'delayed', {
    by,
    data: { from: trip.scheduledFor, to: scheduledFor, carriesOn },
    ...newPickupTime(trip, scheduledFor, now),
    delayedFrom: bookedFor(trip),
    landsAt: trip.landsAt && after(trip.landsAt, scheduledFor - trip.scheduledFor),
    keptFee: Math.max(trip.keptFee, riderCancellationFee(trip, now).amount),
  });
  return carriesOn ? delayed : standDown(tx, delayed, { by });
}

/**
 * Moves an airport pickup for a late flight, at the same price, and the party's other car with it. A
 * later report may correct it.
 */
export const delayTrip = (service, user, id, { scheduledFor }) =>
  inTransaction(service, async (tx) => {
    const { pairedTripId } = await findTrip(tx, id, user);
    if (pairedTripId) await lockTrips(tx, [id, pairedTripId]);
    const trip = await lockUnstartedTrip(tx, id, user);
    await delay(tx, trip, scheduledFor, user);
    const otherCar = (await tripsOnFlight(tx, trip)).find((other) => other.id === pairedTripId);
    if (otherCar)
      await delay(tx, otherCar, after(bookedFor(otherCar), scheduledFor - bookedFor(trip)), user);
    return { id };
  });

/** Puts every pickup of a trip's flight `minutes` after the time for which it was booked. */
export const delayFlight = (service, operator, id, { minutes }) =>
  inTransaction(service, async (tx) => {
    const ids = idsOf(await listTripsOnFlight(tx, id));
    for (const tripId of ids) {
      const trip = await lockTrip(tx, tripId);
      if (!trip.startedAt && !trip.endedAt)
        await delay(tx, trip, after(bookedFor(trip), minutes * MINUTE), operator);
    }
    return { id };
  });

export async function tellDriverOfDelay(tx, trip, { before, data }) {
  if (!before.driverId || trip.driverId !== before.driverId) return;
  const orders = data.carriesOn ? 'carry_on' : 'stand_down';
  await notify(tx, trip.driverId, `flight_delayed.${hasSetOff(before) ? orders : 'driver'}`, {
    trip,
  });
}

/** A delayed trip has an alert for as long as others on its flight are not moved too. One is enough. */
export async function watchFlight(tx, trip) {
  if (!airportMet(tx, trip)) return;
  const onFlight = await tripsOnFlight(tx, trip);
  const [latest] = onFlight.toSorted((a, b) => delayMinutes(b) - delayMinutes(a));
  if (!trip.delayedFrom && !latest?.delayedFrom) return;
  const delayMin = latest ? delayMinutes(latest) : 0;
  const lagging = onFlight.filter(
    (other) =>
      other.id !== latest.pairedTripId &&
      delayMin - delayMinutes(other) > (other.delayedFrom ? SAME_DELAY_MIN : 0),
  );
  const settled = [trip, ...onFlight].filter(({ id }) => lagging.length === 0 || id !== latest.id);
  await clearAlerts(tx, 'flight_delayed', { tripId: idsOf(settled) });
  if (lagging.length === 0) return;
  await raiseAlert(tx, 'flight_delayed', {
    tripId: latest.id,
    dueAt: bookedFor(latest),
    data: { landsAt: latest.landsAt, delayMin, others: lagging.length },
  });
}
