import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { mapColors } from '../constants/map';
import { api } from '../lib/api';

const RETRY_MS = 30_000;

/** A map with no style cannot even be moved, so this one stands in until the real one comes. */
const PLAIN_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': mapColors.ground } }],
};

/** The style of the base map that our server draws from the region's data. */
export function useBaseStyle() {
  const { language } = useTranslation().i18n;
  const { data } = useQuery({
    queryKey: ['mapStyle', language],
    queryFn: () => api.get('/map/style.json', { params: { language } }),
    staleTime: Infinity,
    placeholderData: (other) => other,
    refetchInterval: (query) => !query.state.data && RETRY_MS,
  });
  return data ?? PLAIN_STYLE;
}
