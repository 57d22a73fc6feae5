import { useTrip } from '../../hooks/trip/useTrips';
import { useFollowTrip } from '../../navigation/tripRoute';
import { QueryState, Screen, SkeletonCards } from '../common';

const SKELETON = <SkeletonCards count={2} />;

export const TripPending = ({ query }) => (
  <Screen>
    <QueryState query={query} skeleton={SKELETON}>
      {() => SKELETON}
    </QueryState>
  </Screen>
);

/** Draws a trip while it is in one of `statuses`, then hands over to the screen for its next. */
export function TripGate({ tripId, statuses, children }) {
  const query = useTrip(tripId);
  useFollowTrip(query.data);
  const shown = statuses.includes(query.data?.status);
  return shown ? children(query.data) : <TripPending query={query} />;
}
