import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.js';
import { instant } from '../db/columns.js';

/** One row for each Idempotency-Key that a user has sent. */
export const requests = pgTable(
  'requests',
  {
    userId: userId().notNull(),
    keyHash: text().notNull(),
    // Null once the call has been refused, which leaves the key free for another.
    fingerprint: text(),
    // The id of what the call creates, so that a run after a crash finds what the first one made.
    recordId: uuid().notNull().defaultRandom(),
    runningUntil: instant(),
    sealedAnswer: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.keyHash] }), index('requests_age').on(t.createdAt)],
);
