import { and, eq } from 'drizzle-orm';
import { MAX_UPCOMING_TRIPS, REMINDER_LEAD } from '#rules/limits.js';
import { msBetween } from '#rules/time.js';
import { UNDER_WAY } from '#rules/tripStates.js';
import { lockUser } from '../accounts/users.js';
import { findCard } from '../payments/cards.js';
import { openPayment, withHold } from '../payments/holds.js';
import { collectDebts } from '../payments/settle.js';
import { Refusal } from '../base/refusal.js';
import { airportOf, journeyOf } from '../trips/journey.js';
import { createTrip } from '../trips/move.js';
import { tripIsOpen } from '../trips/open.js';
import { redeemQuote } from './quotes.js';
import { trips } from '../trips/tables.js';

/** Airport trips need a flight number, and other trips keep none. */
export function flightNumberFor(region, journey, flightNumber) {
  if (!airportOf(region, journey, 'en')) return null;
  if (!flightNumber) throw new Refusal('invalid_flight_number.missing');
  return flightNumber;
}

/** What a trip takes from its quote, when it is booked and when it is moved. */
export function termsOf(quote, vehicleClass, now) {
  const { total, lines } = quote.fares[vehicleClass];
  // Less than an hour ahead, the confirmation is reminder enough.
  const reminded = msBetween(now, quote.scheduledFor ?? now) < REMINDER_LEAD;
  return { ...journeyOf(quote), quotedFare: total, fareLines: lines, reminded };
}

async function checkRiderIsFree({ db }, { id, riderId, scheduledFor }) {
  const open = await db
    .select({ id: trips.id, status: trips.status })
    .from(trips)
    .where(and(eq(trips.riderId, riderId), tripIsOpen));
  if (open.length >= MAX_UPCOMING_TRIPS)
    throw new Refusal('limit_reached', { max: MAX_UPCOMING_TRIPS });
  const underWay = open.find((trip) => trip.id !== id && UNDER_WAY.includes(trip.status));
  if (underWay && !scheduledFor) throw new Refusal('trip_active', {}, { tripId: underWay.id });
}

/** Holds the fare on the card, then creates the trip. An `id` that is booked already gives that trip. */
export async function bookTrip(service, riderId, { id: tripId, quoteId, cardId, ...options }) {
  const findBooked = async ({ db }) =>
    (await db.select().from(trips).where(eq(trips.id, tripId)))[0];
  const repeated = await findBooked(service);
  if (repeated) return repeated;

  const quote = await redeemQuote(service, riderId, quoteId);
  const trip = {
    ...options,
    ...termsOf(quote, options.vehicleClass, service.clock.now()),
    id: tripId,
    riderId,
    flightNumber: flightNumberFor(service.region, quote, options.flightNumber),
    note: options.note ?? '',
    purpose: options.purpose ?? quote.purpose,
  };
  const card = await findCard(service, riderId, cardId);
  await checkRiderIsFree(service, trip);
  await openPayment(service, riderId, tripId);

  return withHold(
    service,
    { tripId, card, amount: trip.quotedFare, once: true },
    async (tx, adoptHold) => {
      // The bank took a while: a second tap, or another booking, may have got here first.
      const { role } = await lockUser(tx, riderId);
      if (role !== 'rider') throw new Refusal('forbidden');
      const twin = await findBooked(tx);
      if (twin) return twin;
      await checkRiderIsFree(tx, trip);
      await adoptHold();
      await collectDebts(tx, riderId, cardId);
      return createTrip(tx, trip);
    },
  );
}
