import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { moneyOf } from '#rules/payments.js';
import { useOwnDebt } from '../../hooks/payment/useDebts';
import { payDebt } from '../../services/payments';
import { useUser } from '../../store/session';
import { formatExactMoney } from '../../utils/money';
import { Notice } from '../common';
import { CardDialog } from './CardDialog';

/** What a trip has left unpaid, or the bank has not yet said is paid. */
export function UnpaidNotice({ trip }) {
  const { t } = useTranslation();
  const isRider = useUser().role === 'rider';
  const [paying, setPaying] = useState(false);
  const { owed, charging } = moneyOf(trip);
  const amount = formatExactMoney(owed || charging);
  if (charging > 0) {
    return (
      <Notice tone="warning" title={t(owed > 0 ? 'debt.owed' : 'debt.charging', { amount })}>
        {t('debt.chargingWhy')}
      </Notice>
    );
  }
  if (owed === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        title={t('debt.owed', { amount })}
        action={isRider && { label: t('debt.payNow'), onPress: () => setPaying(true) }}
      >
        {t('debt.owedWhy')}
      </Notice>
      {paying && (
        <CardDialog
          trip={trip}
          send={payDebt}
          title={t('debt.payNow')}
          confirmLabel={t('debt.pay', { amount })}
          onClose={() => setPaying(false)}
        />
      )}
    </>
  );
}

/** Shown before an account is deleted. */
export function DeletionDebtNotice() {
  const { t } = useTranslation();
  const owed = useOwnDebt().data;
  if (!owed) return null;
  return (
    <Notice tone="warning" title={t('debt.owed', { amount: formatExactMoney(owed) })}>
      {t('debt.onDeletion')}
    </Notice>
  );
}
