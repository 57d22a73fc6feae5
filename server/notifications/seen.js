import { and, eq, inArray, not } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { notifications } from './tables.js';

async function markSeen(tx, ...conditions) {
  const marked = await tx.db
    .update(notifications)
    .set({ seen: true })
    .where(and(not(notifications.seen), ...conditions))
    .returning({ userId: notifications.userId });
  for (const { userId } of marked)
    tx.afterCommit(({ live }) => live.toUser(userId, 'notifications'), `seen ${userId}`);
}

export const markOwnNewsSeen = (service, userId, ids) =>
  inTransaction(service, (tx) =>
    markSeen(tx, eq(notifications.userId, userId), inArray(notifications.id, ids)),
  );

/** Retires a trip's news that no longer holds, so that it is neither shown as new nor e-mailed. */
export const markTripNewsSeen = (tx, tripId, types, userId) =>
  markSeen(
    tx,
    eq(notifications.tripId, tripId),
    inArray(notifications.type, types),
    userId && eq(notifications.userId, userId),
  );
