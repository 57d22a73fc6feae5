import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { riderCancellationFee } from '#rules/cancellation.js';
import { MINUTE } from '#rules/time.js';
import { colors, radius, sizes, spacing, tones } from '../../constants';
import { useWaiting } from '../../hooks/trip/useWaiting';
import { useUser } from '../../store/session';
import { formatClock, formatMinutes, formatMoney } from '../../utils/format';
import { Row, Stack, Text } from '../common';

/** The same clock for the rider, the driver and the operator. */
export function WaitingClock({ trip }) {
  const { t } = useTranslation();
  const isRider = useUser().id === trip.riderId;
  const waiting = useWaiting(trip);
  if (!waiting) return null;
  const { from, warnAt, until, now, over } = waiting;
  const { ground, text } = tones[now < warnAt ? 'brand' : 'warning'];
  const fee = riderCancellationFee(trip, until).amount;
  const riderWords = fee > 0 ? 'wait.rider' : 'wait.riderFree';
  return (
    <Row gap="sm" style={[styles.clock, { backgroundColor: ground }]}>
      <Hourglass size={sizes.icon} color={colors[text]} />
      <Stack gap="none" grow role="status">
        <Text variant="buttonSmall" color={text}>
          {t(over ? 'wait.over' : 'wait.until', { time: formatClock(until) })}
        </Text>
        <Text variant="small" color={text}>
          {t(isRider ? riderWords : 'wait.staff', { fee: formatMoney(fee) })}
        </Text>
      </Stack>
      {now >= from && !over && (
        <Stack role="timer" gap="none" style={styles.countdown}>
          <Text variant="heading" color={text}>
            {formatMinutes(Math.ceil((until - now) / MINUTE))}
          </Text>
          <Text variant="caption" color={text}>
            {t('wait.left')}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { padding: spacing.md, borderRadius: radius.lg },
  countdown: { flexShrink: 0, alignItems: 'center' },
});
