import { useQuery } from '@tanstack/react-query';
import { createShareLink, endShareLinks } from '../../services/tracking';
import { useWrite } from '../common/useWrite';

/** A new link each time that one is shown, since sharing may have been stopped in between. */
export const useShareLink = (tripId) =>
  useQuery({
    queryKey: ['shareLink', tripId],
    queryFn: () => createShareLink(tripId),
    staleTime: 'static',
    gcTime: 0,
  });

export const useStopSharing = (tripId) => useWrite(() => endShareLinks(tripId));
