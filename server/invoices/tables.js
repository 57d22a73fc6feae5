import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

export const INVOICE_KINDS = ['invoice', 'credit_note'];

/** Invoices and credit notes. A row holds all that its PDF says, and only `buyer` is ever changed. */
export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    kind: text().notNull(),
    serial: integer().notNull(),
    tripId: tripId().notNull(),
    // VAT included, and positive on a credit note too.
    amount: integer().notNull(),
    vat: integer().notNull(),
    content: jsonb().notNull(),
    buyer: jsonb(),
    issuedAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('invoices_serial').on(t.kind, t.serial),
    index('invoices_trip').on(t.tripId),
    index('invoices_issued').on(t.issuedAt),
    check('invoices_kind', isOneOf(t.kind, INVOICE_KINDS)),
    check('invoices_amount', sql`${t.amount} > 0`),
  ],
);

/** The last number of each kind. Unlike a sequence, a row is rolled back, and so leaves no gap. */
export const invoiceCounters = pgTable('invoice_counters', {
  kind: text().primaryKey(),
  serial: integer().notNull(),
});

/** Charges and refunds from before there were invoices, until each has its own. */
export const uninvoiced = pgTable(
  'uninvoiced',
  {
    ledgerNumber: bigint({ mode: 'number' }).primaryKey(),
    tripId: tripId().notNull(),
    kind: text().notNull(),
    amount: integer().notNull(),
    paidAt: instant().notNull(),
  },
  (t) => [index('uninvoiced_trip').on(t.tripId)],
);

export const billingProfiles = pgTable('billing_profiles', {
  userId: userId().primaryKey(),
  company: text().notNull(),
  address: text().notNull(),
  vatNumber: text(),
  siren: text(),
});
