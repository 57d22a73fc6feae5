import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAtPickup } from '#rules/arrival.js';
import { ON_TIME_MIN } from '#rules/day.js';
import { minutesLate } from '#rules/lateness.js';
import { MINUTE, msBetween, SECOND } from '#rules/time.js';
import { sizes } from '../../constants';
import { useNow } from '../../hooks/common/useNow';
import { formatClock, formatMinutes } from '../../utils/format';
import { alpineTimeText } from '../../utils/tripDetails';
import { Badge, IconButton, Row, Stack, Text } from '../common';

function headline({ trip, goal, etaMin }, t) {
  if (trip.status === 'scheduled') return alpineTimeText(trip.pickupAt);
  if (isAtPickup(trip)) return t('driverTrip.waiting');
  if (goal.staying) return t('driverTrip.stayUntil', { time: formatClock(goal.until) });
  const words = Number.isFinite(etaMin) ? 'eta' : 'goal';
  return t(`driverTrip.${words}.${goal.kind}`, {
    duration: formatMinutes(Math.max(1, etaMin ?? 0)),
    number: goal.index + 1,
    total: trip.stops?.length,
  });
}

/** The booked time, and by how much the car is behind it or a stay has run over. */
function Timing({ trip, goal }) {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const lateMin = isAtPickup(trip) ? 0 : minutesLate(trip, now);
  const overMin = goal.staying ? Math.floor(msBetween(goal.until, now) / MINUTE) : 0;
  const badges = [
    trip.scheduledFor &&
      trip.status !== 'scheduled' && {
        tone: 'brand',
        icon: CalendarClock,
        label: t('offer.bookedFor', { time: alpineTimeText(trip.scheduledFor) }),
      },
    lateMin > ON_TIME_MIN && {
      tone: 'danger',
      label: t('days.late', { duration: formatMinutes(lateMin) }),
    },
    overMin > 0 && {
      tone: 'warning',
      label: t('driverTrip.overstay', { duration: formatMinutes(overMin) }),
    },
  ].filter(Boolean);
  if (badges.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {badges.map((badge) => (
        <Badge key={badge.tone} {...badge} />
      ))}
    </Row>
  );
}

/** Where the driver is heading and how long it will take, readable at a glance. */
export function LegHeading({ onNavigate, ...leg }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row>
        <Stack gap="none" grow>
          <Text role="heading" variant="screenTitle">
            {headline(leg, t)}
          </Text>
          <Text color="textMuted" numberOfLines={2}>
            {leg.goal.address}
          </Text>
        </Stack>
        {onNavigate && (
          <IconButton
            icon={Navigation}
            variant="brand"
            label={t('driverTrip.navigate')}
            onPress={onNavigate}
            style={styles.navigate}
          />
        )}
      </Row>
      <Timing {...leg} />
    </Stack>
  );
}

const styles = StyleSheet.create({ navigate: { width: sizes.button, height: sizes.button } });
