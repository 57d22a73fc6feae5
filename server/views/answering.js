import { and, eq, exists, or } from 'drizzle-orm';
import { found } from '../base/refusal.js';
import { offerIsOpen, offers } from '../dispatch/tables.js';
import { tripsSeenBy } from '../trips/access.js';
import { trips } from '../trips/tables.js';
import { viewTrips } from './trips.js';

/** A driver may also look at the trip that is on offer to them. */
async function findVisibleTrip({ db }, user, id) {
  const onOffer = db
    .select()
    .from(offers)
    .where(and(eq(offers.tripId, id), eq(offers.driverId, user.id), offerIsOpen));
  const visible =
    user.role === 'driver' ? or(tripsSeenBy(user), exists(onOffer)) : tripsSeenBy(user);
  return found(
    await db
      .select()
      .from(trips)
      .where(and(eq(trips.id, id), visible)),
  );
}

export const readTrip = async (service, user, id) =>
  (await viewTrips(service, user, [await findVisibleTrip(service, user, id)]))[0];

/** A route handler that acts, then answers the trip as it stands after the work that this caused. */
export const answeringTrip = (service, act) => async (request) =>
  readTrip(service, request.user, (await act(request)).id);
