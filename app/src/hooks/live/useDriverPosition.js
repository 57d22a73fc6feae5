import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { FIX_INTERVAL, STALE_AFTER } from '#rules/limits.js';
import { msBetween, SECOND } from '#rules/time.js';
import { queryClient, refetch } from '../../lib/queryClient';
import { serverNow } from '../../lib/serverClock';
import { staleOn } from '../../lib/staleness';
import { useSocketConnected, useSocketEvent } from '../../services/socket';
import { fetchDriverPosition, fetchSharedTrip, openSharedSocket } from '../../services/tracking';

const driverPositionKey = (tripId) => ['tripDriver', tripId];
staleOn(['trip'], ({ tripId }) => driverPositionKey(tripId));

/** A socket can die unnoticed. Each push restarts this wait, so a healthy one causes no call. */
const SILENT_SOCKET_MS = 3 * FIX_INTERVAL;

const pollEvery = (connected) => (connected ? SILENT_SOCKET_MS : FIX_INTERVAL);

const isOlder = (position, than) =>
  position.routeId === than?.routeId && msBetween(than.updatedAt, position.updatedAt) < 0;

/** Reads over HTTP, but keeps a fix that the socket brought while the answer was on its way. */
const readInto = (queryKey, read) => async () => {
  const answer = await read();
  const known = queryClient.getQueryData(queryKey);
  return known && answer.updatedAt && isOlder(answer, known) ? known : answer;
};

/** A push carries no line, so one for another route is fetched together with that route. */
function applyPush(queryKey, position) {
  const known = queryClient.getQueryData(queryKey);
  if (!known || known.routeId !== position.routeId) {
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  } else if (!isOlder(position, known)) {
    queryClient.setQueryData(queryKey, { ...known, ...position });
  }
}

function everySecond(check) {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/** Silence is judged here too, since a rider with no signal hears nothing from the server. */
function useWithStaleness({ data, error, refetch: retry }) {
  const isSilent = () =>
    Boolean(data?.updatedAt) && msBetween(data.updatedAt, serverNow()) > STALE_AFTER;
  const silent = useSyncExternalStore(everySecond, isSilent);
  return { data: silent ? { ...data, stale: true } : data, error, refetch: retry };
}

/** Where a trip's driver is, with the line of the leg: pushed when it can be, polled otherwise. */
export function useDriverPosition(tripId) {
  const queryKey = driverPositionKey(tripId);
  useSocketEvent('position', (position) => {
    if (position.tripId === tripId) applyPush(queryKey, position);
  });
  return useWithStaleness(
    useQuery({
      queryKey,
      queryFn: readInto(queryKey, () => fetchDriverPosition(tripId)),
      enabled: Boolean(tripId),
      staleTime: 0,
      refetchInterval: pollEvery(useSocketConnected()),
    }),
  );
}

const sharedKey = (token) => ['sharedTrip', token];

/** The same for the holder of a link, with the trip's `status` and `goal`. It ends in a 404. */
export function useSharedTrip(token) {
  const [connected, setConnected] = useState(false);
  const query = useWithStaleness(
    useQuery({
      queryKey: sharedKey(token),
      queryFn: readInto(sharedKey(token), async () => {
        const { position, ...trip } = await fetchSharedTrip(token);
        return { ...position, ...trip };
      }),
      refetchInterval: ({ state }) => state.error?.status !== 404 && pollEvery(connected),
    }),
  );
  const hasEnded = query.error?.status === 404;

  useEffect(() => {
    if (hasEnded) return undefined;
    const queryKey = sharedKey(token);
    const socket = openSharedSocket(token);
    const reread = () => refetch(queryKey);
    for (const event of ['connect', 'disconnect']) {
      socket.on(event, () => setConnected(socket.connected)).on(event, reread);
    }
    socket.on('trip', reread).on('position', (position) => applyPush(queryKey, position));
    return () => void socket.off().disconnect();
  }, [token, hasEnded]);

  return { ...query, hasEnded };
}
