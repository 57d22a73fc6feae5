import { and, eq, gt, inArray } from 'drizzle-orm';
import { findTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { trips } from '../trips/tables.js';
import { offerIsOpen, offers } from './tables.js';
import { wakeSearchesNear } from './wake.js';

/** The offers that these drivers can still answer, with what their cards show. */
export async function pendingOffersOf({ db, clock }, driverIds) {
  const rows = await db
    .select({ offer: offers, trip: trips })
    .from(offers)
    .innerJoin(trips, eq(trips.id, offers.tripId))
    .where(
      and(inArray(offers.driverId, driverIds), offerIsOpen, gt(offers.expiresAt, clock.now())),
    );
  return rows.map(({ offer, trip }) => ({ ...trip, ...offer, fare: trip.quotedFare }));
}

/** Ends the open offer that matches, if there is one, and answers it. */
export async function closeOffer(tx, matching, response) {
  const [offer] = await tx.db
    .update(offers)
    .set({ response })
    .where(and(matching, offerIsOpen))
    .returning();
  if (offer) tx.afterCommit(({ live }) => live.toUser(offer.driverId, 'offers'));
  return offer;
}

/** Takes back a trip's open offer, which frees its driver for another. */
export async function withdrawOfferFor(tx, tripId) {
  const offer = await closeOffer(tx, eq(offers.tripId, tripId), 'expired');
  if (offer) tx.afterCommit((service) => wakeSearchesNear(service, offer.driverId));
  return offer;
}

/** Takes back the open offer of a driver who can no longer take it. */
export async function withdrawOffersOf(tx, driverId) {
  const offer = await closeOffer(tx, eq(offers.driverId, driverId), 'expired');
  if (!offer) return;
  await recordEvent(tx, await findTrip(tx, offer.tripId), 'offer_withdrawn', {
    data: { driverId },
  });
}
