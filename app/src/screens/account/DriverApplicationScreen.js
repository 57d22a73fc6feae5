import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSENGERS } from '#rules/limits.js';
import { contactDetails, driverApplication } from '#rules/schemas/account.js';
import { ContactFields } from '../../components/account/ContactFields';
import { VehicleFields } from '../../components/account/VehicleFields';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Field,
  Notice,
  Screen,
  Text,
} from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useApplyToDrive } from '../../hooks/account/useAccount';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useUser } from '../../store/session';

const schema = driverApplication.extend(contactDetails.shape);
const NO_VEHICLE = {
  make: '',
  model: '',
  plate: '',
  class: 'sedan',
  seats: MAX_PASSENGERS.sedan,
  winterEquipped: false,
};

export function DriverApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, phone, licenceNumber, vehicle, driverStatus } = useUser();
  const form = useZodForm(schema, {
    name,
    phone,
    licenceNumber: licenceNumber ?? '',
    vehicle: vehicle ?? NO_VEHICLE,
  });
  const apply = useApplyToDrive();
  const submit = form.handleSubmit((values) => apply.mutate(values, { onError: form.showRefusal }));

  // A rider's screens give way to the driver's by themselves. A driver goes back home.
  useEffect(() => {
    if (apply.isSuccess) navigation.popToTop();
  }, [apply.isSuccess, navigation]);

  return (
    <Screen
      title={t('application.title')}
      footer={
        <BottomBar above={<ErrorNotice error={apply.error} />}>
          <Button label={t('application.send')} loading={apply.isPending} onPress={submit} />
        </BottomBar>
      }
    >
      {driverStatus === 'approved' ? (
        <Notice tone="warning">{t('application.approvedAgain')}</Notice>
      ) : (
        <Notice>{t('application.intro')}</Notice>
      )}
      <ContactFields control={form.control} />
      <Field
        control={form.control}
        name="licenceNumber"
        label={t('application.licence')}
        hint={t('application.licenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Text role="heading" aria-level={2} variant="heading">
        {t('application.vehicle')}
      </Text>
      <VehicleFields form={form} />
      <LeaveGuard when={form.formState.isDirty && !apply.isSuccess} />
    </Screen>
  );
}
