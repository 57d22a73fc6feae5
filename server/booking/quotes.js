import { and, eq, lt } from 'drizzle-orm';
import { scheduleRefusal } from '#rules/booking.js';
import { priceFare } from '#rules/fares.js';
import { QUOTE_LIFE, VEHICLE_CLASSES } from '#rules/limits.js';
import { bookedMinutes, waypointsOf } from '#rules/stops.js';
import { after, DAY, isNight, MINUTE } from '#rules/time.js';
import { found, Refusal } from '../base/refusal.js';
import { amountOwedBy } from '../payments/debts.js';
import { stretchName } from '../roads/closures.js';
import { closureOn, readWays } from '../roads/ways.js';
import { findTrip } from '../trips/access.js';
import { airportOf, dropOf, pickupOf } from '../trips/journey.js';
import { quotes } from '../trips/tables.js';
import { carsFor } from './cars.js';
import { journeyAlong, pointsOf, proposePickup, readItinerary } from './itinerary.js';
import { noticesFor } from './notices.js';

const SHORT_TRIP_KM = 25;
const DAY_OUT_STAY_MIN = 60;

export const keepsTime = (trip, scheduledFor) => Boolean(trip) && +trip.pickupAt === +scheduledFor;

/** A trip that is being `changed` may keep its time, however near that has come. */
function checkSchedule({ clock }, scheduledFor, changed) {
  if (!scheduledFor || keepsTime(changed, scheduledFor)) return;
  const code = scheduleRefusal(scheduledFor, clock.now());
  if (code) throw new Refusal(code);
}

/** A late flight may have carried the trip that is being `changed` into the night at its day price. */
const paysNightRate = (pickupAt, changed) =>
  keepsTime(changed, pickupAt) ? changed.night : isNight(pickupAt);

export function inferPurpose(region, journey) {
  if (airportOf(region, journey, 'en')) return 'airport';
  if (journey.stayMin >= DAY_OUT_STAY_MIN) return 'sightseeing';
  if (region.places.resortAt(dropOf(journey))) return 'resort';
  if (journey.distanceKm <= SHORT_TRIP_KM) return 'short';
  return region.places.resortAt(pickupOf(journey)) ? 'resort' : 'business';
}

const perClass = (make) => Object.fromEntries(VEHICLE_CLASSES.map((name) => [name, make(name)]));

function chooseTime(service, ways, itinerary, { arriveBy, scheduledFor = null }, changed) {
  const proposal = arriveBy && proposePickup(service, ways, itinerary, arriveBy);
  checkSchedule(service, proposal?.scheduledFor ?? scheduledFor, changed);
  if (proposal) return proposal;
  const way = ways.through(pointsOf(itinerary), scheduledFor ?? service.clock.now());
  return { scheduledFor, way, margins: [] };
}

/**
 * Prices and stores a trip. A booking names its quote, and never carries a price of its own. An
 * operator quotes only to change a trip, and the quote is then that rider's.
 */
export async function createQuote(service, user, asked) {
  const { db, region } = service;
  if (user.role === 'operator' && !asked.tripId) throw new Refusal('forbidden');
  const changed = asked.tripId && (await findTrip(service, asked.tripId, user));
  const now = service.clock.now();
  const itinerary = readItinerary(region, asked);
  const ways = await readWays(service);
  const { scheduledFor, way, margins } = chooseTime(service, ways, itinerary, asked, changed);

  const pickupAt = scheduledFor ?? now;
  const journey = {
    ...journeyAlong(way, itinerary),
    scheduledFor,
    night: paysNightRate(pickupAt, changed),
  };
  const [quote] = await db
    .insert(quotes)
    .values({
      ...journey,
      riderId: changed?.riderId ?? user.id,
      fares: perClass((vehicleClass) => priceFare({ ...journey, vehicleClass })),
      purpose: inferPurpose(region, journey),
      expiresAt: after(now, QUOTE_LIFE),
    })
    .returning();

  const cars = await carsFor(service, quote, asked);
  return {
    ...quote,
    pickup: itinerary.pickup,
    drop: itinerary.drop,
    fares: perClass((vehicleClass) => ({ ...quote.fares[vehicleClass], ...cars[vehicleClass] })),
    pickupAt,
    arrivalAt: after(pickupAt, bookedMinutes(quote) * MINUTE),
    airport: airportOf(region, journey, user.language),
    margins,
    notices: noticesFor(region, pointsOf(itinerary), way, user.language),
    approximate: region.kind === 'starter',
    owed: await amountOwedBy(service, quote.riderId),
  };
}

const findQuote = async ({ db }, riderId, id) =>
  found(
    await db
      .select()
      .from(quotes)
      .where(and(eq(quotes.id, id), eq(quotes.riderId, riderId))),
  );

/** The part of a quote that changes while its price holds. */
export async function readCars(service, user, id, party) {
  const riderId = party.tripId ? (await findTrip(service, party.tripId, user)).riderId : user.id;
  return carsFor(service, await findQuote(service, riderId, id), party);
}

/** The rider's quote, if its price still holds, its time can still be booked and its roads are open. */
export async function redeemQuote(service, riderId, id, changed) {
  const now = service.clock.now();
  const quote = await findQuote(service, riderId, id);
  if (quote.expiresAt < now) throw new Refusal('quote_expired');
  checkSchedule(service, quote.scheduledFor, changed);
  // A rate that one trip has kept is good for no other.
  if (quote.scheduledFor && quote.night !== paysNightRate(quote.scheduledFor, changed))
    throw new Refusal('quote_expired');
  if (quote.stretches.length === 0) return quote;
  const way = (await readWays(service)).through(waypointsOf(quote), quote.scheduledFor ?? now);
  const closure = closureOn(way, quote.stretches);
  if (!closure) return quote;
  throw new Refusal('quote_expired.road_closed', { name: stretchName(closure.stretchId) });
}

export const forgetOldQuotes = ({ db, clock }) =>
  db.delete(quotes).where(lt(quotes.expiresAt, after(clock.now(), -DAY)));
