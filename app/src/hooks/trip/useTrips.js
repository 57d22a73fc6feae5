import { useQuery } from '@tanstack/react-query';
import { keepUnused, queryClient, refetch, refetchWhere } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { postCancellation, fetchTrip, fetchTrips, rateTrip } from '../../services/trips';
import { usePollInterval, useSocketConnected } from '../../services/socket';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWrite } from '../common/useWrite';

export const tripKey = (id) => ['trip', id];
/** Whatever is drawn from several trips lies under this key. */
export const tripListsKey = ['trips'];
export const tripListKey = (name) => [...tripListsKey, name];
staleOn(['trip', 'message'], ({ tripId }) => tripKey(tripId));
staleOn(['trip', 'roads'], tripListsKey);
keepUnused(['trip']);
keepUnused(tripListsKey);

/** Puts the server's answer to a change in the cache, so that every screen shows it at once. */
export function rememberTrip(trip) {
  // A read that left before the change would otherwise land after it.
  queryClient.cancelQueries({ queryKey: tripKey(trip.id), exact: true });
  queryClient.setQueryData(tripKey(trip.id), trip);
  refetch(tripKey(trip.id));
  // The socket tells of the same change, and has usually started the read already.
  const toldBySocket = useSocketConnected.getState();
  refetchWhere({ queryKey: tripListsKey, ...(toldBySocket && { fetchStatus: 'idle' }) });
}

const listedTrip = (id) =>
  ['upcoming', 'past']
    .flatMap((when) => queryClient.getQueryData(tripListKey(when))?.pages ?? [])
    .flatMap((page) => page.trips)
    .find((trip) => trip.id === id);

export function useTrip(id) {
  return useQuery({
    queryKey: tripKey(id),
    queryFn: () => fetchTrip(id),
    enabled: Boolean(id),
    // A trip opened from a list shows at once, also offline, and is then read afresh.
    initialData: () => listedTrip(id),
    initialDataUpdatedAt: 0,
    refetchInterval: usePollInterval(),
    meta: { persist: true },
  });
}

export const useTrips = (when) =>
  usePagedQuery({
    queryKey: tripListKey(when),
    field: 'trips',
    fetchPage: (cursor) => fetchTrips(when, cursor),
    meta: { persist: true },
  });

export const useCancellation = (id) =>
  useWrite((terms) => postCancellation(id, terms), { onSuccess: rememberTrip });

export const useRateTrip = (id) =>
  useWrite((rating) => rateTrip(id, rating), { onSuccess: rememberTrip });
