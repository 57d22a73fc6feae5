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
  const to = (rooms, event, payload = {}) => void io.to(rooms).emit(event, payload);
  return {
    io,
    to,
    toUser: (userId, event, payload) => to(userRoom(userId), event, payload),
    toOperators: (event, payload) => to(OPERATORS, event, payload),
    /** Ends the connections in a room, on every instance. */
    disconnect: (room) => void io.in(room).disconnectSockets(true),
  };
}
