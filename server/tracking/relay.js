import { OPERATORS, shareRoom, userRoom } from '../realtime/live.js';

/** As many as fit in one PostgreSQL notification. */
const POSITIONS_PER_MESSAGE = 14;

/**
 * Answers a function that pushes new positions to those who may follow them. Other instances are
 * sent several at a time, and each tells its own sockets.
 */
export function relayPositions({ live: { io }, pool }) {
  function tellOwnSockets(updates) {
    for (const { userIds, isShared, position } of updates) {
      io.local.to([OPERATORS, ...userIds.map(userRoom)]).emit('position', position);
      const { tripId, ...anonymous } = position;
      if (isShared) io.local.to(shareRoom(tripId)).emit('position', anonymous);
    }
  }
  io.on('positions', tellOwnSockets);

  return (news) => {
    const updates = news.map(({ driverId, trip, position }) => ({
      userIds: [trip.riderId, driverId],
      isShared: trip.isShared,
      position,
    }));
    tellOwnSockets(updates);
    for (let i = 0; pool && i < updates.length; i += POSITIONS_PER_MESSAGE) {
      io.serverSideEmit('positions', updates.slice(i, i + POSITIONS_PER_MESSAGE));
    }
  };
}
