import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { MINUTE } from '#rules/time.js';
import { describePosition, searchAddresses } from '../../services/booking';

/** Shorter than the gap between two letters of a thumb, longer than that of a fast typist. */
const PAUSE_MS = 100;

const carriesOn = (q, before) =>
  Boolean(q && before) && (q.startsWith(before) || before.startsWith(q));

/**
 * Type-ahead. Each text is a query of its own, so a late answer can never replace a newer one.
 * While a word is being typed on, the last list stays until the next, and `current` tells them apart.
 */
export function useAddressSearch(text, near) {
  const { language } = useTranslation().i18n;
  const [q] = useDebounce(text.trim(), PAUSE_MS);
  const query = useQuery({
    queryKey: ['addresses', q, near?.lat, near?.lng, language],
    queryFn: ({ signal }) => searchAddresses(q, near, signal),
    enabled: q !== '',
    placeholderData: (last, lastQuery) => (carriesOn(q, lastQuery?.queryKey[1]) ? last : undefined),
    staleTime: 5 * MINUTE,
  });
  return { ...query, current: q === text.trim() && query.isSuccess && !query.isPlaceholderData };
}

/** The address of a position, and whether we serve it. */
export function useAddressAt(position) {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ['addressAt', position?.lat, position?.lng, language],
    queryFn: ({ signal }) => describePosition(position, signal),
    enabled: Boolean(position),
    staleTime: Infinity,
  });
}
