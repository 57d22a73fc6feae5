import { sql } from 'drizzle-orm';
import { ON_TIME_MIN } from '#rules/day.js';
import { trips } from './tables.js';

/** Null for a trip that had no time to keep, or whose car never came. */
export const minutesLate = sql`ceil(extract(epoch from coalesce(${trips.reachedAt}, ${trips.arrivedAt})
  - coalesce(${trips.scheduledFor}, ${trips.promisedAt})) / 60)::int`;

export const wasOnTime = sql`${minutesLate} <= ${ON_TIME_MIN}`;
