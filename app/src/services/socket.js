import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { create } from 'zustand';
import { apiUrl } from '../config/env';
import { keys, refetch, refetchWhere } from '../lib/queryClient';
import { readToken } from '../lib/token';

const POLL_MS = 5000;
/** Many trips change at once on a busy board, and one refetch serves them all. */
const GATHER_MS = 400;

/** It only makes things faster: all that it says can also be read over HTTP. */
export const socket = io(apiUrl, {
  autoConnect: false,
  transports: ['websocket'],
  auth: async (send) => send({ token: await readToken() }),
});

export const useSocketConnected = create(() => false);

/** The socket will not tell again of a change whose read has failed. */
const missedChange = ({ data, error }) => data !== undefined && error && !error.refused;

/** The `refetchInterval` of a query that the socket keeps fresh. `whileUp` applies while it does. */
export function usePollInterval(whileUp = false) {
  const connected = useSocketConnected();
  return ({ state }) => (connected && !missedChange(state) ? whileUp : POLL_MS);
}

let gathering = null;
function refetchTripLists() {
  gathering ??= setTimeout(() => {
    gathering = null;
    refetch(keys.allTrips);
  }, GATHER_MS);
}

const STALE_AFTER_EVENT = {
  trip: ({ tripId }) => [keys.trip(tripId), keys.tripDriver(tripId)],
  offers: () => [keys.offers],
  message: ({ tripId }) => [keys.tripMessages(tripId), keys.trip(tripId)],
  thread: () => [keys.threads],
  account: () => [keys.me, keys.applications],
  roads: () => [keys.closures, keys.allTrips],
};

const FED_BY_SOCKET = new Set(
  [
    keys.notifications,
    ...Object.values(STALE_AFTER_EVENT).flatMap((staleKeys) => staleKeys({})),
  ].map(([root]) => root),
);

for (const [event, staleKeys] of Object.entries(STALE_AFTER_EVENT)) {
  socket.on(event, (payload) => staleKeys(payload).forEach(refetch));
}
socket.on('trip', refetchTripLists);
socket.on('disconnect', () => useSocketConnected.setState(false, true));
socket.on('connect', () => {
  useSocketConnected.setState(true, true);
  // Events may have been missed while it was down.
  refetchWhere({ predicate: ({ queryKey }) => FED_BY_SOCKET.has(queryKey[0]) });
});

/** Socket.IO reconnects after a lost link, but not after the server has turned it away. */
export function keepSocketOpen() {
  socket.connect();
  const timer = setInterval(() => socket.active || socket.connect(), POLL_MS);
  return () => {
    clearInterval(timer);
    socket.disconnect();
  };
}

export function useSocketEvent(name, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload) => handle(payload);
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }, [name]);
}
