import { and, desc, eq, gte, isNotNull, lt } from 'drizzle-orm';
import { inAlps } from '#rules/time.js';
import { withoutWhereabouts } from '../trips/privacy.js';
import { trips } from '../trips/tables.js';

const WEEKS_PER_PAGE = 4;

const weekOf = (instant) => inAlps(instant).startOf('week');

/** A driver's completed trips by Alpine week, latest first. A page holds whole weeks. */
export async function listEarnings({ db, region }, driverId, before) {
  const completed = (...filters) =>
    db
      .select()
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
    weeks.at(-1).trips.push(withoutWhereabouts(region, trip));
  }
  const [earlier] = await completed(lt(trips.endedAt, from)).limit(1);
  return { weeks, next: earlier ? from.toISOString() : null };
}
