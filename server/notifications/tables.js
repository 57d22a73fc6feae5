import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, primaryId } from '../db/columns.js';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    number: bigserial({ mode: 'number' }),
    userId: userId().notNull(),
    type: text().notNull(),
    tripId: uuid(),
    threadId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    // The default is for those that are older than the column.
    seen: boolean().notNull().default(true),
    // It cannot wait: unless it is seen soon, it is e-mailed too.
    urgent: boolean().notNull().default(false),
    mailedAt: instant(),
  },
  (t) => [
    index('notifications_user').on(t.userId, t.number),
    index('notifications_age').on(t.createdAt),
    index('notifications_unseen')
      .on(t.tripId)
      .where(sql`not ${t.seen}`),
  ],
);

/** What the local PushSender has sent. */
export const pushLog = pgTable('push_log', {
  notificationId: uuid()
    .primaryKey()
    .references(() => notifications.id, { onDelete: 'cascade' }),
  userId: userId().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  data: jsonb().notNull(),
  sentAt: instant().notNull(),
});
