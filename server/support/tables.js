import { sql } from 'drizzle-orm';
import { bigserial, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant, isOneOf, primaryId } from '../db/columns.js';
import { tripId } from '../trips/tables.js';

export const THREAD_STATUSES = ['open', 'closed'];

export const threads = pgTable(
  'support_threads',
  {
    id: primaryId(),
    // Whoever support is talking to, who may also be a driver.
    riderId: userId().notNull(),
    tripId: tripId(),
    subject: text().notNull(),
    status: text().notNull().default('open'),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    // When the first message that support has not answered was sent.
    waitingSince: instant(),
  },
  (t) => [
    check('threads_status', isOneOf(t.status, THREAD_STATUSES)),
    index('threads_rider').on(t.riderId, t.updatedAt, t.id),
    index('threads_oldest').on(t.status, t.createdAt, t.id),
    index('threads_waiting')
      .on(t.waitingSince, t.id)
      .where(sql`${t.waitingSince} is not null`),
    index('threads_latest').on(t.status, t.updatedAt, t.id),
  ],
);

/** A message belongs to a trip's chat or to a support thread. */
export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    number: bigserial({ mode: 'number' }),
    tripId: tripId(),
    threadId: uuid().references(() => threads.id),
    senderId: userId().notNull(),
    recipientId: userId(),
    body: text().notNull(),
    quickReply: text(),
    read: boolean().notNull().default(false),
    fromSupport: boolean().notNull().default(false),
    // In a chat: the driver, for what support tells the rider, or the operator who is answered.
    copyToId: userId(),
    copyRead: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (t) => [
    index('messages_trip').on(t.tripId, t.number),
    index('messages_thread').on(t.threadId, t.number),
    index('messages_sender').on(t.senderId),
    index('messages_recipient').on(t.recipientId),
    check('messages_one_home', sql`(${t.tripId} is null) <> (${t.threadId} is null)`),
  ],
);
