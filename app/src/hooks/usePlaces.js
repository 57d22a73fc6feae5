import { useQuery } from '@tanstack/react-query';
import { keys } from '../lib/queryClient';
import { addPlace, fetchPlaces, removePlace, renamePlace } from '../services/savedPlaces';
import { useChange } from './useChange';

export const usePlaces = () =>
  useQuery({ queryKey: keys.places, queryFn: fetchPlaces, meta: { persist: true } });

export const useAddPlace = () => useChange(addPlace, keys.places);
export const useRenamePlace = () => useChange(renamePlace, keys.places);
export const useRemovePlace = () => useChange(removePlace, keys.places);
