import { and, eq, lte, notExists, or, sql } from 'drizzle-orm';
import { MAX_OFFERS } from '#rules/limits.js';
import { vehicles } from '../accounts/tables.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { presence } from '../tracking/tables.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { offerIsOpen, offers } from './tables.js';

const SEARCHES_WOKEN = 3;

/**
 * A driver has come online or become free: the nearest searches that are waiting look again now.
 * Every waiting search also looks again by itself, so this only saves a few seconds.
 */
export async function wakeSearchesNear(service, driverId) {
  const { db } = service;
  const ofTrip = eq(offers.tripId, trips.id);
  const waiting = await db
    .select({ id: trips.id })
    .from(trips)
    .innerJoin(
      vehicles,
      and(eq(vehicles.driverId, driverId), eq(vehicles.class, trips.vehicleClass)),
    )
    .innerJoin(presence, and(eq(presence.driverId, driverId), presence.online))
    .where(
      and(
        tripIsOpen,
        eq(trips.status, 'searching'),
        lte(trips.passengers, vehicles.seats),
        notExists(
          db
            .select()
            .from(offers)
            .where(and(ofTrip, or(offerIsOpen, eq(offers.driverId, driverId)))),
        ),
        sql`${db.$count(offers, ofTrip)} < ${MAX_OFFERS}`,
      ),
    )
    .orderBy(
      sql`point(${trips.pickupLng}, ${trips.pickupLat}) <-> point(${presence.lng}, ${presence.lat})`,
      trips.number,
    )
    .limit(SEARCHES_WOKEN);
  for (const { id } of waiting) await inTransaction(service, (tx) => schedule(tx, 'dispatch', id));
}
