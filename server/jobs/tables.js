import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.js';

export const jobs = pgTable(
  'jobs',
  {
    kind: text().notNull(),
    subject: uuid().notNull(),
    runAt: instant().notNull(),
    failures: integer().notNull().default(0),
    failingSince: instant(),
    // Changes whenever the job is scheduled or claimed, so that a run can tell if it is the last word.
    stamp: uuid().notNull().defaultRandom(),
  },
  (t) => [primaryKey({ columns: [t.kind, t.subject] }), index('jobs_due').on(t.runAt)],
);
