import { and, eq, lte, notExists, or, sql } from 'drizzle-orm';
import { MAX_OFFERS } from '#rules/limits.js';
import { vehicles } from '../accounts/tables.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { jobs } from '../jobs/tables.js';
import { presence } from '../tracking/tables.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { isOfSearch, offerIsOpen, offers } from './tables.js';

const SEARCHES_WOKEN = 3;

/**
 * A driver has come online or become free: the nearest searches that are waiting look again now.
 * Every waiting search also looks again by itself, so this only saves time.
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
        sql`${db.$count(offers, and(ofTrip, isOfSearch))} < ${MAX_OFFERS}`,
      ),
    )
    .orderBy(
      sql`point(${trips.pickupLng}, ${trips.pickupLat}) <-> point(${presence.lng}, ${presence.lat})`,
      trips.number,
    )
    .limit(SEARCHES_WOKEN);
  for (const { id } of waiting) await inTransaction(service, (tx) => schedule(tx, 'dispatch', id));
}

/** The same, and the trips that wait for an early offer look too, which they do only while woken. */
export async function wakeWorkFor(service, driverIds) {
  for (const id of driverIds) await wakeSearchesNear(service, id);
  for (const { kind, subject } of await rowsWith(service, jobs.kind, 'early_offers'))
    await inTransaction(service, (tx) => schedule(tx, kind, subject));
}
