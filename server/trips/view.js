import { and, count, eq, inArray, not, sql } from 'drizzle-orm';
import { vatIncludedIn } from '#rules/fares.js';
import { SEARCH_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { selectUsers, withVehicle } from '../accounts/users.js';
import { timesToLeave } from '../dispatch/diary.js';
import { offerIsOpen, offers } from '../dispatch/tables.js';
import { listRefunds } from '../payments/refunds.js';
import { cards, ledger, payments } from '../payments/tables.js';
import { messages } from '../support/tables.js';
import { airportOf } from './journey.js';
import { ratings } from './tables.js';

const idsOf = (trips) => trips.map(({ id }) => id);
const keyed = (rows, key) => new Map(rows.map((row) => [row[key], row]));
const unlessEmpty = (trips, read) => (trips.length > 0 ? read(idsOf(trips)) : []);

function asDriverCard({ id, name, starsTotal, ratingCount, vehicle }) {
  if (!vehicle) return null;
  return {
    id,
    name,
    vehicle,
    rating: ratingCount ? Math.round((starsTotal * 10) / ratingCount) / 10 : null,
  };
}

const readPeople = async (service, ids) =>
  (await selectUsers(service).where(inArray(users.id, ids))).map(withVehicle);

/** What a rider is shown of their driver. */
export const driverCard = async (service, driverId) =>
  asDriverCard((await readPeople(service, [driverId]))[0]);

const readMoney = ({ db }, ids) =>
  db
    .select({
      tripId: payments.tripId,
      payment: payments,
      card: cards,
      rating: ratings,
      paymentIntentId: ledger.gatewayId,
    })
    .from(payments)
    .leftJoin(cards, eq(cards.id, payments.cardId))
    .leftJoin(ledger, eq(ledger.id, payments.holdId))
    .leftJoin(ratings, eq(ratings.tripId, payments.tripId))
    .where(inArray(payments.tripId, ids));

const readSearches = ({ db }, ids) =>
  db
    .select({ tripId: offers.tripId, offersMade: count(), offerOpen: sql`bool_or(${offerIsOpen})` })
    .from(offers)
    .where(inArray(offers.tripId, ids))
    .groupBy(offers.tripId);

const readUnread = ({ db }, ids, userId) =>
  db
    .select({ tripId: messages.tripId, unread: count() })
    .from(messages)
    .where(and(inArray(messages.tripId, ids), eq(messages.recipientId, userId), not(messages.read)))
    .groupBy(messages.tripId);

/** Everything around a page of trips, in a fixed number of queries. */
async function readRelated(service, user, trips) {
  const peopleIds = trips.flatMap(({ riderId, driverId }) =>
    driverId ? [riderId, driverId] : [riderId],
  );
  const [money, people, searches, unread, leaveAt] = await Promise.all([
    readMoney(service, idsOf(trips)),
    readPeople(service, peopleIds),
    unlessEmpty(
      trips.filter(({ status }) => status === 'searching'),
      (ids) => readSearches(service, ids),
    ),
    unlessEmpty(
      trips.filter((trip) => trip.driverId && !trip.endedAt),
      (ids) => readUnread(service, ids, user.id),
    ),
    timesToLeave(service, user.role === 'rider' ? [] : trips),
  ]);
  const charged = money
    .filter(({ payment }) => payment.charged > 0)
    .map(({ tripId }) => ({ id: tripId }));
  return {
    money: keyed(money, 'tripId'),
    people: keyed(people, 'id'),
    searches: keyed(searches, 'tripId'),
    unread: keyed(unread, 'tripId'),
    refunds: await unlessEmpty(charged, (ids) => listRefunds(service, ids)),
    leaveAt,
  };
}

function viewOne({ region }, user, trip, related) {
  const { id, driverId } = trip;
  const { payment, rating, ...privately } = related.money.get(id);
  const isDriver = user.role === 'driver';
  const mayContactRider = !isDriver || (driverId === user.id && !trip.endedAt);
  const search = { offersMade: 0, offerOpen: false, ...related.searches.get(id) };
  return {
    ...trip,
    airport: airportOf(region, trip, user.language),
    fare: { total: trip.finalFare ?? trip.quotedFare, lines: trip.fareLines },
    driven:
      trip.drivenKm === null ? null : { distanceKm: trip.drivenKm, durationMin: trip.drivenMin },
    // A note may hold a name, a number or a door code.
    note: mayContactRider ? trip.note : '',
    payment: isDriver ? { ...payment, owed: 0 } : payment,
    needsCard: !isDriver && trip.needsCard,
    vat: vatIncludedIn(payment.charged - payment.refunded),
    card: isDriver ? null : privately.card,
    paymentIntentId: isDriver ? null : privately.paymentIntentId,
    refunds: isDriver ? [] : related.refunds.filter(({ tripId }) => tripId === id),
    rating,
    search:
      trip.status === 'searching'
        ? {
            ...search,
            startedAt: after(trip.searchEndsAt, -SEARCH_LIFE),
            endsAt: trip.searchEndsAt,
          }
        : null,
    driver: driverId && asDriverCard(related.people.get(driverId)),
    rider: mayContactRider ? related.people.get(trip.riderId) : null,
    leaveAt: related.leaveAt.get(id) ?? null,
    unreadMessages: related.unread.get(id)?.unread ?? 0,
  };
}

/** Trips as this user may see them. The reply's schema then drops every field that it does not name. */
export async function viewTrips(service, user, trips) {
  if (trips.length === 0) return [];
  const related = await readRelated(service, user, trips);
  return trips.map((trip) => viewOne(service, user, trip, related));
}
