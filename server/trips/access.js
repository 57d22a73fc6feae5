import { and, eq, exists, or } from 'drizzle-orm';
import { offerIsOpen, offers } from '../dispatch/tables.js';
import { found } from '../refusal.js';
import { trips } from './tables.js';

/** The trips that a user may act on: all of them for an operator. */
export function tripsOf({ id, role }) {
  if (role === 'operator') return undefined;
  return eq(role === 'driver' ? trips.driverId : trips.riderId, id);
}

/** A driver may also look at the trip that is on offer to them. */
export async function findVisibleTrip({ db }, user, id) {
  const onOffer = db
    .select()
    .from(offers)
    .where(and(eq(offers.tripId, id), eq(offers.driverId, user.id), offerIsOpen));
  const visible = user.role === 'driver' ? or(tripsOf(user), exists(onOffer)) : tripsOf(user);
  return found(
    await db
      .select()
      .from(trips)
      .where(and(eq(trips.id, id), visible)),
  );
}

/** Every change to a trip starts here. With `user`, the trip must be theirs. */
export const lockTrip = async ({ db }, id, user) =>
  found(
    await db
      .select()
      .from(trips)
      .where(and(eq(trips.id, id), user && tripsOf(user)))
      .for('no key update'),
  );
