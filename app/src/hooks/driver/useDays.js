import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#rules/time.js';
import { keepUnused, queryClient, refetch } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { fetchDays } from '../../services/shifts';
import { usePollInterval } from '../../services/socket';
import { useUser } from '../../store/session';

export const daysKey = ['days'];
const daysKeyOf = (driverId = 'own') => [...daysKey, driverId];
staleOn(['plan', 'trip', 'roads'], daysKey);
keepUnused(daysKey);

const NO_DAYS = { next: null, days: [] };

/** A driver's reserved days. Only an operator gives a `driverId`. */
export function useDays(driverId) {
  const mayWork = useUser()?.driverStatus === 'approved' || Boolean(driverId);
  const queryKey = daysKeyOf(driverId);
  const hasDeparture = Boolean(queryClient.getQueryData(queryKey)?.next);
  return useQuery({
    queryKey,
    queryFn: () => fetchDays(driverId),
    enabled: mayWork,
    // The copy from before a suspension must not go on ringing.
    select: (data) => (mayWork ? data : NO_DAYS),
    // No event tells when slower roads move a time to leave.
    refetchInterval: usePollInterval(hasDeparture && MINUTE),
    meta: { persist: !driverId },
  });
}

export function refreshTimesToLeave() {
  if (queryClient.getQueryData(daysKeyOf())?.days.length !== 0) refetch(daysKeyOf());
}

export const dropLeg = (tripId) =>
  queryClient.setQueryData(daysKeyOf(), (data) => {
    const without = (day) => ({ ...day, legs: day.legs.filter((leg) => leg.tripId !== tripId) });
    return data && { ...data, days: data.days.map(without) };
  });
