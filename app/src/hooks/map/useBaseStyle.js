import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useTranslation } from 'react-i18next';
import { apiUrl } from '../../config/env';
import { mapColors } from '../../constants/map';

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
    // Not through our client: a map that fails must not put the whole app offline.
    queryFn: async () =>
      (
        await axios(
          `${apiUrl}/map/style.json?language=${language}&base=${encodeURIComponent(apiUrl)}`,
        )
      ).data,
    staleTime: Infinity,
    placeholderData: (other) => other,
    refetchInterval: (query) => !query.state.data && RETRY_MS,
  });
  return data ?? PLAIN_STYLE;
}
