import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

/** A migration adds `shifts_never_overlap`, an exclusion constraint that Drizzle cannot declare. */
export const shifts = pgTable(
  'shifts',
  {
    id: primaryId(),
    driverId: userId().notNull(),
    from: instant().notNull(),
    to: instant().notNull(),
    base: jsonb().notNull(),
    // Made from the driver's usual week, and made again when that changes.
    usual: boolean().notNull().default(false),
  },
  (t) => [
    check('shifts_length', sql`${t.to} > ${t.from} and ${t.to} - ${t.from} <= interval '24 hours'`),
    index('shifts_start').on(t.from),
    index('shifts_driver').on(t.driverId, t.from),
  ],
);

export const usualWeeks = pgTable('usual_weeks', {
  driverId: userId().primaryKey(),
  base: jsonb().notNull(),
  days: jsonb().notNull(),
});

export const daysOff = pgTable(
  'days_off',
  { driverId: userId().notNull(), date: date().notNull() },
  (t) => [primaryKey({ columns: [t.driverId, t.date] })],
);

/** `planned` is a place in a shift that its driver has not been asked about yet. */
const LIVE = ['planned', 'proposed', 'confirmed'];
/** After one of these, neither the plan nor an offer brings the trip back to that driver. */
export const FINAL_ENDINGS = ['declined', 'given_up', 'removed'];
/** After one of these, the trip comes back to that driver only for want of another. */
export const MISSED_ENDINGS = ['lapsed', 'absent'];
const OTHER_ENDINGS = ['kept', 'moved', 'unfit', 'changed', 'cancelled'];

/** A scheduled trip has at most one live reservation. Its driver is the trip's once confirmed. */
export const reservations = pgTable(
  'reservations',
  {
    id: primaryId(),
    tripId: tripId().notNull(),
    driverId: userId().notNull(),
    status: text().notNull(),
    // Why it may break the rules of a shift: a person chose it, or nothing else saved the trip.
    exemption: text(),
    givenAt: instant().notNull(),
    answerBy: instant(),
    driverWoken: boolean().notNull().default(false),
    endedAt: instant(),
  },
  (t) => [
    check(
      'reservations_status',
      isOneOf(t.status, [...LIVE, ...FINAL_ENDINGS, ...MISSED_ENDINGS, ...OTHER_ENDINGS]),
    ),
    check('reservations_end_dated', sql`(${t.endedAt} is null) = (${isOneOf(t.status, LIVE)})`),
    check('reservations_exemption', isOneOf(t.exemption, ['chosen', 'rescue'])),
    uniqueIndex('reservations_one_per_trip')
      .on(t.tripId)
      .where(sql`${t.endedAt} is null`),
    index('reservations_trip').on(t.tripId),
    index('reservations_driver').on(t.driverId, t.endedAt),
  ],
);

export const reservationIsLive = sql`${reservations.endedAt} is null`;

/** Rises with every change to a driver's shifts or trips, so that instances can cache the rest. */
export const diaryRevisions = pgTable('diary_revisions', {
  driverId: userId().primaryKey(),
  revision: integer().notNull(),
});

/** What the watch last saw of the car on a trip: see pace.js. It goes when the trip ends. */
export const sightings = pgTable('car_sightings', {
  tripId: tripId().primaryKey(),
  sighting: jsonb().notNull(),
});

/** One row: how much longer than the router says the fleet's drives take. */
export const fleetPace = pgTable('fleet_pace', {
  id: boolean().primaryKey().default(true),
  pace: doublePrecision().notNull(),
  measuredAt: instant().notNull(),
});
