import Snowflake from 'lucide-react-native/icons/snowflake';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_PASSENGERS, VEHICLE_CLASSES } from '#rules/limits.js';
import {
  contactDetails,
  driverApplication,
  vehicle as vehicleSchema,
} from '#rules/schemas/account.js';
import { ContactFields } from '../../components/account/ContactFields';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Field,
  Notice,
  Screen,
  Segmented,
  Stepper,
  SwitchRow,
  Text,
} from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useApplyToDrive } from '../../hooks/account/useAccount';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useUser } from '../../store/session';

const schema = driverApplication.extend(contactDetails.shape);
const { minValue: MIN_SEATS, maxValue: MAX_SEATS } = vehicleSchema.shape.seats;
const NO_VEHICLE = {
  make: '',
  model: '',
  plate: '',
  class: 'sedan',
  seats: MAX_PASSENGERS.sedan,
  winterEquipped: false,
};

function VehicleFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const vehicle = useWatch({ control, name: 'vehicle' });
  const set = (field, value) => setValue(`vehicle.${field}`, value, { shouldDirty: true });
  function chooseClass(vehicleClass) {
    set('class', vehicleClass);
    set('seats', MAX_PASSENGERS[vehicleClass]);
  }
  return (
    <>
      <Segmented
        label={t('application.class')}
        options={VEHICLE_CLASSES.map((value) => ({ value, label: t(`vehicleClass.${value}`) }))}
        value={vehicle.class}
        onChange={chooseClass}
      />
      <Field control={control} name="vehicle.make" label={t('application.make')} />
      <Field control={control} name="vehicle.model" label={t('application.model')} />
      <Field
        control={control}
        name="vehicle.plate"
        label={t('application.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Stepper
        icon={Users}
        label={t('application.seats')}
        hint={t('application.seatsHint')}
        value={vehicle.seats}
        min={MIN_SEATS}
        max={MAX_SEATS}
        onChange={(seats) => set('seats', seats)}
      />
      <SwitchRow
        icon={Snowflake}
        label={t('application.winter')}
        hint={t('application.winterHint')}
        value={vehicle.winterEquipped}
        onChange={(equipped) => set('winterEquipped', equipped)}
      />
    </>
  );
}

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
