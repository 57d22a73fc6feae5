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
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

export const cards = pgTable(
  'cards',
  {
    id: primaryId(),
    position: bigserial({ mode: 'number' }),
    userId: userId().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    token: text().notNull(),
    // Whether the bank refused the last hold that was asked of it.
    declined: boolean().notNull().default(false),
  },
  (t) => [index('cards_user').on(t.userId)],
);

/** The gateway's card page that a rider was last sent to. Its id is the call's key. */
export const cardPages = pgTable('card_pages', {
  id: primaryId(),
  userId: userId().notNull().unique(),
  gatewayId: text(),
  actionUrl: text().notNull(),
});

export const HOLD_PROBLEMS = ['declined', 'challenged', 'unanswered'];

const total = () => integer().notNull().default(0);

/**
 * One row a trip: what should happen to its money, and the totals of what has. It is opened before
 * the card is held, and so before the trip exists; the trip then takes its id.
 */
export const payments = pgTable(
  'payments',
  {
    tripId: primaryId(),
    riderId: userId().notNull(),
    cardId: uuid().references(() => cards.id, { onDelete: 'set null' }),
    // The ledger's hold that stands behind the trip. Any other hold is given back.
    holdId: uuid(),
    // Why that hold could not be renewed.
    holdProblem: text(),
    // What the trip cost in the end: null until it ends.
    due: integer(),
    // Whether the card may still be asked for what the hold did not cover.
    mayCharge: boolean().notNull().default(false),
    held: total(),
    charged: total(),
    refunded: total(),
    owed: total(),
    writtenOff: total(),
    // What has been asked of the bank, and not confirmed yet.
    charging: total(),
    releasing: total(),
    refunding: total(),
  },
  (t) => [
    index('payments_rider').on(t.riderId),
    index('payments_card').on(t.cardId),
    index('payments_owed')
      .on(t.riderId)
      .where(sql`${t.owed} > 0`),
    check('payments_hold_problem', isOneOf(t.holdProblem, HOLD_PROBLEMS)),
    check('payments_within_due', sql`${t.charged} <= coalesce(${t.due}, 0)`),
    check('payments_within_charged', sql`${t.refunded} <= ${t.charged}`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    tripId: tripId().notNull(),
    amount: integer().notNull(),
    reason: text().notNull(),
    operatorId: userId().notNull(),
    // The bank did not answer at once, so the rider has seen it as on its way.
    awaited: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [index('refunds_trip').on(t.tripId)],
);

export const ENTRY_KINDS = ['hold', 'capture', 'release', 'refund'];
export const ENTRY_STATUSES = ['pending', 'succeeded', 'failed'];

/** One row a call to the gateway. It is written first, and its id is the call's idempotency key. */
export const ledger = pgTable(
  'ledger',
  {
    id: primaryId(),
    number: bigserial({ mode: 'number' }),
    tripId: uuid()
      .notNull()
      .references(() => payments.tripId),
    kind: text().notNull(),
    status: text().notNull().default('pending'),
    amount: integer().notNull(),
    // The hold that a capture or release ends, or the capture that a refund gives back.
    parentId: uuid(),
    refundId: uuid().references(() => refunds.id),
    cardId: uuid(),
    // Kept only while the call is pending, so that it can be repeated after the card is removed.
    cardToken: text(),
    riderPresent: boolean().notNull().default(false),
    // The gateway has taken the call, and put off its verdict: for the rider, if there is a page.
    deferred: boolean().notNull().default(false),
    actionUrl: text(),
    // Its verdict has not yet been told as an event of the trip.
    unreported: boolean().notNull().default(false),
    gatewayId: text(),
    reason: text(),
    lapsesAt: instant(),
    // Until then a hold waits for the booking or change that asked for it.
    reservedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('ledger_trip').on(t.tripId),
    index('ledger_deferred')
      .on(t.cardId)
      .where(sql`${t.deferred}`),
    uniqueIndex('ledger_hold_ends_once')
      .on(t.parentId)
      .where(sql`${t.kind} in ('capture', 'release') and ${t.status} <> 'failed'`),
    check('ledger_kind', isOneOf(t.kind, ENTRY_KINDS)),
    check('ledger_status', isOneOf(t.status, ENTRY_STATUSES)),
    check('ledger_amount', sql`${t.amount} > 0`),
  ],
);

/** The local gateway's own books, which the rest of the server never reads. */
export const localHolds = pgTable('local_gateway_holds', {
  id: primaryId(),
  amount: integer().notNull(),
  captured: total(),
  refunded: total(),
  open: boolean().notNull().default(true),
  lapsesAt: instant().notNull(),
});

export const localAnswers = pgTable('local_gateway_answers', {
  key: text().primaryKey(),
  operation: text(),
  request: jsonb(),
  answer: jsonb(),
  decidesAt: instant(),
  refusal: text(),
  forgottenAt: instant(),
});
