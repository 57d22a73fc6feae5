import { and, eq, exists, or } from 'drizzle-orm';
import { found } from '../base/refusal.js';
import { offerIsOpen, offers } from '../dispatch/tables.js';
import { findTrip, tripsSeenBy } from '../trips/access.js';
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
export const answeringTrip = (service, act) => async (request) => {
  // It is not looked up as the user's: a driver who has just given it up no longer holds it.
  const trip = await findTrip(service, (await act(request)).id);
  return (await viewTrips(service, request.user, [trip]))[0];
};
