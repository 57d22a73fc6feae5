import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Card, Notice, QueryState, Screen, Text } from '../common';
import { RouteEnds } from './RouteEnds';

/** A trip in a status that is newer than this app, of which it shows only what is sure. */
export function TripOutline({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('outdated.trip')}>
      <QueryState query={query}>
        {(trip) => (
          <Card>
            <Text variant="strong">{formatDateTime(trip.pickupAt)}</Text>
            <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
          </Card>
        )}
      </QueryState>
      <Notice>{t('outdated.tripBody')}</Notice>
    </Screen>
  );
}
