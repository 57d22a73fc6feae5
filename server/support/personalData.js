import { eq, or } from 'drizzle-orm';
import { rowsWith } from '../db/rows.js';
import { messages, threads } from './tables.js';

const concerns = (userId) => or(eq(messages.senderId, userId), eq(messages.recipientId, userId));

export const collect = async (service, { id }) => ({
  threads: await rowsWith(service, threads.riderId, id),
  messages: await service.db.select().from(messages).where(concerns(id)).orderBy(messages.number),
});

/** What others wrote to the person goes too, since it may name them. */
export async function erase({ db }, { id }) {
  await db.update(messages).set({ body: '', quickReply: null }).where(concerns(id));
  await db.update(threads).set({ subject: '', status: 'closed' }).where(eq(threads.riderId, id));
}
