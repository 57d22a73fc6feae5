import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { announceOffers } from '../../lib/duty/alerts';
import { rememberAssigned } from '../../lib/duty/assigned';
import { queryClient, refetch } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { acceptOffer, declineOffer, fetchOffers } from '../../services/driving';
import { usePollInterval } from '../../services/socket';
import { useUser } from '../../store/session';
import { useWrite } from '../common/useWrite';
import { daysKey } from './useDays';

export const offersKey = ['offers'];
staleOn(['offers'], offersKey);

/** A driver has one offer at a time, or none. */
export function useOffer() {
  const { data: offers } = useQuery({
    queryKey: offersKey,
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
  await queryClient.cancelQueries({ queryKey: offersKey });
  queryClient.setQueryData(offersKey, (offers) => offers?.filter((offer) => offer.id !== id));
  refetch(offersKey);
}

/** The callbacks are the mutation's own, since the card may have gone before the answer comes. */
export const useAcceptOffer = ({ id }, { onAccepted, onGone }) =>
  useWrite(() => acceptOffer(id), {
    onSuccess(trip) {
      rememberAssigned(trip);
      refetch(daysKey);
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
  useWrite(() => declineOffer(id), { onSuccess: () => dropOffer(id) });
