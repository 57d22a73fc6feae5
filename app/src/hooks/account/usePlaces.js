import { useQuery } from '@tanstack/react-query';
import { keepUnused } from '../../lib/queryClient';
import { addPlace, fetchPlaces, removePlace, renamePlace } from '../../services/savedPlaces';
import { useWrite } from '../common/useWrite';

const placesKey = ['places'];
keepUnused(placesKey);

export const usePlaces = () =>
  useQuery({ queryKey: placesKey, queryFn: fetchPlaces, meta: { persist: true } });

export const useAddPlace = () => useWrite(addPlace, { stale: [placesKey] });
export const useRenamePlace = () => useWrite(renamePlace, { stale: [placesKey] });
export const useRemovePlace = () => useWrite(removePlace, { stale: [placesKey] });
