import { and, between, eq, gte, notExists, sql } from 'drizzle-orm';
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { STALE_AFTER } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { users, vehicles } from '../accounts/tables.js';
import { CELLS_PER_DEGREE, presence } from '../tracking/tables.js';
import { tripHasDriver } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { offerIsOpen, offers } from './tables.js';

// The conditions on a driver, for queries that join users, vehicles and presence.

export const suitsTrip = ({ vehicleClass, passengers = 1 }) =>
  and(
    eq(users.driverStatus, 'approved'),
    eq(vehicles.class, vehicleClass),
    gte(vehicles.seats, passengers),
  );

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

/** No other offer is open, and this trip has not been offered to them before. */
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
