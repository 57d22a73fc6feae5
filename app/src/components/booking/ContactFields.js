import { useTranslation } from 'react-i18next';
import { Field } from '../common';

export function ContactFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        control={form.control}
        name="name"
        label={t('confirm.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <Field
        control={form.control}
        name="phone"
        label={t('confirm.phone')}
        hint={t('confirm.phoneHint')}
        placeholder="06 12 34 56 78"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
