import { Server } from 'socket.io';

export const OPERATORS = 'operators';
export const userRoom = (userId) => `user:${userId}`;
export const shareRoom = (tripId) => `share:${tripId}`;

/**
 * Pushes events to connected apps. It only makes things faster: all that it says can be read over
 * HTTP. Clients send nothing, so what they may hear is settled once, when they connect.
 */
export function createLive({ corsOrigin }) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: 4096,
    cors: corsOrigin && { origin: corsOrigin },
  });
  let isRelayed = false;

  /**
   * Acts on our own sockets at once, then has the other instances act on theirs. The adapter would
   * first wait for the database, so that events overtook each other, and a late disconnection
   * ended a socket that was opened after it.
   */
  function everywhere(name, act) {
    io.on(name, act);
    return (...args) => {
      act(...args);
      if (isRelayed) io.serverSideEmit(name, ...args);
    };
  }
  const hangUp = everywhere('hangUp', (room) => io.local.in(room).disconnectSockets(true));
  const tell = everywhere('tell', (rooms, event, payload) =>
    io.local.to(rooms).emit(event, payload),
  );
  const to = (rooms, event, payload = {}) => tell(rooms, event, payload);
  return {
    io,
    relayThrough(adapter) {
      io.adapter(adapter);
      isRelayed = true;
    },
    to,
    toUser: (userId, event, payload) => to(userRoom(userId), event, payload),
    toOperators: (event, payload) => to(OPERATORS, event, payload),
    /** Ends the connections in a room, on every instance. */
    disconnect: hangUp,
  };
}
