import { z } from 'zod';
import * as dispatch from '../dispatch/tripView.js';
import * as payments from '../payments/tripView.js';
import * as support from '../support/tripView.js';
import * as record from '../trips/tripView.js';

/**
 * What each subject shows of a trip. A part declares its `fields`. Its `read(service, user, trips)`
 * makes a fixed number of queries for a whole page, and answers a function from a trip to their values.
 */
const PARTS = [record, payments, dispatch, support];

export const tripReply = z.object(Object.assign({}, ...PARTS.map(({ fields }) => fields)));

/** Trips as this user may see them. The reply's schema then drops every field that it does not name. */
export async function viewTrips(service, user, trips) {
  if (trips.length === 0) return [];
  const views = await Promise.all(PARTS.map(({ read }) => read(service, user, trips)));
  return trips.map((trip) => Object.assign({}, ...views.map((view) => view(trip))));
}
