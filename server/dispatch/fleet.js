import { and, between, eq, gte, inArray, notExists, sql } from 'drizzle-orm';
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { STALE_AFTER } from '#rules/limits.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { users, vehicles } from '../accounts/tables.js';
import { dateOf } from '../plan/minutes.js';
import { FINAL_ENDINGS, reservations } from '../plan/tables.js';
import { CELLS_PER_DEGREE, presence } from '../tracking/tables.js';
import { tripHasDriver } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { offerIsOpen, offers } from './tables.js';

// The conditions on a driver, for queries that join users, vehicles and presence.

/** A rider's next trip within this time, with an end this near, is the same trip booked again. */
const REBOOKING = { within: HOUR, degrees: 0.01 };

export function suitsTrip(trip, now) {
  const { vehicleClass, passengers = 1, scheduledFor, durationMin = 0, stayMin = 0 } = trip;
  const lastDate = dateOf(after(scheduledFor ?? now, (durationMin + stayMin) * MINUTE));
  return and(
    eq(users.driverStatus, 'approved'),
    eq(vehicles.class, vehicleClass),
    gte(vehicles.seats, passengers),
    sql`not coalesce(jsonb_path_exists(${users.papers}, '$.* ? (@ < $date)', ${JSON.stringify({ date: lastDate })}::text::jsonb), false)`,
  );
}

/** They have not just given up the trip that this one replaces. */
export function didNotGiveUp({ riderId, pickupLat, pickupLng, dropLat, dropLng }, now) {
  if (!riderId) return undefined;
  return sql`${users.id} not in (
    select e.actor_id from trips former join trip_events e on e.trip_id = former.id
    where former.rider_id = ${riderId} and former.ended_at > ${after(now, -REBOOKING.within).toISOString()}
      and e.type = 'cancelled' and e.by = 'driver' and e.actor_id is not null
      and least(point(pickup_lat, pickup_lng) <-> point(${pickupLat}, ${pickupLng}),
        point(drop_lat, drop_lng) <-> point(${dropLat}, ${dropLng})) < ${REBOOKING.degrees})`;
}

export const isFree = (db) =>
  notExists(
    db
      .select({ id: trips.id })
      .from(trips)
      .where(and(eq(trips.driverId, users.id), tripHasDriver)),
  );

export const isListening = (now) =>
  and(
    presence.online,
    between(presence.heardAt, after(now, -STALE_AFTER), after(now, STALE_AFTER)),
  );

/** No other offer is open, and they have neither been offered this trip before nor turned it down. */
export const mayBeOffered = (db, tripId) =>
  and(
    ...[offerIsOpen, eq(offers.tripId, tripId)].map((condition) =>
      notExists(
        db
          .select({ id: offers.id })
          .from(offers)
          .where(and(eq(offers.driverId, users.id), condition)),
      ),
    ),
    notExists(
      db
        .select({ id: reservations.id })
        .from(reservations)
        .where(
          and(
            eq(reservations.tripId, tripId),
            eq(reservations.driverId, users.id),
            inArray(reservations.status, FINAL_ENDINGS),
          ),
        ),
    ),
  );

export function isWithinBox({ lat, lng }, radiusM) {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(((Math.abs(lat) + latSpan) * Math.PI) / 180);
  const cell = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
  return and(
    between(presence.latCell, cell(lat - latSpan), cell(lat + latSpan)),
    between(presence.lngCell, cell(lng - lngSpan), cell(lng + lngSpan)),
  );
}

/** The heading tells a motorway's carriageways apart. Android reports 0 when it does not know. */
export const carPosition = {
  lat: presence.lat,
  lng: presence.lng,
  heading: sql`nullif(${presence.heading}, 0)`,
};

export const selectCars = ({ db }, ...conditions) =>
  db
    .select({ driverId: users.id, ...carPosition })
    .from(presence)
    .innerJoin(users, eq(users.id, presence.driverId))
    .innerJoin(vehicles, eq(vehicles.driverId, users.id))
    .where(and(...conditions));
