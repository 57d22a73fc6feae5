import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { metresBetween } from '#rules/geo.js';
import { MINUTE } from '#rules/time.js';
import { readsMayLeave } from '../../lib/api';
import { fetchSuggestions } from '../../services/booking';
import { tripListsKey } from '../trip/useTrips';
import { useRiderPosition } from './useRiderPosition';

/** Points this close have the same resorts round them. */
const SAME_RESORTS_M = 1000;

async function suggestHere() {
  // The position has usually come by then, which spares a second call for the resorts.
  await readsMayLeave();
  const near = useRiderPosition.getState().position;
  const suggestions = await fetchSuggestions(near);
  return { ...suggestions, near: near ?? suggestions.last?.pickup };
}

/** The airports, the recent destinations and the last booking's choices, also offline. */
export function useSuggestions() {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: [...tripListsKey, 'suggestions', language],
    queryFn: suggestHere,
    staleTime: 5 * MINUTE,
    meta: { persist: true, ignoresEvents: true },
  });
}

/** The resorts nearest to a point, or the best-known ones until there is one. */
export function useNearbyResorts(near) {
  const { language } = useTranslation().i18n;
  const { data, isFetching } = useSuggestions();
  const known = Boolean(near && data?.near) && metresBetween(near, data.near) < SAME_RESORTS_M;
  const nearby = useQuery({
    queryKey: ['resorts', near?.lat, near?.lng, language],
    queryFn: async () => (await fetchSuggestions(near)).resorts,
    enabled: Boolean(near) && !known && !isFetching,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return (known ? null : nearby.data) ?? data?.resorts ?? [];
}
