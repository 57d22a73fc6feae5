import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSENGERS } from '#rules/limits.js';
import { contactDetails, driverApplication } from '#rules/schemas/account.js';
import { ContactFields } from '../../components/account/ContactFields';
import {
  PaperFields,
  someTypedPapers,
  typedPapers,
  typePapers,
} from '../../components/account/PaperFields';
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

const schemaWith = (papers) => driverApplication.extend({ ...contactDetails.shape, papers });
/** A driver who was approved before dates were recorded need not have them all at hand. */
const SCHEMAS = { first: schemaWith(typedPapers), later: schemaWith(someTypedPapers) };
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
  const { name, phone, licenceNumber, vehicle, papers, driverStatus } = useUser();
  const wasApproved = ['approved', 'suspended'].includes(driverStatus);
  const form = useZodForm(wasApproved ? SCHEMAS.later : SCHEMAS.first, {
    name,
    phone,
    licenceNumber: licenceNumber ?? '',
    vehicle: vehicle ?? NO_VEHICLE,
    papers: typePapers(papers),
  });
  const { dirtyFields } = form.formState;
  const needsApproval =
    driverStatus === 'approved' &&
    [dirtyFields.licenceNumber, ...Object.values(dirtyFields.vehicle ?? {})].some(Boolean);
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
        <BottomBar
          above={
            <>
              {needsApproval && <Notice tone="warning">{t('application.approvedAgain')}</Notice>}
              <ErrorNotice error={apply.error} />
            </>
          }
        >
          <Button label={t('application.send')} loading={apply.isPending} onPress={submit} />
        </BottomBar>
      }
    >
      <Notice>
        {t(driverStatus === 'approved' ? 'application.keepsApproval' : 'application.intro')}
      </Notice>
      <ContactFields control={form.control} />
      <Field
        control={form.control}
        name="licenceNumber"
        label={t('application.licence')}
        hint={t('application.licenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PaperFields control={form.control} />
      <Text role="heading" aria-level={2} variant="heading">
        {t('application.vehicle')}
      </Text>
      <VehicleFields form={form} />
      <LeaveGuard when={form.formState.isDirty && !apply.isSuccess} />
    </Screen>
  );
}
