import { useTranslation } from 'react-i18next';
import { reasonText } from '#rules/reasons.js';
import { formatClock } from '../../utils/format';
import { Notice } from '../common';

/** Who cancelled a trip, why, and why it did or did not cost anything. */
export function EndingNotice({ trip }) {
  const { t, i18n } = useTranslation();
  if (trip.status !== 'cancelled') return null;
  const reason = reasonText(trip.cancelReason, i18n.language);
  const sentences = [
    trip.noShow &&
      t('ending.waited', {
        from: formatClock(trip.reachedAt ?? trip.arrivedAt),
        until: formatClock(trip.endedAt),
      }),
    reason && t('ending.reason', { reason }),
    trip.cancelFee > 0 ? t(`cancellation.because.${trip.cancelFeeReason}`) : t('ending.free'),
  ];
  return (
    <Notice
      tone="neutral"
      title={t(trip.noShow ? 'ending.noShow' : `ending.by.${trip.cancelledBy}`)}
    >
      {sentences.filter(Boolean).join('\n')}
    </Notice>
  );
}
