import { TripOutline } from '../../components/trip/TripOutline';
import { useTrip } from '../../hooks/trip/useTrips';
import { useFollowTrip } from '../../navigation/tripRoute';

export function TripOutlineScreen({ route }) {
  const query = useTrip(route.params.tripId);
  useFollowTrip(query.data);
  return <TripOutline query={query} />;
}
