import { useTranslation } from 'react-i18next';
import { ourFailure, riderCancellationFee } from '#rules/cancellation.js';
import { useNow } from '../../hooks/common/useNow';
import { useCancellation } from '../../hooks/trip/useTrips';
import { formatMoney } from '../../utils/format';
import { ConfirmDialog, Notice } from '../common';

function OpenDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const cancel = useCancellation(trip.id);
  const now = useNow();
  const { amount, reason } = riderCancellationFee(trip, now);
  const failure = ourFailure(trip, now);
  // Where the server has named a higher fee, that is the one to accept.
  const fee = Math.max(amount, cancel.error?.body?.fee ?? 0);
  const shown = { fee: formatMoney(fee, { exact: true }) };

  return (
    <ConfirmDialog
      visible
      danger
      title={t('cancellation.title')}
      body={fee === 0 && t(failure ? `cancellation.ours.${failure}` : 'cancellation.free')}
      confirmLabel={fee === 0 ? t('cancellation.confirmFree') : t('cancellation.confirmFee', shown)}
      cancelLabel={t('cancellation.keep')}
      loading={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate({ acceptedFee: fee }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {fee > 0 && (
        <Notice tone="warning" title={t('cancellation.fee', shown)}>
          {reason && t(`cancellation.because.${reason}`)}
        </Notice>
      )}
    </ConfirmDialog>
  );
}

/** The rider's cancellation, which is never charged more than the fee that it shows. */
export const CancelTripDialog = ({ visible, ...props }) =>
  visible ? <OpenDialog {...props} /> : null;
