import { useTranslation } from 'react-i18next';
import { useWriteOff } from '../../hooks/payment/useDebts';
import { formatExactMoney } from '../../utils/money';
import { ConfirmDialog } from '../common';

export function WriteOffDialog({ tripId, amount, onClose }) {
  const { t } = useTranslation();
  const writeOff = useWriteOff(tripId);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('writeOff.title')}
      body={t('writeOff.body')}
      confirmLabel={t('writeOff.confirm', { amount: formatExactMoney(amount) })}
      loading={writeOff.isPending}
      error={writeOff.error}
      onConfirm={() => writeOff.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
