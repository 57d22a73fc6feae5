import { useTranslation } from 'react-i18next';
import { useBankPage } from '../../store/bankPage';
import { ConfirmDialog } from '../common';

/** Stands over the app while the bank's page is open in another tab. */
export function BankDialog() {
  const { t } = useTranslation();
  const { page } = useBankPage();
  if (!page) return null;
  return (
    <ConfirmDialog
      visible
      title={t('bank.title')}
      body={t('bank.body')}
      confirmLabel={t('bank.open')}
      onConfirm={page.open}
      onClose={page.cancel}
    />
  );
}
