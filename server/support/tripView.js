import { and, count, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { readByTrip } from '../db/rows.js';
import { isUnreadBy } from './messages.js';
import { messages } from './tables.js';

export const fields = { unreadMessages: z.number() };

const countUnread = ({ db }, ids, userId) =>
  db
    .select({ tripId: messages.tripId, unread: count() })
    .from(messages)
    .where(and(inArray(messages.tripId, ids), isUnreadBy(userId)))
    .groupBy(messages.tripId);

export async function read(service, user, trips) {
  const chats = await readByTrip(
    trips.filter((trip) => !trip.endedAt),
    (ids) => countUnread(service, ids, user.id),
  );
  return ({ id }) => ({ unreadMessages: chats.get(id)?.unread ?? 0 });
}
