import { and, eq, inArray, or } from 'drizzle-orm';
import { clearAlerts } from '../alerts/alerts.js';
import { idsOf, rowsWith } from '../db/rows.js';
import { tripsRiddenBy } from '../trips/access.js';
import { messages, threads } from './tables.js';

const concerns = (userId) => or(eq(messages.senderId, userId), eq(messages.recipientId, userId));

/** As in the chat itself, a driver does not keep what a rider wrote. */
const isTheirsToKeep = (service, id) =>
  or(
    eq(messages.senderId, id),
    messages.fromSupport,
    inArray(messages.tripId, tripsRiddenBy(service, id)),
  );

export const collect = async (service, { id }) => ({
  threads: await rowsWith(service, threads.riderId, id),
  messages: await service.db
    .select()
    .from(messages)
    .where(and(concerns(id), isTheirsToKeep(service, id)))
    .orderBy(messages.number),
});

/** What others wrote to the person goes too, since it may name them. */
export async function erase(tx, { id }) {
  const { db } = tx;
  await db.update(messages).set({ body: '', quickReply: null }).where(concerns(id));
  const closed = await db
    .update(threads)
    .set({ subject: '', status: 'closed', waitingSince: null })
    .where(eq(threads.riderId, id))
    .returning();
  await clearAlerts(tx, 'thread_waiting', { threadId: idsOf(closed) });
  tx.afterCommit(({ live }) => live.toOperators('thread'));
}
