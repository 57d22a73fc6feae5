import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { fetchEarnings } from '../../services/driving';
import { useDuty } from '../../store/duty';
import { asDriven } from '../../utils/taps';
import { usePagedQuery } from '../common/usePagedQuery';
import { tripListKey, useTrip, useTrips } from '../trip/useTrips';

const useOwnSteps = () => useDuty(useShallow(({ taps, ride }) => ({ taps, ride })));

export function useDriverTrip(id) {
  const query = useTrip(id);
  const steps = useOwnSteps();
  const trip = steps.ride?.id === id ? steps.ride : query.data;
  return { ...query, data: trip && asDriven(trip, steps) };
}

/** The driver's trips that have not ended, soonest first, and the one `underWay` among them. */
export function useAssignedTrips() {
  const query = useTrips('upcoming');
  const steps = useOwnSteps();
  const data = useMemo(() => {
    const { ride } = steps;
    const others = query.data?.filter(({ id }) => id !== ride?.id);
    return (ride ? [ride, ...(others ?? [])] : others)?.map((trip) => asDriven(trip, steps));
  }, [query.data, steps]);
  return { ...query, data, underWay: data?.find(({ status }) => WITH_DRIVER.includes(status)) };
}

export const useEarnings = () =>
  usePagedQuery({
    queryKey: tripListKey('earnings'),
    field: 'weeks',
    fetchPage: fetchEarnings,
    meta: { persist: true },
  });
