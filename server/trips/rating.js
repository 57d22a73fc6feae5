import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { lockUser } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { Refusal } from '../base/refusal.js';
import { asCustomer, lockTrip } from './access.js';
import { recordEvent } from './events.js';
import { ratings } from './tables.js';

export const rateTrip = (service, user, id, { stars, comment }) =>
  inTransaction(service, async (tx) => {
    const rider = asCustomer(user);
    // No comment outlives an account that is being deleted.
    await lockUser(tx, user.id);
    const trip = await lockTrip(tx, id, rider);
    if (trip.status !== 'completed') throw new Refusal('not_completed');
    const added = await tx.db
      .insert(ratings)
      .values({ tripId: id, stars, comment: comment ?? '' })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) throw new Refusal('already_rated');
    await tx.db
      .update(users)
      .set({
        starsTotal: sql`${users.starsTotal} + ${stars}`,
        ratingCount: sql`${users.ratingCount} + 1`,
      })
      .where(eq(users.id, trip.driverId));
    await recordEvent(tx, trip, 'rated', { by: rider, data: { stars } });
    return trip;
  });
