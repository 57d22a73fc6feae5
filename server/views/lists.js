import { and, isNotNull } from 'drizzle-orm';
import { pageBy } from '../db/paging.js';
import { tripsOf, tripsSeenBy } from '../trips/access.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { viewTrips } from './trips.js';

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

/** With `as`, only the trips in which the user had that role. */
export async function listTrips(service, user, { when, as, cursor }) {
  const { rows, next } = await pageOfTrips(
    service,
    { ended: when === 'past', cursor },
    as ? tripsOf({ ...user, role: as }) : tripsSeenBy(user),
  );
  return { trips: await viewTrips(service, user, rows), next };
}
