import { and, eq, or } from 'drizzle-orm';
import { mayChat } from '#rules/chat.js';
import { Refusal } from '../base/refusal.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { OPERATORS, userRoom } from '../realtime/live.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { announceTrip } from '../trips/announce.js';
import { readMessages } from './messages.js';
import { messages } from './tables.js';

function roleOfSender({ fromSupport, senderId }, trip) {
  if (fromSupport) return 'operator';
  return senderId === trip.riderId ? 'rider' : 'driver';
}

/** After a reassignment, the new driver does not read what the rider told the former one. */
async function chatAsSeenBy(service, user, trip) {
  // It may hold an address or a door code, which a driver does not keep.
  if (trip.endedAt && user.role !== 'operator' && user.id !== trip.riderId) return [];
  const parties = [messages.senderId, messages.recipientId, messages.copyToId];
  const tookPart = or(...parties.map((party) => eq(party, user.id)));
  const written = await readMessages(
    service,
    eq(messages.tripId, trip.id),
    user.role === 'driver' ? tookPart : undefined,
  );
  return written.map((message) => {
    const senderRole = roleOfSender(message, trip);
    const isNamed = senderRole !== 'operator' || user.role === 'operator';
    return { ...message, senderRole, senderName: isNamed ? message.senderName : '' };
  });
}

export const readChat = async (service, user, tripId) =>
  chatAsSeenBy(service, user, await findTrip(service, tripId, user));

/** An answer to support is copied to the operator who wrote. */
function addresseesOf(user, trip, last) {
  if (user.role === 'operator') return { recipientId: trip.riderId, copyToId: trip.driverId };
  return {
    recipientId: user.id === trip.riderId ? trip.driverId : trip.riderId,
    copyToId: last?.fromSupport ? last.senderId : null,
  };
}

export const sendChat = (service, user, tripId, { id, body = '', quickReply }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId, user);
    const earlier = await chatAsSeenBy(tx, user, trip);
    if (!mayChat(user.role, trip, earlier)) throw new Refusal('chat_closed');
    const addressees = addresseesOf(
      user,
      trip,
      earlier.findLast(({ senderId }) => senderId !== user.id),
    );
    await insertOnce(tx.db, messages, {
      id,
      tripId,
      senderId: user.id,
      ...addressees,
      fromSupport: user.role === 'operator',
      body,
      quickReply,
      sentAt: tx.clock.now(),
    });
    const readers = Object.values(addressees).filter(Boolean);
    for (const readerId of readers) {
      // Every message rings, and only the latest stays on Home.
      await markTripNewsSeen(tx, tripId, ['chat_message'], readerId);
      await notify(tx, readerId, `chat_message.${user.role}`, { trip });
    }
    tx.afterCommit(({ live }) =>
      live.to([OPERATORS, ...[user.id, ...readers].map(userRoom)], 'message', { tripId }),
    );
    announceTrip(tx, trip);
    return (await chatAsSeenBy(tx, user, trip)).find((message) => message.id === id);
  });

export const markChatRead = (service, user, tripId) =>
  inTransaction(service, async (tx) => {
    await findTrip(tx, tripId, user);
    const mark = (reader, changes) =>
      tx.db
        .update(messages)
        .set(changes)
        .where(and(eq(messages.tripId, tripId), eq(reader, user.id)));
    await mark(messages.recipientId, { read: true });
    await mark(messages.copyToId, { copyRead: true });
    await markTripNewsSeen(tx, tripId, ['chat_message'], user.id);
  });
