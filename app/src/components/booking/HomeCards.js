import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { endsOf, isRoundTrip, shortName } from '../../utils/draft';
import { trueStatus } from '../../utils/headline';
import { alpineTimeText } from '../../utils/tripDetails';
import { IconButton, ListRow, Row, Stack, Text, Touchable } from '../common';
import { EndDot } from './EndDot';

export function PickupCard({ pickup, locating, onPress }) {
  const { t } = useTranslation();
  const prompt = t(locating ? 'home.locating' : 'search.pickupPrompt');
  return (
    <Touchable onPress={onPress} style={styles.pickup}>
      <EndDot end="pickup" />
      <Stack gap="none" grow>
        <Text variant="label" color="textMuted">
          {t('search.pickup')}
        </Text>
        <Text variant="strong" color={pickup ? 'text' : 'textFaint'} numberOfLines={1}>
          {pickup?.address ?? prompt}
        </Text>
      </Stack>
      <Pencil size={sizes.iconSmall} color={colors.textMuted} />
    </Touchable>
  );
}

export function WhereTo({ onPress, onSchedule }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.whereTo}>
      <Touchable onPress={onPress} style={styles.question}>
        <Search size={sizes.iconLarge} color={colors.brand} />
        <Text variant="screenTitle">{t('search.dropPrompt')}</Text>
      </Touchable>
      <IconButton icon={CalendarClock} label={t('home.schedule')} onPress={onSchedule} />
    </Row>
  );
}

function describeNext(trip, t) {
  if (trip.cutOff) return { icon: TrafficCone, tone: 'warning', title: t('booked.trouble.cutOff') };
  if (trip.needsCard) return { icon: CreditCard, tone: 'warning', title: t('booked.needsCard') };
  if (trip.status === 'scheduled')
    return { icon: CalendarClock, title: alpineTimeText(trip.pickupAt) };
  return { icon: CarFront, tone: 'success', title: t(`status.${trueStatus(trip)}`) };
}

export function NextTrip({ trip, onPress }) {
  const { t } = useTranslation();
  const ends = endsOf(trip);
  const place = shortName(isRoundTrip(ends) ? trip.stops[0] : ends.drop);
  return (
    <ListRow
      chevron
      {...describeNext(trip, t)}
      subtitle={[trip.passenger?.name, t('home.tripTo', { place })].filter(Boolean).join(' · ')}
      onPress={onPress}
      style={styles.next}
    />
  );
}

const styles = StyleSheet.create({
  pickup: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  whereTo: { paddingRight: spacing.sm, borderRadius: radius.xxl, backgroundColor: colors.fill },
  question: {
    flex: 1,
    minHeight: sizes.touch + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
  },
  next: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: sizes.outline,
    borderColor: colors.hairline,
  },
});
