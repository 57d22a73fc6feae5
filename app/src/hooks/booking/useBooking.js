import { useDraft } from '../../store/bookingDraft';
import { withGuesses } from '../../utils/draft';
import { useAddressAt } from './useAddressSearch';
import { useRiderPosition } from './useRiderPosition';
import { useSuggestions } from './useSuggestions';

/** Beyond this, the position may be in the wrong street. */
const SURE_WITHIN_M = 100;

/** Where the rider stands. `status` is that of the position, or `outside` the service area. */
export function useHere() {
  const { status, position } = useRiderPosition();
  const address = useAddressAt(position);
  if (!position) return { status, place: null };
  if (!address.data) return { status: address.isError ? 'unavailable' : 'locating', place: null };
  if (!address.data.served) return { status: 'outside', place: null };
  return { status, place: { ...address.data, rough: position.accuracy > SURE_WITHIN_M } };
}

/** The trip as it would be booked: the rider's choices, and our guesses for the rest. */
export function useBooking() {
  const draft = useDraft();
  const last = useSuggestions().data?.last;
  const { status, place } = useHere();
  // Without permission the pickup stays empty, so that a stale address is never booked unseen.
  const remembered = status === 'outside' || status === 'unavailable' ? last?.pickup : null;
  return withGuesses(draft, { last, pickup: place ?? remembered });
}
