import { useMutation, useQuery } from '@tanstack/react-query';
import { keys, queryClient, refetch } from '../lib/queryClient';
import { cancelTrip, fetchTrip, fetchTrips, rateTrip } from '../services/history';
import { usePollInterval } from '../services/socket';
import { usePagedQuery } from './usePagedQuery';

/** Puts the server's answer to a change in the cache, so that every screen shows it at once. */
export function rememberTrip(trip) {
  // A read that left before the change would otherwise land after it.
  queryClient.cancelQueries({ queryKey: keys.trip(trip.id), exact: true });
  queryClient.setQueryData(keys.trip(trip.id), trip);
  refetch(keys.trip(trip.id));
  refetch(keys.allTrips);
}

const listedTrip = (id) =>
  ['upcoming', 'past']
    .flatMap((when) => queryClient.getQueryData(keys.trips(when))?.pages ?? [])
    .flatMap((page) => page.trips)
    .find((trip) => trip.id === id);

export function useTrip(id) {
  return useQuery({
    queryKey: keys.trip(id),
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
    queryKey: keys.trips(when),
    field: 'trips',
    fetchPage: (cursor) => fetchTrips(when, cursor),
    meta: { persist: true },
  });

export const useCancelTrip = (id) =>
  useMutation({ mutationFn: (terms) => cancelTrip(id, terms), onSuccess: rememberTrip });

export const useRateTrip = (id) =>
  useMutation({ mutationFn: (rating) => rateTrip(id, rating), onSuccess: rememberTrip });
