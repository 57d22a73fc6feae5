import { and, eq, inArray, or } from 'drizzle-orm';
import * as tables from '../db/schema.js';
import { inTransaction } from '../db/transaction.js';
import { userRoom } from '../realtime/live.js';
import { goOffline } from '../tracking/offline.js';
import { eraseTracking } from '../tracking/traces.js';
import { dropOf, journeyEnds, pickupOf } from '../trips/journey.js';
import { refuseIfTripOpen } from '../trips/open.js';
import { lockUser } from './users.js';

const { messages, ratings, refunds, threads, trips, users } = tables;

const OWNED_ROWS = [
  tables.sessions.userId,
  tables.cards.userId,
  tables.places.userId,
  tables.quotes.riderId,
  tables.notifications.userId,
  tables.vehicles.driverId,
];

/** Amounts and dates stay, for the accounts. Where the rider went is cut down to the communes. */
async function anonymiseTrips({ db, region }, userId) {
  const commune = (point) => {
    const { name, lat, lng } = region.places.communeAt(point);
    return { address: name, lat, lng };
  };
  const isTheirs = eq(trips.riderId, userId);
  for (const trip of await db.select().from(trips).where(isTheirs)) {
    const ends = journeyEnds({ pickup: commune(pickupOf(trip)), drop: commune(dropOf(trip)) });
    await db
      .update(trips)
      .set({
        ...ends,
        routePolyline: '',
        stretches: [],
        flightNumber: null,
        note: '',
        cancelReason: null,
      })
      .where(eq(trips.id, trip.id));
  }
  const theirTrips = db.select({ id: trips.id }).from(trips).where(isTheirs);
  await db.update(ratings).set({ comment: '' }).where(inArray(ratings.tripId, theirTrips));
  await db.update(refunds).set({ reason: '' }).where(inArray(refunds.tripId, theirTrips));
  await db
    .update(trips)
    .set({ cancelReason: null })
    .where(and(eq(trips.driverId, userId), eq(trips.cancelledBy, 'driver')));
}

/** What others wrote to the person goes too, since it may name them. */
async function eraseConversations({ db }, userId) {
  await db
    .update(messages)
    .set({ body: '', quickReply: null })
    .where(or(eq(messages.senderId, userId), eq(messages.recipientId, userId)));
  await db
    .update(threads)
    .set({ subject: '', status: 'closed' })
    .where(eq(threads.riderId, userId));
}

export const deleteAccount = (service, userId) =>
  inTransaction(service, async (tx) => {
    const { email } = await lockUser(tx, userId);
    await refuseIfTripOpen(tx, userId);
    await goOffline(tx, userId);
    await eraseTracking(tx, userId);
    await anonymiseTrips(tx, userId);
    await eraseConversations(tx, userId);
    for (const owner of OWNED_ROWS) await tx.db.delete(owner.table).where(eq(owner, userId));
    await tx.db.delete(tables.signInCodes).where(eq(tables.signInCodes.email, email));
    tx.afterCommit(({ live }) => live.disconnect(userRoom(userId)));
    const [user] = await tx.db
      .update(users)
      .set({
        email: null,
        name: '',
        phone: '',
        driverStatus: null,
        licenceNumber: null,
        pushToken: null,
        paymentCustomerId: null,
        deletedAt: tx.clock.now(),
      })
      .where(eq(users.id, userId))
      .returning();
    return { ...user, vehicle: null };
  });
