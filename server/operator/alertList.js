import { and, count, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { URGENCIES } from '#rules/alerts.js';
import { users } from '../accounts/tables.js';
import { alertIsOpen, alerts } from '../alerts/tables.js';
import { pageBy } from '../db/paging.js';
import { threads } from '../support/tables.js';
import { trips } from '../trips/tables.js';
import { tripSummary } from './tripSummary.js';

/** The less urgent ones come into the list as these are dealt with. */
const MAX_LISTED = 500;

const [drivers, riders, closers] = ['drivers', 'riders', 'closers'].map((name) =>
  alias(users, name),
);
const contact = ({ id, name, phone, email, role }) => ({ id, name, phone, email, role });

/** Alerts with what an operator needs to act without opening anything else. */
function selectAlerts({ db }) {
  return db
    .select({
      ...getTableColumns(alerts),
      urgency: sql`${alerts.rank}`.mapWith((rank) => URGENCIES[rank]),
      trip: tripSummary,
      driver: contact(drivers),
      rider: contact(riders),
      threadSubject: threads.subject,
      closedByName: closers.name,
    })
    .from(alerts)
    .leftJoin(trips, eq(trips.id, alerts.tripId))
    .leftJoin(threads, eq(threads.id, alerts.threadId))
    .leftJoin(drivers, eq(drivers.id, sql`coalesce(${alerts.driverId}, ${trips.driverId})`))
    .leftJoin(riders, eq(riders.id, sql`coalesce(${threads.riderId}, ${trips.riderId})`))
    .leftJoin(closers, eq(closers.id, alerts.closedBy));
}

export async function countOpenAlerts({ db }) {
  const rows = await db
    .select({ rank: alerts.rank, total: count() })
    .from(alerts)
    .where(alertIsOpen)
    .groupBy(alerts.rank);
  return Object.fromEntries(
    URGENCIES.map((urgency, rank) => [urgency, rows.find((row) => row.rank === rank)?.total ?? 0]),
  );
}

export const listOpenAlerts = async (service) => ({
  alerts: await selectAlerts(service)
    .where(alertIsOpen)
    .orderBy(alerts.rank, alerts.dueAt, alerts.id)
    .limit(MAX_LISTED),
  counts: await countOpenAlerts(service),
});

export async function listClosedAlerts(service, { cursor }) {
  const page = pageBy(alerts, 'closedAt', { cursor, newestFirst: true });
  const { rows, next } = page.cut(
    await selectAlerts(service)
      .where(and(not(alertIsOpen), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { alerts: rows, next };
}

/** Open and closed, oldest first. */
export const readAlertsOfTrip = (service, tripId) =>
  selectAlerts(service).where(eq(alerts.tripId, tripId)).orderBy(alerts.raisedAt, alerts.rank);
