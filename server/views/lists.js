import { and, inArray, isNotNull } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { pageBy } from '../db/paging.js';
import { asCustomer, tripsOf } from '../trips/access.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { viewTrips } from './trips.js';

/** Open trips come soonest first, and ended ones latest first. */
const pageFor = ({ ended, cursor }) =>
  pageBy(trips, ended ? 'endedAt' : 'pickupAt', { cursor, newestFirst: ended });

function selectPage(selection, list, filters) {
  const page = pageFor(list);
  return selection
    .from(trips)
    .where(and(list.ended ? isNotNull(trips.endedAt) : tripIsOpen, page.where, ...filters))
    .orderBy(...page.orderBy)
    .limit(page.limit);
}

export const pageOfTrips = async ({ db }, list, ...filters) =>
  pageFor(list).cut(await selectPage(db.select(), list, filters));

/** A page of each kind, from its own index: with `or`, the driver's whole history would be sorted. */
function drivenOrRidden({ db }, driver, list) {
  const ids = (user) => selectPage(db.select({ id: trips.id }), list, [tripsOf(user)]);
  return inArray(trips.id, unionAll(ids(driver), ids(asCustomer(driver))));
}

/** With `as`, only the trips in which the user had that role. */
export async function listTrips(service, user, { when, as, cursor }) {
  const list = { ended: when === 'past', cursor };
  const theirs =
    user.role === 'driver' && list.ended && !as
      ? drivenOrRidden(service, user, list)
      : tripsOf({ ...user, role: as ?? user.role });
  const { rows, next } = await pageOfTrips(service, list, theirs);
  return { trips: await viewTrips(service, user, rows), next };
}
