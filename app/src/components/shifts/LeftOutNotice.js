import { useTranslation } from 'react-i18next';
import { useDays } from '../../hooks/driver/useDays';
import { wayText } from '../../utils/driving';
import { formatDateTime } from '../../utils/format';
import { legsLeftOut } from '../../utils/shifts';
import { Notice } from '../common';

const MOST_NAMED = 3;

/** Names the trips that a change of hours would cost, before it is saved. */
export function LeftOutNotice({ driverId, hoursOn }) {
  const { t } = useTranslation();
  const legs = legsLeftOut(useDays(driverId).data?.days ?? [], hoursOn);
  if (legs.length === 0) return null;
  return (
    <Notice tone="warning" title={t('shifts.leftOut', { count: legs.length })}>
      {legs
        .slice(0, MOST_NAMED)
        .map(({ pickupAt, trip }) => `${formatDateTime(pickupAt)} · ${wayText(trip)}`)
        .join('\n')}
      {legs.length > MOST_NAMED && '\n…'}
    </Notice>
  );
}
