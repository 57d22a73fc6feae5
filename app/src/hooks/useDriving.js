import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DRIVER_STEPS, hasEnded, WITH_DRIVER } from '#rules/tripStates.js';
import { announceOffers } from '../lib/duty/alerts';
import { rememberAssigned } from '../lib/duty/assigned';
import { keys, queryClient, refetch } from '../lib/queryClient';
import { acceptOffer, declineOffer, fetchEarnings, fetchOffers } from '../services/driving';
import { usePollInterval } from '../services/socket';
import { useDuty } from '../store/duty';
import { useUser } from '../store/session';
import { usePagedQuery } from './usePagedQuery';
import { useTrip, useTrips } from './useTrips';

/** The trip as the driver has left it: with the taps that the server has yet to hear. */
function withTaps(trip, taps) {
  const last = taps.findLast(({ tripId }) => tripId === trip.id);
  const ahead = last && DRIVER_STEPS.indexOf(last.status) > DRIVER_STEPS.indexOf(trip.status);
  return ahead && !hasEnded(trip.status) ? { ...trip, status: last.status, unsent: true } : trip;
}

export function useDriverTrip(id) {
  const query = useTrip(id);
  const taps = useDuty((duty) => duty.taps);
  return { ...query, data: query.data && withTaps(query.data, taps) };
}

/** The driver's trips that have not ended, soonest first, and the one `underWay` among them. */
export function useAssignedTrips() {
  const query = useTrips('upcoming');
  const taps = useDuty((duty) => duty.taps);
  const data = query.data?.map((trip) => withTaps(trip, taps));
  return { ...query, data, underWay: data?.find(({ status }) => WITH_DRIVER.includes(status)) };
}

export const useEarnings = () =>
  usePagedQuery({
    queryKey: keys.trips('earnings'),
    field: 'weeks',
    fetchPage: fetchEarnings,
    meta: { persist: true },
  });

/** A driver has one offer at a time, or none. */
export function useOffer() {
  const { data: offers } = useQuery({
    queryKey: keys.offers,
    queryFn: fetchOffers,
    enabled: useUser()?.driverStatus === 'approved',
    refetchInterval: usePollInterval(),
  });
  useEffect(() => {
    if (offers) announceOffers(offers);
  }, [offers]);
  return offers?.[0];
}

async function dropOffer(id) {
  await queryClient.cancelQueries({ queryKey: keys.offers });
  queryClient.setQueryData(keys.offers, (offers) => offers?.filter((offer) => offer.id !== id));
  refetch(keys.offers);
}

/** The callbacks are the mutation's own, since the card may have gone before the answer comes. */
export const useAcceptOffer = ({ id }, { onAccepted, onGone }) =>
  useMutation({
    mutationFn: () => acceptOffer(id),
    onSuccess(trip) {
      rememberAssigned(trip);
      onAccepted(trip);
      return dropOffer(id);
    },
    onError(error) {
      if (!error.refused) return undefined;
      onGone(error);
      return dropOffer(id);
    },
  });

export const useDeclineOffer = ({ id }) =>
  useMutation({ mutationFn: () => declineOffer(id), onSuccess: () => dropOffer(id) });
