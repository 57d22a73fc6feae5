import { and, desc, eq, or } from 'drizzle-orm';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { userRoom } from '../realtime/live.js';
import { Refusal } from '../base/refusal.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { announceTrip } from '../trips/announce.js';
import { messages } from './tables.js';

const MESSAGES_SHOWN = 500;

/** The latest messages that match, oldest first. */
export const readMessages = async ({ db }, ...conditions) =>
  (
    await db
      .select()
      .from(messages)
      .where(and(...conditions))
      .orderBy(desc(messages.number))
      .limit(MESSAGES_SHOWN)
  ).reverse();

/** After a reassignment, the new driver does not read what the rider told the former one. */
export async function readChat(service, user, tripId) {
  await findTrip(service, tripId, user);
  const tookPart = or(eq(messages.senderId, user.id), eq(messages.recipientId, user.id));
  return readMessages(
    service,
    eq(messages.tripId, tripId),
    user.role === 'driver' ? tookPart : undefined,
  );
}

export const sendChat = (service, user, tripId, { id, body = '', quickReply }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId, user);
    if (!WITH_DRIVER.includes(trip.status)) throw new Refusal('chat_closed');
    const recipientId = user.id === trip.riderId ? trip.driverId : trip.riderId;
    tx.afterCommit(({ live }) =>
      live.to([user.id, recipientId].map(userRoom), 'message', { tripId }),
    );
    announceTrip(tx, trip);
    const message = {
      id,
      tripId,
      senderId: user.id,
      recipientId,
      body,
      quickReply,
      sentAt: tx.clock.now(),
    };
    return insertOnce(tx.db, messages, message);
  });

export async function markChatRead(service, user, tripId) {
  await findTrip(service, tripId, user);
  await service.db
    .update(messages)
    .set({ read: true })
    .where(and(eq(messages.tripId, tripId), eq(messages.recipientId, user.id)));
}
