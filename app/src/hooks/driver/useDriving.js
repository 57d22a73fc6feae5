import { DRIVER_STEPS, hasEnded, WITH_DRIVER } from '#rules/tripStates.js';
import { fetchEarnings } from '../../services/driving';
import { useDuty } from '../../store/duty';
import { usePagedQuery } from '../common/usePagedQuery';
import { tripListKey, useTrip, useTrips } from '../trip/useTrips';

/** The trip as the driver has left it: with the taps that the server has yet to hear. */
function withTaps(trip, taps) {
  const last = taps.findLast(({ tripId }) => tripId === trip.id);
  const ahead = last && DRIVER_STEPS.indexOf(last.status) > DRIVER_STEPS.indexOf(trip.status);
  return ahead && !hasEnded(trip.status) ? { ...trip, status: last.status, unsent: true } : trip;
}

export function useDriverTrip(id) {
  const query = useTrip(id);
  const taps = useDuty((duty) => duty.taps);
  return { ...query, data: query.data && withTaps(query.data, taps) };
}

/** The driver's trips that have not ended, soonest first, and the one `underWay` among them. */
export function useAssignedTrips() {
  const query = useTrips('upcoming');
  const taps = useDuty((duty) => duty.taps);
  const data = query.data?.map((trip) => withTaps(trip, taps));
  return { ...query, data, underWay: data?.find(({ status }) => WITH_DRIVER.includes(status)) };
}

export const useEarnings = () =>
  usePagedQuery({
    queryKey: tripListKey('earnings'),
    field: 'weeks',
    fetchPage: fetchEarnings,
    meta: { persist: true },
  });
