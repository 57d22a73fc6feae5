import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Field } from '../common';

export function ContactFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        control={control}
        name="name"
        label={t('profile.nameLabel')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="phone"
        label={t('profile.phoneLabel')}
        hint={t('profile.phoneHint')}
        icon={Phone}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
