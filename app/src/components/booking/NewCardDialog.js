import { useTranslation } from 'react-i18next';
import { holdOnCard } from '../../services/payments';
import { formatMoney } from '../../utils/format';
import { CardDialog } from '../payment/CardDialog';

/** Holds a trip's fare again, with the rider present, when the bank would not renew it. */
export function NewCardDialog({ trip, onClose }) {
  const { t } = useTranslation();
  return (
    <CardDialog
      trip={trip}
      send={holdOnCard}
      title={t('hold.chooseCard')}
      confirmLabel={t('hold.confirm', { amount: formatMoney(trip.quotedFare) })}
      onClose={onClose}
    />
  );
}
