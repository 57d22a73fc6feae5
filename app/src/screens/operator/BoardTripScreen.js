import { TripFile } from '../../components/operator/TripFile';

export const BoardTripScreen = ({ route: { params } }) => (
  <TripFile key={params.tripId} tripId={params.tripId} />
);
