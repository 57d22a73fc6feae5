import { tripKey, tripListsKey } from '../../hooks/trip/useTrips';
import { useDuty } from '../../store/duty';
import { withTap } from '../../utils/taps';
import { refetch } from '../queryClient';
import { announceRefusal } from './alerts';

/** The refusals which say that the trip is no longer the driver's to drive, by what they are told. */
const LOSSES = {
  trip_cancelled: 'trip_cancelled',
  trip_ended: 'trip_ended',
  trip_reassigned: 'reassigned',
  not_found: 'reassigned',
};

const BEFORE_START = ['driver_en_route', 'arrived'];

/** A ride that the operators know of goes on to its end, so that they get all of it. */
function rideAfter(tap, kept) {
  const { ride } = useDuty.getState();
  // The taps from before the start are refused first, and say nothing of the ride.
  if (ride?.id !== tap.tripId || BEFORE_START.includes(tap.status)) return ride;
  return kept && tap.status !== 'completed' ? { ...withTap(ride, tap), stray: true } : null;
}

/** Gives the function that takes note of a refused tap, and tells the driver once for each trip. */
export function createRefusalLog(save) {
  // The last loss that the driver was told of, even if they have since closed that notice.
  let told = null;

  return async (tap, error) => {
    const { tripId } = tap;
    [tripKey(tripId), tripListsKey].forEach(refetch);
    const kept = Boolean(error.body.kept) || useDuty.getState().reportedTripId === tripId;
    await save({ ride: rideAfter(tap, kept), ...(kept && { reportedTripId: tripId }) });

    const { refusals, taps } = useDuty.getState();
    const isOfTrip = (entry) => entry.tripId === tripId;
    const loss = LOSSES[error.code];
    // Only the answer to its last tap says whether anybody was alerted to a lost trip.
    const isNews = loss
      ? taps.findLast(isOfTrip) === tap && !(told?.tripId === tripId && told.kept === kept)
      : !refusals.some(isOfTrip);
    if (!isNews) return;
    const refusal = { tripId, code: loss ?? error.code, message: error.message, kept };
    if (loss) told = refusal;
    await save({ refusals: [...refusals.filter((other) => !isOfTrip(other)), refusal] });
    announceRefusal(refusal);
  };
}
