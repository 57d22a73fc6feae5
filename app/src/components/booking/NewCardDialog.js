import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardChoice } from '../../hooks/payment/useCards';
import { useChangeTripCard } from '../../hooks/booking/useTripChange';
import { formatMoney } from '../../utils/format';
import { ConfirmDialog } from '../common';
import { PaymentCards } from './PaymentCards';

/** Asks for another card when the bank has declined to renew a trip's hold. */
export function NewCardDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const [cardId, setCardId] = useState(null);
  const payment = useCardChoice(cardId, setCardId);
  const change = useChangeTripCard(trip, payment);
  return (
    <ConfirmDialog
      visible
      title={t('booked.chooseCard')}
      confirmLabel={t('booked.hold', { fare: formatMoney(trip.quotedFare) })}
      loading={change.isPending}
      disabled={!payment.cards.data}
      error={change.error}
      onConfirm={() => change.mutate(undefined, { onSuccess: (done) => done && onClose() })}
      onClose={onClose}
    >
      <PaymentCards payment={payment} />
    </ConfirmDialog>
  );
}
