import { and, eq, or } from 'drizzle-orm';
import { found } from '../base/refusal.js';
import { trips } from './tables.js';

/** The trips that a user may act on: all of them for an operator. */
export function tripsOf({ id, role }) {
  if (role === 'operator') return undefined;
  return eq(role === 'driver' ? trips.driverId : trips.riderId, id);
}

/** A driver who once rode with us is still the rider of those trips. */
export const asCustomer = (user) => (user.role === 'driver' ? { ...user, role: 'rider' } : user);

/** The trips that a user may read: those above, and those that a driver took as a rider. */
export const tripsSeenBy = (user) =>
  user.role === 'driver' ? or(tripsOf(user), tripsOf(asCustomer(user))) : tripsOf(user);

const selectTrip = (db, id, user) =>
  db
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), user && tripsOf(user)));

/** With `user`, the trip must be theirs. */
export const findTrip = async ({ db }, id, user) => found(await selectTrip(db, id, user));

/** Every change to a trip starts here. */
export const lockTrip = async ({ db }, id, user) =>
  found(await selectTrip(db, id, user).for('no key update'));

/** A subquery of ids. */
export const tripsRiddenBy = ({ db }, riderId) =>
  db.select({ id: trips.id }).from(trips).where(eq(trips.riderId, riderId));
