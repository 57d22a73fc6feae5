import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { msBetween, SECOND } from '#rules/time.js';
import { serverNow } from '../../lib/serverClock';
import { fetchCars, requestQuote } from '../../services/booking';

const SOONEST_RENEWAL = 5 * SECOND;
const CARS_REREAD = { now: 10 * SECOND, scheduled: 30 * SECOND };

/** The price of a trip. It is kept for as long as the server honours it, then renewed. */
export function useQuote(request, passengers) {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ['quote', request, language],
    // The party is left out of the key, since it does not change the price.
    queryFn: async () => ({ ...(await requestQuote({ ...request, passengers })), passengers }),
    enabled: Boolean(request),
    gcTime: 0,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    refetchInterval: ({ state: { data, error } }) =>
      data && !error?.refused
        ? Math.max(SOONEST_RENEWAL, msBetween(serverNow(), data.expiresAt))
        : false,
  });
}

/** The quote to show. One whose renewal was refused, as when a road has closed, is void. */
export const validQuote = (query) => (query.error?.refused ? undefined : query.data);

/** The quote with its cars as they now stand: drivers come and go while a price holds. */
export function useFreshCars(quote, { passengers, changing }) {
  const every = CARS_REREAD[quote?.scheduledFor ? 'scheduled' : 'now'];
  const { data: cars } = useQuery({
    queryKey: ['cars', quote?.id, passengers],
    queryFn: () => fetchCars(quote.id, { passengers, tripId: changing?.id }),
    enabled: Boolean(quote),
    initialData: quote?.passengers === passengers ? quote?.fares : undefined,
    gcTime: 0,
    staleTime: every,
    refetchInterval: every,
  });
  return useMemo(() => {
    if (!quote || !cars) return quote;
    const fares = Object.entries(quote.fares).map(([name, fare]) => [
      name,
      { ...fare, ...cars[name] },
    ]);
    return { ...quote, fares: Object.fromEntries(fares) };
  }, [cars, quote]);
}

/**
 * Calls `send` with the quote on show. If that has expired, a new one on the same terms is sent in
 * its place. On other terms nothing is sent, and the result is null: the rider must see them first.
 */
export async function sendWithQuote(query, vehicleClass, send) {
  const shown = query.data;
  try {
    return await send(shown);
  } catch (error) {
    if (error.code !== 'quote_expired') throw error;
    const { data: renewed } = await query.refetch({ throwOnError: true });
    const sameTerms =
      renewed.fares[vehicleClass].total === shown.fares[vehicleClass].total &&
      renewed.scheduledFor === shown.scheduledFor;
    return sameTerms ? send(renewed) : null;
  }
}
