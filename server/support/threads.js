import { and, eq, sql } from 'drizzle-orm';
import { REPLY_WITHIN } from '#rules/alerts.js';
import { after } from '#rules/time.js';
import { lockUser } from '../accounts/users.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { found, Refusal } from '../base/refusal.js';
import { insertOnce } from '../db/insertOnce.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { notify } from '../notifications/notify.js';
import { OPERATORS, userRoom } from '../realtime/live.js';
import { tripsSeenBy } from '../trips/access.js';
import { tripEvents, trips } from '../trips/tables.js';
import { readThread, threadsOf } from './inbox.js';
import { messages, threads } from './tables.js';

async function touchThread(tx, user, id, changes) {
  const thread = found(
    await tx.db
      .update(threads)
      .set({ updatedAt: tx.clock.now(), ...changes })
      .where(and(eq(threads.id, id), threadsOf(user)))
      .returning(),
  );
  if (thread.waitingSince)
    await schedule(tx, 'thread', id, after(thread.waitingSince, REPLY_WITHIN));
  else await clearAlerts(tx, 'thread_waiting', { threadId: id });
  tx.afterCommit(({ live }) =>
    live.to([OPERATORS, userRoom(thread.riderId)], 'thread', { threadId: id }),
  );
  return thread;
}

/** A message to support reopens a closed thread. `news` is what a message from support notifies. */
export const writeInThread = (service, user, id, message, news = 'support_reply') =>
  inTransaction(service, async (tx) => {
    const fromSupport = user.role === 'operator';
    const sentAt = tx.clock.now();
    const waitingSince = sql`coalesce(${threads.waitingSince}, ${sentAt.toISOString()})`;
    const changes = fromSupport ? { waitingSince: null } : { status: 'open', waitingSince };
    const { riderId } = await touchThread(tx, user, id, changes);
    // Nothing new is stored about somebody who has deleted their account.
    await lockUser(tx, riderId);
    await insertOnce(tx.db, messages, {
      ...message,
      threadId: id,
      senderId: user.id,
      recipientId: fromSupport ? riderId : null,
      fromSupport,
      sentAt,
    });
    if (fromSupport) await notify(tx, riderId, news, { threadId: id });
    return readThread(tx, user, id);
  });

/** A driver may also write about a trip that has been taken from them. */
async function checkTookPart({ db }, person, tripId) {
  const wasTheirs = and(
    eq(tripEvents.tripId, tripId),
    eq(tripEvents.type, 'driver_removed'),
    sql`${tripEvents.data} ->> 'driverId' = ${person.id}`,
  );
  const tookPart =
    (await db.$count(trips, and(eq(trips.id, tripId), tripsSeenBy(person)))) ||
    (await db.$count(tripEvents, wasTheirs));
  if (!tookPart) throw new Refusal('not_found');
}

/** An operator names the rider or the driver to write to in `userId`. */
export const openThread = (service, user, { id, userId, subject, tripId, body }) =>
  inTransaction(service, async (tx) => {
    const person = await lockUser(tx, (user.role === 'operator' && userId) || user.id);
    if (person.role === 'operator') throw new Refusal('recipient_needed');
    if (tripId) await checkTookPart(tx, person, tripId);
    const now = tx.clock.now();
    await insertOnce(tx.db, threads, {
      id,
      riderId: person.id,
      tripId,
      subject,
      createdAt: now,
      updatedAt: now,
    });
    return writeInThread(tx, user, id, { id, body }, 'support_reply.first');
  });

export const closeThread = (service, operator, id) =>
  inTransaction(service, async (tx) => {
    await touchThread(tx, operator, id, { status: 'closed', waitingSince: null });
    return readThread(tx, operator, id);
  });

/** The job that raises a thread left waiting. */
export const watchThread = (service, id) =>
  inTransaction(service, async (tx) => {
    const [thread] = await rowsWith(tx, threads.id, id).for('no key update');
    if (!thread?.waitingSince) return undefined;
    const dueAt = after(thread.waitingSince, REPLY_WITHIN);
    if (dueAt > tx.clock.now()) return dueAt;
    await raiseAlert(tx, 'thread_waiting', {
      threadId: id,
      tripId: thread.tripId,
      key: thread.riderId,
      dueAt,
      data: { since: thread.waitingSince },
    });
  });
