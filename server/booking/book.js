import { and, eq } from 'drizzle-orm';
import { MAX_UPCOMING_TRIPS } from '#rules/limits.js';
import { UNDER_WAY } from '#rules/tripStates.js';
import { lockUser } from '../accounts/users.js';
import { Refusal } from '../base/refusal.js';
import { idsOf } from '../db/rows.js';
import { findCard } from '../payments/cards.js';
import { openPayment, withHold } from '../payments/holds.js';
import { collectDebts } from '../payments/debts.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { journeyOf } from '../trips/journey.js';
import { createTrip, refusalFor, updateTrip } from '../trips/move.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { redeemQuote } from './quotes.js';
import { choiceColumns, fareColumns, needsNoReminder } from './terms.js';

/** A hotel may give its own number for all its guests, so the name counts too. */
const travellerKey = ({ passenger }) =>
  passenger && `${passenger.phone} ${passenger.name.toLowerCase()}`;

/** Nobody is in two cars at once. */
async function checkTravellerIsFree({ db }, trip) {
  const open = await db
    .select({
      id: trips.id,
      status: trips.status,
      passenger: trips.passenger,
      pairedTripId: trips.pairedTripId,
    })
    .from(trips)
    .where(and(eq(trips.riderId, trip.riderId), tripIsOpen));
  if (open.length >= MAX_UPCOMING_TRIPS)
    throw new Refusal('limit_reached', { max: MAX_UPCOMING_TRIPS });
  if (trip.scheduledFor) return;
  // Half of a party is at the kerb until its second car is booked, and again if that one falls through.
  const lacksOtherCar = ({ id, pairedTripId }) =>
    id === trip.pairedTripId || (pairedTripId && !idsOf(open).includes(pairedTripId));
  const underWay = open.find(
    (other) =>
      other.id !== trip.id &&
      !lacksOtherCar(other) &&
      UNDER_WAY.includes(other.status) &&
      travellerKey(other) === travellerKey(trip),
  );
  if (underWay) throw new Refusal('trip_active', {}, { tripId: underWay.id });
}

function checkFirstCar(first) {
  if (first.endedAt) throw refusalFor(first);
  if (first.pairedTripId) throw new Refusal('already_paired');
}

/** Holds the fare on the card, then creates the trip. An `id` that is booked already gives that trip. */
export async function bookTrip(service, riderId, request) {
  const { id: tripId, quoteId, cardId, vehicleClass, secondCarOf } = request;
  const rider = { id: riderId, role: 'rider' };
  const findBooked = async ({ db }) =>
    (await db.select().from(trips).where(eq(trips.id, tripId)))[0];
  const repeated = await findBooked(service);
  if (repeated) return repeated;

  const quote = await redeemQuote(service, riderId, quoteId);
  const trip = {
    ...journeyOf(quote),
    ...choiceColumns(service.region, quote, request),
    ...fareColumns(quote.fares[vehicleClass], vehicleClass),
    id: tripId,
    riderId,
    pairedTripId: secondCarOf,
    reminded: needsNoReminder(quote, service.clock.now()),
  };
  const card = await findCard(service, riderId, cardId);
  if (secondCarOf) checkFirstCar(await findTrip(service, secondCarOf, rider));
  await checkTravellerIsFree(service, trip);
  await openPayment(service, riderId, tripId);

  return withHold(
    service,
    { tripId, card, amount: trip.quotedFare, once: true },
    async (tx, adoptHold) => {
      // The bank took a while: a second tap, or another booking, may have got here first.
      const first = secondCarOf && (await lockTrip(tx, secondCarOf));
      const { role } = await lockUser(tx, riderId);
      if (role !== 'rider') throw new Refusal('forbidden');
      const twin = await findBooked(tx);
      if (twin) return twin;
      await checkTravellerIsFree(tx, trip);
      if (first) {
        checkFirstCar(first);
        await updateTrip(tx, first, 'paired', { by: rider, pairedTripId: tripId });
      }
      await adoptHold();
      await collectDebts(tx, riderId, cardId);
      return createTrip(tx, trip);
    },
  );
}
