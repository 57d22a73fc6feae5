import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { PURPOSES, VEHICLE_CLASSES } from '#rules/limits.js';
import { ENDED, NOT_ENDED, TRIP_STATUSES, UNDER_WAY, WITH_DRIVER } from '#rules/tripStates.js';
import { ROLES, userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { wordsOf } from '../db/words.js';

export const ACTORS = [...ROLES, 'system'];

const kilometres = () => numeric({ precision: 6, scale: 1, mode: 'number' });

/** What a quote settles, and a trip takes from it. */
export const journeyColumns = () => ({
  pickupAddress: text().notNull(),
  pickupLat: doublePrecision().notNull(),
  pickupLng: doublePrecision().notNull(),
  dropAddress: text().notNull(),
  dropLat: doublePrecision().notNull(),
  dropLng: doublePrecision().notNull(),
  scheduledFor: instant(),
  distanceKm: kilometres().notNull(),
  // The driving alone: `stayMin` is the sum of the stays booked at the stops (rules/stops.js).
  durationMin: integer().notNull(),
  stops: jsonb().notNull().default([]),
  stayMin: integer().notNull().default(0),
  night: boolean().notNull(),
  routePolyline: text().notNull(),
  stretches: text().array().notNull(),
});

export const quotes = pgTable(
  'quotes',
  {
    id: primaryId(),
    riderId: userId().notNull(),
    ...journeyColumns(),
    fares: jsonb().notNull(),
    purpose: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index('quotes_expiry').on(t.expiresAt), index('quotes_rider').on(t.riderId)],
);

/** What an operator's search reads. The phone number is backwards, so that its end is a prefix. */
export const tripWords = (trip) =>
  wordsOf(
    trip.pickupAddress,
    trip.dropAddress,
    trip.flightNumber,
    sql`substr(${trip.flightNumber}, 3)`,
    sql`${trip.passenger} ->> 'name'`,
    sql`${trip.passenger} ->> 'email'`,
    sql`reverse(${trip.passenger} ->> 'phone')`,
  );

export const trips = pgTable(
  'trips',
  {
    id: primaryId(),
    // Orders trips that were booked in the same millisecond.
    number: bigserial({ mode: 'number' }),
    riderId: userId().notNull(),
    driverId: userId(),
    status: text().notNull(),
    vehicleClass: text().notNull(),
    purpose: text().notNull(),
    ...journeyColumns(),
    pickupAt: instant().notNull(),
    passengers: integer().notNull(),
    luggage: integer().notNull(),
    skis: boolean().notNull(),
    childSeats: jsonb().notNull().default({}),
    // `{ name, phone, email? }`, when the rider has booked for somebody else.
    passenger: jsonb(),
    // The other car of a party that needs two.
    pairedTripId: uuid(),
    flightNumber: text(),
    landsAt: instant(),
    note: text().notNull().default(''),
    quotedFare: integer().notNull(),
    finalFare: integer(),
    fareLines: jsonb().notNull(),
    tariff: jsonb(),
    // These four are written when the trip ends, so that its record no longer follows the present.
    driverName: text(),
    vehicle: jsonb(),
    vatPercent: doublePrecision(),
    company: jsonb(),
    drivenKm: kilometres(),
    drivenMin: integer(),
    cancelledBy: text(),
    cancelFee: integer().notNull().default(0),
    cancelFeeReason: text(),
    cancelReason: text(),
    // The late-cancellation fee that the trip had when it was moved or made cheaper.
    keptFee: integer().notNull().default(0),
    // The free cancellation that it had when a flight or a closure brought it forward.
    keptFreeUntil: instant(),
    // A closure leaves no way to drive it.
    cutOff: boolean().notNull().default(false),
    // The closure on its route, as the rider was told of it (incidents/closureImpact.js).
    closure: jsonb(),
    // The time that was booked, once a late flight has moved the pickup.
    delayedFrom: instant(),
    // "Arrived" was tapped away from the pickup. `reachedAt` is when the car then got there.
    awayAtArrival: boolean().notNull().default(false),
    reachedAt: instant(),
    // "Start trip" was tapped far from the pickup.
    awayAtStart: boolean().notNull().default(false),
    noShow: boolean().notNull().default(false),
    // When the car will be at the pickup and, for a trip for now, when it was first said to.
    expectedAt: instant(),
    promisedAt: instant(),
    needsCard: boolean().notNull().default(false),
    reminded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    statusAt: instant().notNull(),
    searchEndsAt: instant(),
    acceptedAt: instant(),
    enRouteAt: instant(),
    arrivedAt: instant(),
    // When the rider was told of the arrival, which for a queued tap is later.
    arrivalToldAt: instant(),
    startedAt: instant(),
    completedAt: instant(),
    endedAt: instant(),
    tapAfterCancelAt: instant(),
  },
  (t) => [
    uniqueIndex('trips_one_per_driver').on(t.driverId).where(isOneOf(t.status, WITH_DRIVER)),
    uniqueIndex('trips_one_now_per_rider')
      .on(t.riderId)
      .where(
        sql`${t.scheduledFor} is null and ${t.passenger} is null and ${t.pairedTripId} is null and ${isOneOf(t.status, UNDER_WAY)}`,
      ),
    check(
      'trips_driver_known',
      sql`${t.driverId} is not null or not ${isOneOf(t.status, [...WITH_DRIVER, 'completed'])}`,
    ),
    check('trips_status', isOneOf(t.status, TRIP_STATUSES)),
    check('trips_class', isOneOf(t.vehicleClass, VEHICLE_CLASSES)),
    check('trips_purpose', isOneOf(t.purpose, PURPOSES)),
    check('trips_cancelled_by', isOneOf(t.cancelledBy, ACTORS)),
    check('trips_end_dated', sql`(${t.endedAt} is not null) = (${isOneOf(t.status, ENDED)})`),
    // Open and ended trips are indexed apart, so that no list slows down as history grows.
    index('trips_open').on(t.pickupAt, t.id).where(isOneOf(t.status, NOT_ENDED)),
    index('trips_open_status').on(t.status, t.pickupAt, t.id).where(isOneOf(t.status, NOT_ENDED)),
    index('trips_open_rider').on(t.riderId).where(isOneOf(t.status, NOT_ENDED)),
    index('trips_open_driver').on(t.driverId).where(isOneOf(t.status, NOT_ENDED)),
    index('trips_ended').on(t.endedAt, t.id),
    index('trips_ended_status').on(t.status, t.endedAt, t.id),
    index('trips_ended_rider').on(t.riderId, t.endedAt, t.id),
    index('trips_ended_driver').on(t.driverId, t.endedAt, t.id),
    index('trips_pickup').on(t.pickupAt, t.id),
    index('trips_words').using('gin', tripWords(t)),
    index('trips_booked_rider').on(t.riderId, t.number),
    index('trips_without_company')
      .on(t.id)
      .where(sql`${t.endedAt} is not null and ${t.company} is null`),
  ],
);

export const tripId = () => uuid().references(() => trips.id);

/** All that has happened to a trip, in order. A move's `type` is the status that it led to. */
export const tripEvents = pgTable(
  'trip_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    tripId: tripId().notNull(),
    type: text().notNull(),
    by: text().notNull(),
    actorId: uuid(),
    // Ids, times and amounts only: an event outlives the accounts of those that it concerns.
    data: jsonb().notNull().default({}),
    at: instant().notNull(),
  },
  (t) => [
    index('trip_events_trip').on(t.tripId),
    index('trip_events_removals')
      .on(t.at)
      .where(sql`${t.type} = 'driver_removed'`),
    check('trip_events_by', isOneOf(t.by, ACTORS)),
  ],
);

export const ratings = pgTable(
  'ratings',
  { tripId: tripId().primaryKey(), stars: integer().notNull(), comment: text().notNull() },
  (t) => [check('ratings_stars', sql`${t.stars} between 1 and 5`)],
);
