import { useTranslation } from 'react-i18next';
import { formatKm, formatMinutes } from '../../utils/format';
import { Card, Divider, Row, Stat } from '../common';
import { RouteEnds } from './RouteEnds';

export function TripRouteCard({ trip, children }) {
  const { t } = useTranslation();
  const { distanceKm, durationMin } = trip.driven ?? trip;
  return (
    <Card>
      <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
      <Divider />
      <Row spread wrap>
        <Stat label={t('trip.distance')} value={formatKm(distanceKm)} />
        <Stat label={t('trip.duration')} value={formatMinutes(durationMin)} />
        <Stat label={t('application.vehicle')} value={t(`vehicleClass.${trip.vehicleClass}`)} />
      </Row>
      {children}
    </Card>
  );
}
