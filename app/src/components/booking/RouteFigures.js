import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bookedMinutes } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { colors, radius, shadows, spacing } from '../../constants';
import { useNow } from '../../hooks/common/useNow';
import { formatKm, formatMinutes, formatClock } from '../../utils/format';
import { Row, Skeleton, Text } from '../common';

/** Distance, duration and arrival. For a trip now, the arrival counts the wait for the car. */
export function RouteFigures({ quote, vehicleClass, floating }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE / 4);
  if (!quote) return <Skeleton width="70%" height={22} style={styles.centred} />;
  const minutes = (quote.fares[vehicleClass].waitMin ?? 0) + bookedMinutes(quote);
  const arrival = formatClock(after(quote.scheduledFor ?? now, minutes * MINUTE));
  const figures = [formatKm(quote.distanceKm), formatMinutes(bookedMinutes(quote))];
  return (
    <Row style={[styles.centred, floating && styles.floating]}>
      <Text variant={floating ? 'smallStrong' : 'strong'} center>
        {[...figures, t('quote.arrival', { time: arrival })].join('  ·  ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center', maxWidth: '100%' },
  floating: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
});
