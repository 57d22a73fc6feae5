import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES, VEHICLE_CLASSES } from '#rules/limits.js';
import { instant, primaryId } from '../db/columns.js';

export const role = pgEnum('role', ['rider', 'driver', 'operator']);
export const driverStatus = pgEnum('driver_status', ['pending', 'approved', 'rejected']);
export const language = pgEnum('language', LANGUAGES);
export const vehicleClass = pgEnum('vehicle_class', VEHICLE_CLASSES);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().unique(),
    name: text().notNull().default(''),
    phone: text().notNull().default(''),
    role: role().notNull().default('rider'),
    driverStatus: driverStatus(),
    licenceNumber: text(),
    language: language().notNull(),
    pushToken: text().unique(),
    paymentCustomerId: text(),
    simulated: boolean().notNull().default(false),
    // Running totals, so that showing a driver's rating does not read all their trips.
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (t) => [
    index('users_drivers')
      .on(t.driverStatus, t.createdAt, t.id)
      .where(sql`${t.driverStatus} is not null`),
  ],
);

export const userId = () => uuid().references(() => users.id);

export const vehicles = pgTable('vehicles', {
  id: primaryId(),
  driverId: userId().notNull().unique(),
  make: text().notNull(),
  model: text().notNull(),
  plate: text().notNull(),
  class: vehicleClass().notNull(),
  seats: integer().notNull(),
  winterEquipped: boolean().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userId().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (t) => [index('sessions_user').on(t.userId), index('sessions_age').on(t.createdAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text(),
  expiresAt: instant().notNull(),
  tries: integer().notNull(),
  windowEndsAt: instant().notNull(),
  sentInWindow: integer().notNull(),
});
