import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { found } from '../base/refusal.js';
import { pageBy } from '../db/paging.js';
import { readMessages } from './messages.js';
import { messages, threads } from './tables.js';

/** Starts the cursor of an inbox page that lies past the threads awaiting a reply. */
export const ANSWERED = 'answered_';

export const threadsOf = (user) =>
  user.role === 'operator' ? undefined : eq(threads.riderId, user.id);

const isWaiting = isNotNull(threads.waitingSince);

function selectThreads({ db }) {
  const last = db
    .select({ body: messages.body })
    .from(messages)
    .where(eq(messages.threadId, threads.id))
    .orderBy(desc(messages.number))
    .limit(1)
    .as('last');
  return db
    .select({
      ...getTableColumns(threads),
      riderName: users.name,
      riderEmail: users.email,
      riderPhone: users.phone,
      riderRole: users.role,
      accountDeleted: isNotNull(users.deletedAt),
      lastMessage: last.body,
      awaitingReply: isWaiting,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.riderId))
    .crossJoinLateral(last);
}

async function readPage(service, timeKey, paging, ...conditions) {
  const page = pageBy(threads, timeKey, paging);
  const { rows, next } = page.cut(
    await selectThreads(service)
      .where(and(...conditions, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { threads: rows, next };
}

/** Those awaiting a reply, the longest wait first, and then the answered ones, oldest first. */
async function readInbox(service, cursor) {
  const answeredFrom = cursor?.startsWith(ANSWERED) ? cursor.slice(ANSWERED.length) : undefined;
  const waiting = answeredFrom
    ? { threads: [] }
    : await readPage(service, 'waitingSince', { cursor }, isWaiting);
  if (waiting.next) return waiting;
  const isAnswered = and(eq(threads.status, 'open'), isNull(threads.waitingSince));
  const answered = await readPage(service, 'createdAt', { cursor: answeredFrom }, isAnswered);
  return {
    threads: [...waiting.threads, ...answered.threads],
    next: answered.next && ANSWERED + answered.next,
  };
}

/** Every list but the operator's inbox comes by the latest news. */
export async function listThreads(service, user, { cursor, status }) {
  const isInbox = user.role === 'operator' && status !== 'closed';
  const page = isInbox
    ? await readInbox(service, cursor)
    : await readPage(
        service,
        'updatedAt',
        { cursor: cursor?.replace(ANSWERED, ''), newestFirst: true },
        threadsOf(user),
        status && eq(threads.status, status),
      );
  return { ...page, waiting: await service.db.$count(threads, and(threadsOf(user), isWaiting)) };
}

export async function readThread(service, user, id) {
  const thread = found(
    await selectThreads(service).where(and(eq(threads.id, id), threadsOf(user))),
  );
  return { ...thread, messages: await readMessages(service, eq(messages.threadId, id)) };
}
