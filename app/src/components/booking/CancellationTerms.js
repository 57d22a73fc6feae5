import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  EN_ROUTE_FEE,
  freeUntil,
  lateFeeOn,
  ourFailure,
  riderCancellationFee,
} from '#rules/cancellation.js';
import { SECOND } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Notice } from '../common';

function termsOf(trip, now) {
  const failure = ourFailure(trip, now);
  if (failure) return { kind: failure, fee: 0 };
  if (!trip.scheduledFor) return { kind: 'now', fee: EN_ROUTE_FEE };
  const { amount } = riderCancellationFee(trip, now);
  if (amount > 0)
    return { kind: amount === trip.keptFee ? 'moved' : 'late', fee: amount, due: true };
  const kind = trip.keptFreeUntil ? 'kept' : 'ahead';
  return { kind, fee: lateFeeOn(trip.quotedFare), until: formatDateTime(freeUntil(trip)) };
}

/** What cancelling this very trip would cost, and from when. `due` once it is no longer free. */
export function useCancellationTerms(trip) {
  const { t } = useTranslation();
  const { kind, fee, until, due } = termsOf(trip, useNow(5 * SECOND));
  const values = { fee: formatMoney(fee), until };
  const title = t(due ? 'cancellation.terms.due' : 'cancellation.terms.free', values);
  return { due, title, body: t(`cancellation.terms.${kind}`, values) };
}

export function CancellationTerms({ trip }) {
  const { due, title, body } = useCancellationTerms(trip);
  return (
    <Notice tone={due ? 'warning' : 'success'} icon={due ? undefined : ShieldCheck} title={title}>
      {body}
    </Notice>
  );
}
