import { and, desc, eq, getTableColumns, not, or } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { messages } from './tables.js';

const MESSAGES_SHOWN = 500;

/** The latest messages that match, oldest first. */
export const readMessages = async ({ db }, ...conditions) =>
  (
    await db
      .select({ ...getTableColumns(messages), senderName: users.name })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(and(...conditions))
      .orderBy(desc(messages.number))
      .limit(MESSAGES_SHOWN)
  ).reverse();

export const isUnreadBy = (userId) =>
  or(
    and(eq(messages.recipientId, userId), not(messages.read)),
    and(eq(messages.copyToId, userId), not(messages.copyRead)),
  );
