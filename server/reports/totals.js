import { sort, sum } from 'd3-array';
import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { invoices } from '../invoices/tables.js';
import { payments } from '../payments/tables.js';
import { minutesLate, wasOnTime } from '../trips/punctuality.js';
import { trips } from '../trips/tables.js';
import { isInPeriod, tripVat } from './period.js';

const MAX_DEBTS_LISTED = 200;

const total = (value, condition = sql`true`) =>
  sql`coalesce(sum(${value}) filter (where ${condition}), 0)`.mapWith(Number);
const countOf = (condition) => sql`count(*) filter (where ${condition})`.mapWith(Number);

const FIGURES = {
  trips: count(),
  completed: countOf(eq(trips.status, 'completed')),
  cancelled: countOf(eq(trips.status, 'cancelled')),
  noDriver: countOf(eq(trips.status, 'no_driver')),
  timedPickups: count(minutesLate),
  onTime: countOf(wasOnTime),
  fares: total(trips.finalFare, eq(trips.status, 'completed')),
  charged: total(payments.charged),
  refunded: total(payments.refunded),
  vat: total(tripVat),
  owed: total(payments.owed),
  writtenOff: total(payments.writtenOff),
  charging: total(payments.charging),
  refunding: total(payments.refunding),
};

export const FIGURE_NAMES = Object.keys(FIGURES);

async function paperTotals({ db }, kind, period) {
  const [totals] = await db
    .select({ count: count(), amount: total(invoices.amount), vat: total(invoices.vat) })
    .from(invoices)
    .where(and(eq(invoices.kind, kind), isInPeriod(invoices.issuedAt, period)));
  return totals;
}

/**
 * The trips that ended in the period, with their money as it stands today. Papers count by the day
 * on which they were issued instead, so their figures for a past month never change.
 */
export async function totalsFor(service, period) {
  const byDriver = await service.db
    .select({ id: trips.driverId, name: users.name, ...FIGURES })
    .from(trips)
    .innerJoin(payments, eq(payments.tripId, trips.id))
    .leftJoin(users, eq(users.id, trips.driverId))
    .where(isInPeriod(trips.endedAt, period))
    .groupBy(trips.driverId, users.name);
  const drivers = byDriver.filter(({ completed }) => completed > 0);
  return {
    ...Object.fromEntries(FIGURE_NAMES.map((name) => [name, sum(byDriver, (row) => row[name])])),
    drivers: sort(drivers, ({ fares }) => -fares),
    invoices: await paperTotals(service, 'invoice', period),
    creditNotes: await paperTotals(service, 'credit_note', period),
  };
}

/** What is owed today, whatever its period, largest first. */
export const listDebts = ({ db }) =>
  db
    .select({
      tripId: trips.id,
      endedAt: trips.endedAt,
      owed: payments.owed,
      charging: payments.charging,
      riderName: users.name,
      riderDeleted: sql`${users.deletedAt} is not null`,
    })
    .from(payments)
    .innerJoin(trips, eq(trips.id, payments.tripId))
    .innerJoin(users, eq(users.id, payments.riderId))
    .where(gt(payments.owed, 0))
    .orderBy(desc(payments.owed), trips.endedAt)
    .limit(MAX_DEBTS_LISTED);
