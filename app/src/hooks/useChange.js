import { useMutation } from '@tanstack/react-query';
import { refetch } from '../lib/queryClient';

/** A write that stays pending until the queries under `staleKeys` show its effect. */
export const useChange = (mutationFn, ...staleKeys) =>
  useMutation({
    mutationFn,
    onSuccess: () => Promise.all(staleKeys.map(refetch)),
  });
