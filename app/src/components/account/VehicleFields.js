import Snowflake from 'lucide-react-native/icons/snowflake';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_PASSENGERS, VEHICLE_CLASSES } from '#rules/limits.js';
import { vehicle as vehicleSchema } from '#rules/schemas/account.js';
import { Field, Segmented, Stepper, SwitchRow } from '../common';

const { minValue: MIN_SEATS, maxValue: MAX_SEATS } = vehicleSchema.shape.seats;

export function VehicleFields({ form: { control, setValue } }) {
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
