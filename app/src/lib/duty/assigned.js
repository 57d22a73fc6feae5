import { hasEnded } from '#rules/tripStates.js';
import { dropLeg } from '../../hooks/driver/useDays';
import { rememberTrip, tripListKey } from '../../hooks/trip/useTrips';
import { queryClient } from '../queryClient';

/** Puts the server's answer in the driver's lists too: the signal may go before it is read again. */
export function rememberAssigned(trip) {
  queryClient.setQueryData(tripListKey('upcoming'), (list) => {
    const pages = list?.pages.map((page, index) => {
      const others = page.trips.filter(({ id }) => id !== trip.id);
      return { ...page, trips: index === 0 && !hasEnded(trip.status) ? [trip, ...others] : others };
    });
    return list && { ...list, pages };
  });
  if (hasEnded(trip.status)) dropLeg(trip.id);
  rememberTrip(trip);
}
