import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { create } from 'zustand';
import { apiUrl } from '../config/env';
import { rereadAfter, rereadAll } from '../lib/staleness';
import { readToken } from '../lib/token';

const POLL_MS = 5000;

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

socket.onAny(rereadAfter);
socket.on('disconnect', () => useSocketConnected.setState(false, true));
socket.on('connect', () => {
  useSocketConnected.setState(true, true);
  rereadAll();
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
