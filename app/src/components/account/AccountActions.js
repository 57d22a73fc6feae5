import CarFront from 'lucide-react-native/icons/car-front';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import {
  useDeleteAccount,
  useSignOut,
  useWithdrawApplication,
} from '../../hooks/account/useAccount';
import { useDataExport } from '../../hooks/account/useDataExport';
import { useUser } from '../../store/session';
import { ConfirmDialog, ErrorNotice, ListRow, Stack } from '../common';
import { SignOutWarnings } from '../driver/SignOutWarnings';
import { BillingRow } from '../payment/BillingRow';
import { DeletionDebtNotice } from '../payment/DebtNotices';

/** A row that asks before it acts. `texts` names its title, question, explanation and button. */
function ConfirmedRow({ texts, mutation, icon, danger, children }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  function ask() {
    mutation.reset();
    setAsking(true);
  }
  return (
    <>
      <ListRow
        icon={icon}
        tone={danger ? 'danger' : 'neutral'}
        title={t(`${texts}.row`)}
        onPress={ask}
      />
      <ConfirmDialog
        visible={asking}
        danger={danger}
        title={t(`${texts}.title`)}
        body={t(`${texts}.body`)}
        confirmLabel={t(`${texts}.confirm`)}
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate()}
        onClose={() => setAsking(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}

export function AccountActions({ onApply }) {
  const { t } = useTranslation();
  const { role, driverStatus } = useUser();
  const withdraw = useWithdrawApplication();
  const signOut = useSignOut();
  const eraseAccount = useDeleteAccount();
  const dataExport = useDataExport();
  return (
    <Stack gap="xs">
      {role === 'rider' && <BillingRow />}
      {role !== 'operator' && (
        <ListRow
          chevron
          icon={CarFront}
          title={role === 'rider' ? t('profile.becomeDriver') : t('profile.licenceAndVehicle')}
          onPress={onApply}
        />
      )}
      {['pending', 'rejected'].includes(driverStatus) && (
        <ConfirmedRow texts="profile.withdraw" icon={Undo2} mutation={withdraw} />
      )}
      <ListRow
        icon={Download}
        tone="neutral"
        title={t('profile.download')}
        disabled={dataExport.isPending}
        right={dataExport.isPending && <ActivityIndicator aria-hidden color={colors.brand} />}
        onPress={dataExport.mutate}
      />
      <ErrorNotice error={dataExport.error} />
      <ConfirmedRow texts="profile.signOut" icon={LogOut} mutation={signOut}>
        {role === 'driver' && <SignOutWarnings />}
      </ConfirmedRow>
      <ConfirmedRow danger texts="profile.delete" icon={Trash} mutation={eraseAccount}>
        <DeletionDebtNotice />
      </ConfirmedRow>
    </Stack>
  );
}
