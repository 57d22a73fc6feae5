import { useQuery } from '@tanstack/react-query';
import { createShareLink } from '../../services/tracking';

/** One link serves the whole trip, so it is asked for once. */
export const useShareLink = (tripId) =>
  useQuery({
    queryKey: ['shareLink', tripId],
    queryFn: () => createShareLink(tripId),
    staleTime: Infinity,
  });
