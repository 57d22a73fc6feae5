import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES, VEHICLE_CLASSES } from '#rules/limits.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { wordsOf } from '../db/words.js';

export const ROLES = ['rider', 'driver', 'operator'];
export const DRIVER_STATUSES = ['pending', 'approved', 'rejected', 'suspended'];

export const nameWords = (user) => wordsOf(user.name);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().unique(),
    name: text().notNull().default(''),
    phone: text().notNull().default(''),
    role: text().notNull().default('rider'),
    driverStatus: text(),
    licenceNumber: text(),
    // See rules/papers.js.
    papers: jsonb().notNull().default({}),
    language: text().notNull(),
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
    index('users_operators')
      .on(t.id)
      .where(sql`${t.role} = 'operator'`),
    index('users_words').using('gin', nameWords(t)),
    check('users_role', isOneOf(t.role, ROLES)),
    check('users_driver_status', isOneOf(t.driverStatus, DRIVER_STATUSES)),
    check('users_language', isOneOf(t.language, LANGUAGES)),
  ],
);

export const userId = () => uuid().references(() => users.id);

export const vehicles = pgTable(
  'vehicles',
  {
    id: primaryId(),
    driverId: userId().notNull().unique(),
    make: text().notNull(),
    model: text().notNull(),
    plate: text().notNull(),
    class: text().notNull(),
    seats: integer().notNull(),
    winterEquipped: boolean().notNull(),
  },
  (t) => [check('vehicles_class', isOneOf(t.class, VEHICLE_CLASSES))],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userId().notNull(),
    pushToken: text(),
    pushPlatform: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (t) => [
    index('sessions_user').on(t.userId),
    index('sessions_push_token').on(t.pushToken),
    index('sessions_age').on(t.createdAt),
  ],
);

/** One row for each e-mail with a sign-in code. It has no hashes until it has been sent. */
export const codeLetters = pgTable(
  'code_letters',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    email: text().notNull(),
    // A hash of the network that asked for it.
    source: text().notNull(),
    codeHash: text(),
    backupHash: text(),
    // The wrong tries, each as `{ source, at }`.
    misses: jsonb().notNull().default([]),
    spent: boolean().notNull().default(false),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index('code_letters_email').on(t.email)],
);
