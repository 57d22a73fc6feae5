import { useNavigation } from '@react-navigation/native';
import { serverNow } from '../../lib/serverClock';
import { resetDraft } from '../../store/bookingDraft';
import { draftFromTrip, scheduledSoon } from '../../utils/draft';

/**
 * Gives a function that starts a booking from an earlier trip: the same way or, with `reverse`, the
 * way back. `schedule` proposes a later time, and `confirm` goes straight to the last step.
 */
export function useBookAgain() {
  const navigation = useNavigation();
  return (trip, { reverse, schedule, confirm } = {}) => {
    const now = serverNow();
    resetDraft({
      copied: true,
      ...draftFromTrip(trip, { reverse, now }),
      ...(schedule && scheduledSoon(now)),
    });
    navigation.navigate('TripOptions');
    if (confirm) navigation.navigate('Confirm');
  };
}
