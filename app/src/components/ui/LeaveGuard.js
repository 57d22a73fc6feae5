import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common';

/** Asks before a screen is left with text that was typed and not saved. */
export function LeaveGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      danger
      visible={Boolean(leaving)}
      title={t('leave.title')}
      body={t('leave.body')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
