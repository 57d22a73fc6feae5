import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { passenger as passengerSchema } from '#rules/schemas/booking.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { updateDraft } from '../../store/bookingDraft';
import { Button, ConfirmDialog, Field } from '../common';

export function PassengerDialog({ passenger, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(passengerSchema, { name: '', phone: '', email: '', ...passenger });
  // The phone would fill in the rider's own details.
  const field = (name) => ({
    name,
    control: form.control,
    label: t(`forGuest.${name}`),
    autoComplete: 'off',
  });

  function choose(chosen) {
    updateDraft({ passenger: chosen });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={t('forGuest.title')}
      body={t('forGuest.body')}
      confirmLabel={t('controls.done')}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit(choose)}
      onClose={onClose}
    >
      <Field {...field('name')} icon={UserRound} autoCapitalize="words" autoCorrect={false} />
      <Field {...field('phone')} icon={Phone} keyboardType="phone-pad" />
      <Field
        {...field('email')}
        icon={Mail}
        hint={t('forGuest.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {passenger && (
        <Button small variant="outline" label={t('forGuest.myself')} onPress={() => choose(null)} />
      )}
    </ConfirmDialog>
  );
}
