import { and, count, eq, gte, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { endOfDate } from '#rules/papers.js';
import { hasEnded, NOT_ENDED, TRIP_STATUSES } from '#rules/tripStates.js';
import { alertIsOpen, alerts } from '../alerts/tables.js';
import { pageBy } from '../db/paging.js';
import { idsOf } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { matchText } from './search.js';
import { viewForDesk } from './tripFile.js';

/** A text is first tried on this many trips, in the order of the list. */
const NEAR_TRIPS = 400;

function orderOf({ status, date, cursor }) {
  if (status === 'all') return { page: pageBy(trips, 'pickupAt', { cursor, newestFirst: !date }) };
  if (status === 'ended' || hasEnded(status))
    return {
      page: pageBy(trips, 'endedAt', { cursor, newestFirst: true }),
      group: isNotNull(trips.endedAt),
    };
  return { page: pageBy(trips, 'pickupAt', { cursor }), group: tripIsOpen };
}

const filtersOf = ({ db }, { status, vehicleClass, date, noDriver, flagged }) =>
  [
    TRIP_STATUSES.includes(status) && eq(trips.status, status),
    vehicleClass && eq(trips.vehicleClass, vehicleClass),
    date && and(gte(trips.pickupAt, endOfDate(date, 1)), lt(trips.pickupAt, endOfDate(date))),
    noDriver && isNull(trips.driverId),
    flagged && inArray(trips.id, db.select({ id: alerts.tripId }).from(alerts).where(alertIsOpen)),
  ].filter(Boolean);

/**
 * Common words fill a page from the next few trips, and rare ones are quick to find by index. Left to
 * choose, PostgreSQL takes a rare word for a common one and reads every trip, so each query here
 * leaves it one way only.
 */
const searchPage = (service, text, scope, page) =>
  inTransaction(service, async (tx) => {
    // With less memory, the index only tells which pages to read, and their trips are all tried.
    await tx.db.execute(
      sql`select set_config('work_mem', '64MB', true), set_config('jit', 'off', true)`,
    );
    const matches = await matchText(tx, text);
    const inOrder = sql`order by ${sql.join(page.orderBy, sql`, `)}`;
    const firstOf = async (source) =>
      idsOf(
        (await tx.db.execute(sql`select id from ${source} ${inOrder} limit ${page.limit}`)).rows,
      );
    const near = await firstOf(
      sql`(select * from trips where ${scope} ${inOrder} limit ${NEAR_TRIPS}) trips where ${matches}`,
    );
    if (near.length === page.limit) return near;
    return firstOf(
      sql`(select id, pickup_at, ended_at from trips where ${scope} and ${matches} offset 0) trips`,
    );
  });

async function countOpenTrips({ db }) {
  const rows = await db
    .select({ status: trips.status, total: count() })
    .from(trips)
    .where(tripIsOpen)
    .groupBy(trips.status);
  return Object.fromEntries(
    NOT_ENDED.map((status) => [status, rows.find((row) => row.status === status)?.total ?? 0]),
  );
}

export async function readBoard(service, operator, query) {
  const { page, group } = orderOf(query);
  const scope = and(sql`true`, group, page.where, ...filtersOf(service, query));
  const { rows, next } = page.cut(
    await service.db
      .select()
      .from(trips)
      .where(query.q ? inArray(trips.id, await searchPage(service, query.q, scope, page)) : scope)
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return {
    trips: await viewForDesk(service, operator, rows),
    next,
    counts: await countOpenTrips(service),
  };
}
