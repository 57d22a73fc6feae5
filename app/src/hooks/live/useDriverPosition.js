import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isSilent } from '#rules/arrival.js';
import { DAY, SECOND } from '#rules/time.js';
import { keepUnused, queryClient } from '../../lib/queryClient';
import { serverNow } from '../../lib/serverClock';
import { staleOn } from '../../lib/staleness';
import { useSocketConnected, useSocketEvent } from '../../services/socket';
import { fetchDriverPosition } from '../../services/tracking';
import { afterPush, afterRead, pollEvery } from '../../utils/carNews';

const positionsKey = ['tripDriver'];
const driverPositionKey = (tripId) => [...positionsKey, tripId];
staleOn(['trip'], ({ tripId }) => driverPositionKey(tripId));
keepUnused(positionsKey);

const forgetFormerTrips = () =>
  queryClient.removeQueries({
    queryKey: positionsKey,
    predicate: (query) =>
      query.getObserversCount() === 0 && Date.now() - query.state.dataUpdatedAt > DAY,
  });

async function readPosition(tripId) {
  const known = () => queryClient.getQueryData(driverPositionKey(tripId));
  const held = known();
  if (!held) forgetFormerTrips();
  const answer = await fetchDriverPosition(tripId, held?.routeId);
  return afterRead(known(), answer, held);
}

function everySecond(check) {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/**
 * Where a trip's driver is, with the line of the leg: pushed when it can be, polled otherwise, and
 * kept on the phone for an app that is opened again without signal.
 */
export function useDriverPosition(tripId) {
  const queryKey = driverPositionKey(tripId);
  useSocketEvent('position', (pushed) => {
    if (pushed.tripId !== tripId) return;
    const position = afterPush(queryClient.getQueryData(queryKey), pushed);
    if (position) queryClient.setQueryData(queryKey, position);
    else queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  });
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => readPosition(tripId),
    enabled: Boolean(tripId),
    staleTime: 0,
    refetchInterval: pollEvery(useSocketConnected()),
    meta: { persist: true },
  });
  // Silence is judged here too, since a rider with no signal hears nothing from the server.
  const silent = useSyncExternalStore(everySecond, () => isSilent(data, serverNow()));
  return { data: silent ? { ...data, stale: true } : data, error, refetch };
}
