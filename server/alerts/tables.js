import { sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, primaryId } from '../db/columns.js';

/** An alert that is closed by hand keeps its subject until its cause is gone, so it rings once. */
export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    kind: text().notNull(),
    subject: text().notNull(),
    // No reference, since money can be stuck on a booking that never became a trip.
    tripId: uuid(),
    driverId: userId(),
    threadId: uuid(),
    key: text(),
    // Ids, times and amounts only: an alert outlives the accounts of those that it concerns.
    data: jsonb().notNull().default({}),
    // Its place in URGENCIES.
    rank: smallint().notNull(),
    dueAt: instant().notNull(),
    raisedAt: instant().notNull(),
    closedAt: instant(),
    closedBy: userId(),
    note: text(),
    causeGoneAt: instant(),
  },
  (t) => [
    uniqueIndex('alerts_one_per_cause')
      .on(t.kind, t.subject)
      .where(sql`${t.causeGoneAt} is null`),
    index('alerts_open')
      .on(t.rank, t.dueAt, t.id)
      .where(sql`${t.closedAt} is null`),
    index('alerts_closed').on(t.closedAt, t.id),
    index('alerts_trip').on(t.tripId),
    index('alerts_driver').on(t.driverId),
    check('alerts_closed_once_gone', sql`${t.causeGoneAt} is null or ${t.closedAt} is not null`),
  ],
);

export const alertIsOpen = sql`${alerts.closedAt} is null`;
export const causeLasts = sql`${alerts.causeGoneAt} is null`;
