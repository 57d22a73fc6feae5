import { useTranslation } from 'react-i18next';
import { Card, Notice, QueryState, Screen, Text } from '../../components/common';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { useTrip } from '../../hooks/trip/useTrips';
import { useFollowTrip } from '../../navigation/tripRoute';
import { formatDateTime } from '../../utils/format';

/** A rider's trip in a status that is newer than this app, of which it shows only what is sure. */
export function TripOutlineScreen({ route }) {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  useFollowTrip(query.data);
  return (
    <Screen title={t('outdated.trip')}>
      <QueryState query={query}>
        {(trip) => (
          <Card>
            <Text variant="strong">{formatDateTime(trip.pickupAt)}</Text>
            <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
          </Card>
        )}
      </QueryState>
      <Notice>{t('outdated.tripBody')}</Notice>
    </Screen>
  );
}
