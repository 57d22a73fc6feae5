import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EN_ROUTE_FEE, LATE_WINDOW, lateFeeOn, riderCancellationFee } from '#rules/cancellation.js';
import { after, SECOND } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Notice } from '../common';

function termsOf(trip, now) {
  if (!trip.scheduledFor) return { kind: 'now', fee: EN_ROUTE_FEE };
  const fee = lateFeeOn(trip.quotedFare);
  if (riderCancellationFee(trip, now).amount === 0)
    return { kind: 'ahead', fee, until: formatDateTime(after(trip.scheduledFor, -LATE_WINDOW)) };
  return { kind: trip.movedLate ? 'moved' : 'late', fee, due: true };
}

/** What cancelling this very trip would cost, and from when. `due` once it is no longer free. */
export function useCancellationTerms(trip) {
  const { t } = useTranslation();
  const { kind, fee, until, due } = termsOf(trip, useNow(5 * SECOND));
  const values = { fee: formatMoney(fee), until };
  const title = t(due ? 'terms.due' : 'terms.free', values);
  return { due, title, body: t(`terms.${kind}`, values) };
}

export function CancellationTerms({ trip }) {
  const { due, title, body } = useCancellationTerms(trip);
  return (
    <Notice tone={due ? 'warning' : 'success'} icon={due ? undefined : ShieldCheck} title={title}>
      {body}
    </Notice>
  );
}
