import { and, desc, eq, gte, isNotNull, lt } from 'drizzle-orm';
import { inAlps } from '#rules/time.js';
import { pageBy } from '../db/paging.js';
import { tripsOf } from './access.js';
import { tripIsOpen } from './open.js';
import { trips } from './tables.js';
import { viewTrips } from './view.js';

const WEEKS_PER_PAGE = 4;

/** Open trips come soonest first, and ended ones latest first. */
export async function pageOfTrips({ db }, { ended, cursor }, ...filters) {
  const page = pageBy(trips, ended ? 'endedAt' : 'pickupAt', { cursor, newestFirst: ended });
  const rows = await db
    .select()
    .from(trips)
    .where(and(ended ? isNotNull(trips.endedAt) : tripIsOpen, page.where, ...filters))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.cut(rows);
}

export async function listTrips(service, user, { when, cursor }) {
  const { rows, next } = await pageOfTrips(
    service,
    { ended: when === 'past', cursor },
    tripsOf(user),
  );
  return { trips: await viewTrips(service, user, rows), next };
}

const weekOf = (instant) => inAlps(instant).startOf('week');

/** A driver's completed trips by Alpine week, latest first. A page holds whole weeks. */
export async function listEarnings({ db }, driverId, before) {
  const completed = (...filters) => {
    const { id, completedAt, pickupAddress, dropAddress, finalFare } = trips;
    return db
      .select({ id, completedAt, pickupAddress, dropAddress, finalFare })
      .from(trips)
      .where(
        and(
          eq(trips.driverId, driverId),
          eq(trips.status, 'completed'),
          isNotNull(trips.endedAt),
          ...filters,
        ),
      )
      .orderBy(desc(trips.endedAt));
  };
  const endedBefore = before && lt(trips.endedAt, before);
  const [latest] = await completed(endedBefore).limit(1);
  if (!latest) return { weeks: [], next: null };

  const from = weekOf(latest.completedAt)
    .minus({ weeks: WEEKS_PER_PAGE - 1 })
    .toJSDate();
  const weeks = [];
  for (const trip of await completed(endedBefore, gte(trips.endedAt, from))) {
    const startsOn = weekOf(trip.completedAt).toISODate();
    if (weeks.at(-1)?.startsOn !== startsOn) weeks.push({ startsOn, total: 0, trips: [] });
    weeks.at(-1).total += trip.finalFare;
    weeks.at(-1).trips.push(trip);
  }
  const [earlier] = await completed(lt(trips.endedAt, from)).limit(1);
  return { weeks, next: earlier ? from.toISOString() : null };
}
