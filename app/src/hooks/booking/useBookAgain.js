import { useNavigation } from '@react-navigation/native';
import { serverNow } from '../../lib/serverClock';
import { resetDraft } from '../../store/bookingDraft';
import { draftFromTrip } from '../../utils/draftFromTrip';
import { scheduledSoon } from '../../utils/draftTime';

/**
 * Gives a function that starts a booking from an earlier trip: the same way or, with `reverse`, the
 * way back. `schedule` proposes a later time, and `confirm` goes straight to the last step.
 */
export function useBookAgain() {
  const navigation = useNavigation();
  return (trip, { reverse, schedule, confirm } = {}) => {
    const now = serverNow();
    const draft = draftFromTrip(trip, { reverse, now });
    resetDraft({ ...draft, ...(schedule && scheduledSoon(now, draft)) });
    navigation.navigate('TripOptions');
    if (confirm) navigation.navigate('Confirm');
  };
}
