import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useService, useWithdrawApplication } from '../../hooks/account/useAccount';
import { BottomBar, Button, ConfirmDialog, EmptyState, Screen, Stack } from '../common';
import { UnreadNews } from '../ui/UnreadNews';
import { UnsentNotice } from './DutyNotices';
import { DutySwitch } from './DutySwitch';
import { VehicleCard } from './VehicleCard';

const STANDINGS = {
  pending: { icon: Hourglass, tone: 'warning', remedy: 'DriverApplication', mayWithdraw: true },
  rejected: { icon: CircleX, tone: 'danger', remedy: 'DriverApplication', mayWithdraw: true },
  suspended: { icon: CirclePause, tone: 'danger', remedy: 'NewThread' },
};

function Withdrawal() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const withdraw = useWithdrawApplication();
  return (
    <>
      <Button
        small
        variant="ghost"
        label={t('driverHome.withdraw')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('profile.withdraw.title')}
        body={t('profile.withdraw.body')}
        confirmLabel={t('profile.withdraw.confirm')}
        loading={withdraw.isPending}
        error={withdraw.error}
        onConfirm={withdraw.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** The home of a driver who may not work: not yet, not at all, or not for now. */
export function ApplicationStatus({ user: { driverStatus, vehicle } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useService().data?.company.contact;
  const status = STANDINGS[driverStatus] ? driverStatus : 'suspended';
  const { icon, tone, remedy, mayWithdraw } = STANDINGS[status];
  return (
    <Screen
      leading="menu"
      title={t(mayWithdraw ? 'driverHome.application' : 'driverHome.account')}
      footer={
        <BottomBar>
          <DutySwitch driverStatus={status} />
        </BottomBar>
      }
    >
      <UnsentNotice />
      <UnreadNews />
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`driverHome.${status}.title`)}
        body={t(`driverHome.${status}.body`, { contact, context: contact && 'contact' })}
      />
      {vehicle && <VehicleCard vehicle={vehicle} />}
      <Stack gap="xs">
        <Button
          small
          variant={status === 'pending' ? 'outline' : 'filled'}
          label={t(`driverHome.${status}.change`)}
          onPress={() => navigation.navigate(remedy)}
        />
        {mayWithdraw && <Withdrawal />}
      </Stack>
    </Screen>
  );
}
