import { and, eq, lt } from 'drizzle-orm';
import { scheduleRefusal } from '#rules/booking.js';
import { priceFare } from '#rules/fares.js';
import { QUOTE_LIFE, VEHICLE_CLASSES } from '#rules/limits.js';
import { after, DAY, isNight, MINUTE } from '#rules/time.js';
import { expectedWaitMin } from '../dispatch/soonest.js';
import { amountOwedBy } from '../payments/settle.js';
import { found, Refusal } from '../base/refusal.js';
import { closedStretchesAt, closureCalendar, stretchName } from '../roads/closures.js';
import { airportOf, journeyEnds } from '../trips/journey.js';
import { noticesFor } from './notices.js';
import { checkEnds, planRoute, proposePickup } from './itinerary.js';
import { quotes } from '../trips/tables.js';

const SHORT_TRIP_KM = 25;

function checkSchedule(scheduledFor, now) {
  const code = scheduledFor && scheduleRefusal(scheduledFor, now);
  if (code) throw new Refusal(code);
}

function inferPurpose(region, ends, { airport, distanceKm }) {
  if (airport) return 'airport';
  if (region.places.resortAt(ends.drop)) return 'resort';
  if (distanceKm <= SHORT_TRIP_KM) return 'short';
  return region.places.resortAt(ends.pickup) ? 'resort' : 'business';
}

const perClass = async (make) =>
  Object.fromEntries(
    await Promise.all(VEHICLE_CLASSES.map(async (name) => [name, await make(name)])),
  );

/** Prices and stores a trip. A booking names its quote, and never carries a price of its own. */
export async function createQuote(service, user, { pickup, drop, arriveBy, ...asked }) {
  const { db, region } = service;
  const now = service.clock.now();
  const ends = { pickup: region.kerbside(pickup), drop: region.kerbside(drop) };
  checkEnds(region, ends);
  const closedAt = await closureCalendar(service);
  const { scheduledFor = null, margins = [] } = arriveBy
    ? proposePickup(service, ends, arriveBy, closedAt)
    : asked;
  checkSchedule(scheduledFor, now);

  const pickupAt = scheduledFor ?? now;
  const closed = closedAt(pickupAt);
  const journey = {
    ...journeyEnds(ends),
    ...planRoute(region, ends, closed),
    scheduledFor,
    night: isNight(pickupAt),
  };
  const airport = airportOf(region, journey, user.language);
  const [quote] = await db
    .insert(quotes)
    .values({
      ...journey,
      riderId: user.id,
      fares: await perClass((vehicleClass) => priceFare({ ...journey, vehicleClass })),
      purpose: inferPurpose(region, ends, { ...journey, airport }),
      expiresAt: after(now, QUOTE_LIFE),
    })
    .returning();

  return {
    ...quote,
    ...ends,
    fares: await perClass(async (vehicleClass) => ({
      ...quote.fares[vehicleClass],
      waitMin: scheduledFor ? null : await expectedWaitMin(service, { ...quote, vehicleClass }),
    })),
    pickupAt,
    arrivalAt: after(pickupAt, quote.durationMin * MINUTE),
    airport,
    margins,
    notices: noticesFor(region, ends, closed, user.language),
    approximate: region.kind === 'starter',
    owed: await amountOwedBy(service, user.id),
  };
}

/** The rider's quote, if its price still holds, its time can still be booked and its roads are open. */
export async function redeemQuote(service, riderId, id) {
  const now = service.clock.now();
  const quote = found(
    await service.db
      .select()
      .from(quotes)
      .where(and(eq(quotes.id, id), eq(quotes.riderId, riderId))),
  );
  if (quote.expiresAt < now) throw new Refusal('quote_expired');
  checkSchedule(quote.scheduledFor, now);
  const closed = await closedStretchesAt(service, quote.scheduledFor ?? now);
  const blocked = quote.stretches.find((stretch) => closed.includes(stretch));
  if (blocked) throw new Refusal('quote_expired.road_closed', { name: stretchName(blocked) });
  return quote;
}

export const forgetOldQuotes = ({ db, clock }) =>
  db.delete(quotes).where(lt(quotes.expiresAt, after(clock.now(), -DAY)));
