import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { useSession } from '../store/session';

const RIDER_SCREENS = {
  scheduled: 'Booked',
  searching: 'Waiting',
  no_driver: 'Waiting',
  completed: 'Receipt',
  cancelled: 'Receipt',
};

function screenFor(status, role) {
  if (role === 'operator') return 'BoardTrip';
  if (role === 'driver') return 'DriverTrip';
  return RIDER_SCREENS[status] ?? (WITH_DRIVER.includes(status) ? 'LiveTrip' : 'TripOutline');
}

/** The arguments of `navigate` that show this trip, as it now stands, to this role. */
export function tripRoute(trip, role) {
  const rodeIt = role === 'driver' && trip.riderId === useSession.getState().user?.id;
  return [rodeIt ? 'Receipt' : screenFor(trip.status, role), { tripId: trip.id }];
}

/** Replaces the rider's screen when the trip has moved on to another. */
export function useFollowTrip(trip) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const focused = useIsFocused();
  const wanted = trip ? screenFor(trip.status, 'rider') : name;
  const tripId = trip?.id;
  useEffect(() => {
    if (focused && wanted !== name) navigation.replace(wanted, { tripId });
  }, [focused, name, navigation, tripId, wanted]);
}
