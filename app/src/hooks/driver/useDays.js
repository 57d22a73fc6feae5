import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#rules/time.js';
import { keepUnused } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { fetchDays } from '../../services/shifts';
import { usePollInterval } from '../../services/socket';

export const daysKey = ['days'];
staleOn(['plan', 'trip', 'roads'], daysKey);
keepUnused(daysKey);

/** A driver's reserved days. Their times follow the car, of which no event tells. */
export const useDays = (driverId) =>
  useQuery({
    queryKey: [...daysKey, driverId ?? 'own'],
    queryFn: () => fetchDays(driverId),
    refetchInterval: usePollInterval(MINUTE),
    meta: { persist: !driverId },
  });
