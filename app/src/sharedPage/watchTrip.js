import { noteServerTime } from '../lib/serverClock';
import { afterPush, afterRead, pollEvery } from '../utils/carNews';

const TIMEOUT_MS = 15_000;
const NOT_FOUND = 404;

/** Calls `onChange({ trip, offline, ended })` with all news of a shared trip, until its link ends. */
export function watchTrip(shareToken, onChange) {
  let state = {};
  let [socket, timer] = [null, null];
  let [asked, answered] = [0, 0];

  function update(change) {
    if (state.ended) return;
    onChange((state = { ...state, offline: false, ...change }));
    clearTimeout(timer);
    if (state.ended) socket?.off().disconnect();
    else timer = setTimeout(read, pollEvery(socket?.connected));
  }

  async function fetchChange() {
    const held = state.trip?.position;
    const query = held?.routeId ? `?knownRoute=${held.routeId}` : '';
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(`/shared/${shareToken}${query}`, { signal });
    const trip = await response.json();
    if (response.status === NOT_FOUND) return { trip: null, ended: true };
    if (!response.ok) return { offline: true };
    noteServerTime(Number(response.headers.get('x-server-time')));
    const position = trip.position && afterRead(state.trip?.position, trip.position, held);
    return { trip: { ...trip, position } };
  }

  async function read() {
    const number = ++asked;
    const change = await fetchChange().catch(() => ({ offline: true }));
    if (number < answered) return;
    answered = number;
    update(change);
  }

  function takePush(pushed) {
    const position = afterPush(state.trip?.position, pushed);
    if (position) update({ trip: { ...state.trip, position } });
    else read();
  }

  async function listen() {
    const { io } = await import('socket.io-client');
    if (state.ended) return;
    socket = io({ transports: ['websocket'], auth: { shareToken } }).on('position', takePush);
    for (const event of ['connect', 'disconnect', 'trip']) socket.on(event, read);
  }

  // The socket's code waits for the first answer. If it cannot be loaded, polling does the job.
  read()
    .then(listen)
    .catch(() => {});
  return () => update({ ended: true });
}
