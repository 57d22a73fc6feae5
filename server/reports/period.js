import { and, gte, lt, sql } from 'drizzle-orm';
import { VAT_PERCENT } from '#rules/fares.js';
import { inAlps } from '#rules/time.js';
import { payments } from '../payments/tables.js';
import { trips } from '../trips/tables.js';

// The totals and the CSV share these, so that one is the sum of the other.

const alpineDay = (date) => inAlps(`${date}T12:00Z`).startOf('day');

/** `from` and `to` are Alpine dates, both included. `since` leaves out the part already read. */
export const isInPeriod = (column, { from, to }, since = alpineDay(from).toJSDate()) =>
  and(gte(column, since), lt(column, alpineDay(to).plus({ days: 1 }).toJSDate()));

const vatPercent = sql`coalesce(${trips.vatPercent}, ${VAT_PERCENT})::numeric`;

/** What the trip's net takings hold, which is also what its papers add up to. */
export const tripVat = sql`round((${payments.charged} - ${payments.refunded})
  * ${vatPercent} / (100 + ${vatPercent}))::int`;
