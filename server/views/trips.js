import { group } from 'd3-array';
import { z } from 'zod';
import * as dispatch from '../dispatch/tripView.js';
import * as incidents from '../incidents/tripView.js';
import * as invoices from '../invoices/tripView.js';
import * as payments from '../payments/tripView.js';
import * as plan from '../plan/tripView.js';
import * as support from '../support/tripView.js';
import * as record from '../trips/tripView.js';

/**
 * What each subject shows of a trip. A part declares its `fields`. Its `read(service, user, trips)`
 * makes a fixed number of queries for a whole page, and answers a function from a trip to their values.
 */
const PARTS = [record, payments, invoices, plan, dispatch, support, incidents];

export const tripReply = z.object(Object.assign({}, ...PARTS.map(({ fields }) => fields)));

async function viewAs(service, user, trips) {
  const views = await Promise.all(PARTS.map(({ read }) => read(service, user, trips)));
  return trips.map((trip) => Object.assign({}, ...views.map((view) => view(trip))));
}

/** Riders become drivers, and drivers riders, so the account's present role does not tell. */
function roleIn(trip, user) {
  if (user.role === 'operator') return user.role;
  return trip.riderId === user.id ? 'rider' : 'driver';
}

/**
 * Trips as this user may see them, in the role that they had in each. The reply's schema then drops
 * every field that it does not name.
 */
export async function viewTrips(service, user, trips) {
  const viewed = new Map();
  for (const [role, some] of group(trips, (trip) => roleIn(trip, user))) {
    for (const view of await viewAs(service, { ...user, role }, some)) viewed.set(view.id, view);
  }
  return trips.map(({ id }) => viewed.get(id));
}
