import { useTranslation } from 'react-i18next';
import { riderCancellationFee } from '#rules/cancellation.js';
import { useNow } from '../../hooks/useNow';
import { useCancelTrip } from '../../hooks/useTrips';
import { formatMoney } from '../../utils/format';
import { ConfirmDialog, Notice } from '../common';

function OpenDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const cancel = useCancelTrip(trip.id);
  const { amount, reason } = riderCancellationFee(trip, useNow());
  // Where the server has named a higher fee, that is the one to accept.
  const fee = Math.max(amount, cancel.error?.body?.fee ?? 0);
  const shown = { fee: formatMoney(fee, { exact: true }) };

  return (
    <ConfirmDialog
      visible
      danger
      title={t('cancelTrip.title')}
      body={fee === 0 && t('cancelTrip.free')}
      confirmLabel={fee === 0 ? t('cancelTrip.confirmFree') : t('cancelTrip.confirmFee', shown)}
      cancelLabel={t('cancelTrip.keep')}
      loading={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate({ acceptedFee: fee }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {fee > 0 && (
        <Notice tone="warning" title={t('cancelTrip.fee', shown)}>
          {reason && t(`cancelTrip.because.${reason}`)}
        </Notice>
      )}
    </ConfirmDialog>
  );
}

/** The rider's cancellation, which is never charged more than the fee that it shows. */
export const CancelTripDialog = ({ visible, ...props }) =>
  visible ? <OpenDialog {...props} /> : null;
