import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { lockUser } from '../accounts/users.js';
import { pageBy } from '../db/paging.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { OPERATORS, userRoom } from '../realtime/live.js';
import { found } from '../base/refusal.js';
import { findTrip } from '../trips/access.js';
import { readMessages } from './chat.js';
import { messages, threads } from './tables.js';

const threadsOf = (user) => (user.role === 'operator' ? undefined : eq(threads.riderId, user.id));

function selectThreads({ db }) {
  const last = db
    .select()
    .from(messages)
    .where(eq(messages.threadId, threads.id))
    .orderBy(desc(messages.number))
    .limit(1)
    .as('last');
  return db
    .select({
      ...getTableColumns(threads),
      riderName: users.name,
      lastMessage: last.body,
      awaitingReply: sql`${last.senderId} = ${threads.riderId} and ${threads.status} = 'open'`,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.riderId))
    .crossJoinLateral(last);
}

/** The operator's open threads come oldest first; every other list by the latest news. */
export async function listThreads(
  service,
  user,
  { cursor, status = user.role === 'operator' ? 'open' : undefined },
) {
  const isInbox = user.role === 'operator' && status === 'open';
  const page = pageBy(threads, isInbox ? 'createdAt' : 'updatedAt', {
    cursor,
    newestFirst: !isInbox,
  });
  const { rows, next } = page.cut(
    await selectThreads(service)
      .where(and(threadsOf(user), status && eq(threads.status, status), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { threads: rows, next };
}

export async function readThread(service, user, id) {
  const thread = found(
    await selectThreads(service).where(and(eq(threads.id, id), threadsOf(user))),
  );
  const written = await readMessages(service, eq(messages.threadId, id));
  return {
    ...thread,
    messages: written.map((message) => ({
      ...message,
      fromSupport: message.senderId !== thread.riderId,
    })),
  };
}

async function touchThread(tx, user, id, changes) {
  const thread = found(
    await tx.db
      .update(threads)
      .set({ updatedAt: tx.clock.now(), ...changes })
      .where(and(eq(threads.id, id), threadsOf(user)))
      .returning(),
  );
  tx.afterCommit(({ live }) =>
    live.to([OPERATORS, userRoom(thread.riderId)], 'thread', { threadId: id }),
  );
  return thread;
}

/** A rider's message reopens a closed thread. */
export const writeInThread = (service, user, id, message) =>
  inTransaction(service, async (tx) => {
    const isReply = user.role === 'operator';
    const { riderId } = await touchThread(tx, user, id, isReply ? {} : { status: 'open' });
    // Nothing new is stored about a rider who has deleted their account.
    await lockUser(tx, riderId);
    await insertOnce(tx.db, messages, {
      ...message,
      threadId: id,
      senderId: user.id,
      recipientId: isReply ? riderId : null,
      sentAt: tx.clock.now(),
    });
    if (isReply) await notify(tx, riderId, 'support_reply', { threadId: id });
    return readThread(tx, user, id);
  });

export const openThread = (service, user, { id, subject, tripId, body }) =>
  inTransaction(service, async (tx) => {
    if (tripId) await findTrip(tx, tripId, user);
    const now = tx.clock.now();
    await insertOnce(tx.db, threads, {
      id,
      riderId: user.id,
      tripId,
      subject,
      createdAt: now,
      updatedAt: now,
    });
    return writeInThread(tx, user, id, { id, body });
  });

export const closeThread = (service, operator, id) =>
  inTransaction(service, async (tx) => {
    await touchThread(tx, operator, id, { status: 'closed' });
    return readThread(tx, operator, id);
  });
