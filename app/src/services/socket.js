import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { create } from 'zustand';
import { apiUrl } from '../config/env';
import { holdReads } from '../lib/api';
import { rereadAfter, rereadAll } from '../lib/staleness';
import { readToken } from '../lib/token';

const POLL_MS = 5000;
const LONGEST_HOLD_MS = 2000;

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

/** Set while the first reads wait for the socket. */
let releaseReads = null;

function stopHoldingReads() {
  releaseReads?.();
  releaseReads = null;
}

socket.on('connect_error', stopHoldingReads);
socket.on('connect', () => {
  useSocketConnected.setState(true, true);
  if (!releaseReads) rereadAll();
  stopHoldingReads();
});

/** What is read before the socket listens must be read again, so the first reads wait for it. */
export function keepSocketOpen() {
  holdReads(new Promise((resolve) => (releaseReads = resolve)));
  const patience = setTimeout(stopHoldingReads, LONGEST_HOLD_MS);
  socket.connect();
  // Socket.IO reconnects after a lost link, but not after the server has turned it away.
  const timer = setInterval(() => socket.active || socket.connect(), POLL_MS);
  return () => {
    clearTimeout(patience);
    clearInterval(timer);
    stopHoldingReads();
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
