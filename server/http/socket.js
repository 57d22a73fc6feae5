import { createAdapter } from '@socket.io/postgres-adapter';
import { findSessionUsers, sessionRoom } from '../accounts/sessions.js';
import { findSharedTrip } from '../tracking/share.js';
import { OPERATORS, shareRoom, userRoom } from '../realtime/live.js';

async function roomsFor(service, { token, shareToken }) {
  if (shareToken) {
    const trip = await findSharedTrip(service, shareToken);
    return trip && [shareRoom(trip.id)];
  }
  const [user] = await findSessionUsers(service, [token]);
  if (!user) return null;
  return [userRoom(user.id), sessionRoom(token), ...(user.role === 'operator' ? [OPERATORS] : [])];
}

export async function attachSocket(app, service) {
  const { io } = service.live;
  if (service.relayPool) {
    const errorHandler = (err) => service.log.warn({ err }, 'socket relay failed');
    service.live.relayThrough(createAdapter(service.relayPool, { errorHandler }));
  }
  io.use((socket, admit) =>
    roomsFor(service, socket.handshake.auth).then(
      (rooms) => {
        socket.data.rooms = rooms;
        admit(rooms ? undefined : new Error('signed_out'));
      },
      () => admit(new Error('server_error')),
    ),
  );
  io.on('connection', (socket) => socket.join(socket.data.rooms));
  io.attach(app.server);
  // Closing the transports, not the sockets, tells clients to reconnect: another instance may be up.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  });
}
