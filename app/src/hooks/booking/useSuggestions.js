import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchSuggestions } from '../../services/booking';
import { tripListsKey } from '../trip/useTrips';

/** The airports, the recent destinations and the last booking's choices, also offline. */
export function useSuggestions() {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: [...tripListsKey, 'suggestions', language],
    queryFn: () => fetchSuggestions(),
    meta: { persist: true },
  });
}

/** The resorts nearest to a point, or the best-known ones until there is one. */
export function useNearbyResorts(near) {
  const { language } = useTranslation().i18n;
  const anywhere = useSuggestions().data?.resorts ?? [];
  const nearby = useQuery({
    queryKey: ['resorts', near?.lat, near?.lng, language],
    queryFn: async () => (await fetchSuggestions(near)).resorts,
    enabled: Boolean(near),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return nearby.data ?? anywhere;
}
