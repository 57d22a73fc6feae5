import { useQuery } from '@tanstack/react-query';
import { keepUnused } from '../../lib/queryClient';
import { addPlace, fetchPlaces, removePlace, renamePlace } from '../../services/savedPlaces';
import { useUser } from '../../store/session';
import { useWrite } from '../common/useWrite';

const placesKey = ['places'];
keepUnused(placesKey);

/** An operator, who uses the same search to change a trip, has none. */
export const usePlaces = () =>
  useQuery({
    queryKey: placesKey,
    queryFn: fetchPlaces,
    enabled: useUser()?.role !== 'operator',
    meta: { persist: true },
  });

export const useAddPlace = () => useWrite(addPlace, { stale: [placesKey] });
export const useRenamePlace = () => useWrite(renamePlace, { stale: [placesKey] });
export const useRemovePlace = () => useWrite(removePlace, { stale: [placesKey] });
