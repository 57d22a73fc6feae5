import { and, eq, gt, inArray } from 'drizzle-orm';
import { OFFER_LIFE } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { findTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { trips } from '../trips/tables.js';
import { offerIsOpen, offers } from './tables.js';
import { wakeSearchesNear } from './wake.js';

/** The offers that these drivers can still answer, as `{ offer, trip }`. */
export const openOffersOf = ({ db, clock }, driverIds) =>
  db
    .select({ offer: offers, trip: trips })
    .from(offers)
    .innerJoin(trips, eq(trips.id, offers.tripId))
    .where(
      and(inArray(offers.driverId, driverIds), offerIsOpen, gt(offers.expiresAt, clock.now())),
    );

/** The same as their cards show them, for the drivers' phones. This starts an early offer's 30 seconds. */
export async function pendingOffersOf(service, driverIds) {
  const rows = await openOffersOf(service, driverIds);
  const expiresAt = after(service.clock.now(), OFFER_LIFE);
  for (const { offer } of rows.filter(({ offer }) => offer.early && offer.expiresAt > expiresAt)) {
    await service.db.update(offers).set({ expiresAt }).where(eq(offers.id, offer.id));
    Object.assign(offer, { expiresAt });
  }
  return rows.map(({ offer, trip }) => ({
    ...trip,
    ...offer,
    ...(offer.early && { sentAt: after(offer.expiresAt, -OFFER_LIFE) }),
    fare: trip.quotedFare,
  }));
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

/** Takes back the open offer that matches, which frees its driver for another. */
export async function withdrawOffer(tx, matching) {
  const offer = await closeOffer(tx, matching, 'expired');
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
