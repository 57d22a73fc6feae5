import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useService, useWithdrawApplication } from '../../hooks/account/useAccount';
import { BottomBar, Button, EmptyState, ErrorNotice, Screen, Stack } from '../common';
import { DutySwitch } from './DutySwitch';
import { VehicleCard } from './VehicleCard';

/** The home of a driver whose application is pending or was rejected. */
export function ApplicationStatus({ user: { driverStatus, vehicle } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdraw = useWithdrawApplication();
  const contact = useService().data?.company.contact;
  const pending = driverStatus === 'pending';
  return (
    <Screen
      leading="menu"
      title={t('driverHome.application')}
      footer={
        <BottomBar>
          <DutySwitch driverStatus={driverStatus} />
        </BottomBar>
      }
    >
      <EmptyState
        icon={pending ? Hourglass : CircleX}
        tone={pending ? 'warning' : 'danger'}
        title={t(`driverHome.${driverStatus}.title`)}
        body={t(`driverHome.${driverStatus}.body`, { contact, context: contact && 'contact' })}
      />
      {vehicle && <VehicleCard vehicle={vehicle} />}
      <ErrorNotice error={withdraw.error} />
      <Stack gap="xs">
        <Button
          small
          variant={pending ? 'outline' : 'filled'}
          label={t(`driverHome.${driverStatus}.change`)}
          onPress={() => navigation.navigate('DriverApplication')}
        />
        <Button
          small
          variant="ghost"
          label={t('driverHome.withdraw')}
          loading={withdraw.isPending}
          onPress={withdraw.mutate}
        />
      </Stack>
    </Screen>
  );
}
