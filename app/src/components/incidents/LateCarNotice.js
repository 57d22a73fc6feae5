import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { ON_TIME_MIN } from '#rules/day.js';
import { carArrivedAt, carExpectedAt, dueAt, MAX_LATE_MIN, minutesLate } from '#rules/lateness.js';
import { SECOND } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { formatClock, formatMinutes } from '../../utils/format';
import { Notice } from '../common';

export function LateCarNotice({ trip, onCancel }) {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const lateMin = minutesLate(trip, now);
  if (lateMin <= ON_TIME_MIN || carArrivedAt(trip) || trip.cutOff) return null;
  const isFree = lateMin > MAX_LATE_MIN;
  const times = { due: formatClock(dueAt(trip)), expected: formatClock(carExpectedAt(trip, now)) };
  return (
    <Notice
      tone="warning"
      icon={ClockAlert}
      title={t('lateCar.title', { duration: formatMinutes(lateMin) })}
      action={isFree && { label: t('cancellation.confirmFree'), onPress: onCancel }}
    >
      {[
        t(trip.scheduledFor ? 'lateCar.booked' : 'lateCar.promised', times),
        t(isFree ? 'lateCar.free' : 'lateCar.sorry'),
      ].join(' ')}
    </Notice>
  );
}
