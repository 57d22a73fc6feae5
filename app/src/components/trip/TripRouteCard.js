import { useTranslation } from 'react-i18next';
import { tripFacts } from '#rules/tripFacts.js';
import { formatKm, formatMinutes } from '../../utils/format';
import { Card, Divider, Row, Stat } from '../common';
import { RouteEnds } from './RouteEnds';

export function TripRouteCard({ trip, children }) {
  const { t } = useTranslation();
  const { distanceKm, durationMin } = tripFacts(trip);
  return (
    <Card>
      <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} stops={trip.stops} />
      <Divider />
      <Row spread wrap>
        {distanceKm !== null && (
          <>
            <Stat label={t('trip.distance')} value={formatKm(distanceKm)} />
            <Stat label={t('trip.duration')} value={formatMinutes(durationMin)} />
          </>
        )}
        <Stat label={t('application.vehicle')} value={t(`vehicleClass.${trip.vehicleClass}`)} />
      </Row>
      {children}
    </Card>
  );
}
