import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { formatClock } from '../../utils/format';
import { Badge } from '../common';

const SOON_MS = 15 * MINUTE;

/** When to set off for a trip that was assigned ahead. */
export function LeaveBadge({ trip: { status, leaveAt } }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE / 4);
  if (status !== 'scheduled' || !leaveAt) return null;
  const left = msBetween(now, leaveAt);
  if (left <= 0) return <Badge tone="danger" icon={AlarmClock} label={t('driverTrip.leaveNow')} />;
  return (
    <Badge
      tone={left < SOON_MS ? 'warning' : 'brand'}
      icon={AlarmClock}
      label={t('driverTrip.leaveAt', { time: formatClock(leaveAt) })}
    />
  );
}
