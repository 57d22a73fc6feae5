import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { UNDER_WAY } from '#rules/tripStates.js';
import { tripRoute } from '../../navigation/tripRoute';

export const tripUnderWay = (trips) => trips?.find(({ status }) => UNDER_WAY.includes(status));

/** Returns to the rider's own trip under way, once, when the app opens, also offline. */
export function useResumeTrip({ data, isFetchedAfterMount, isFetching }) {
  const navigation = useNavigation();
  const decided = useRef(false);
  const settled = isFetchedAfterMount && !isFetching;
  useEffect(() => {
    if (decided.current || !settled) return;
    decided.current = true;
    const trip = tripUnderWay(data?.filter(({ passenger }) => !passenger));
    if (trip && navigation.isFocused()) navigation.navigate(...tripRoute(trip, 'rider'));
  }, [data, navigation, settled]);
}
