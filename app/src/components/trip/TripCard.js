import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { netPriceOf } from '#rules/payments.js';
import { tripFacts } from '#rules/tripFacts.js';
import { spacing } from '../../constants';
import { formatKm, formatMoney } from '../../utils/format';
import { trueStatus } from '../../utils/headline';
import { alpineTimeText } from '../../utils/tripDetails';
import { Card, Row, Text, Touchable } from '../common';
import { RouteEnds } from './RouteEnds';
import { StatusBadge } from './StatusBadge';

/** `children` sit under the part that is tapped, so they may hold buttons of their own. */
export function TripCard({ trip, onPress, selected, caption, children }) {
  const { t } = useTranslation();
  const price = netPriceOf(trip);
  const { at, distanceKm } = tripFacts(trip);
  const details = [
    t(`vehicleClass.${trip.vehicleClass}`),
    distanceKm && formatKm(distanceKm),
    trip.passenger?.name,
  ];
  return (
    <Card selected={selected}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row spread wrap gap="sm">
          <Text variant="strong">{alpineTimeText(at)}</Text>
          <StatusBadge status={trueStatus(trip)} />
        </Row>
        {caption && (
          <Text variant="smallStrong" color="textMuted">
            {caption}
          </Text>
        )}
        <RouteEnds compact from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
        <Row spread wrap gap="sm">
          <Text variant="small" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Text variant={price ? 'heading' : 'small'} color={price ? 'text' : 'textMuted'}>
            {price ? formatMoney(price) : t('trip.noCharge')}
          </Text>
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
