import { useTranslation } from 'react-i18next';
import { Field, Stack, Text } from '../common';
import { PaymentCards } from './PaymentCards';

const Section = ({ title, children }) => (
  <Stack>
    <Text role="heading" aria-level={2} variant="heading">
      {title}
    </Text>
    {children}
  </Stack>
);

function ContactFields({ form }) {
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

/** Who rides and who pays. `contactForm` is null once the account has a name and a phone. */
export function PayerDetails({ contactForm, payment }) {
  const { t } = useTranslation();
  return (
    <>
      {contactForm && (
        <Section title={t('confirm.contact')}>
          <ContactFields form={contactForm} />
        </Section>
      )}
      <Section title={t('confirm.payment')}>
        <PaymentCards payment={payment} />
        <Text variant="small" color="textMuted">
          {t('confirm.hold')}
        </Text>
      </Section>
    </>
  );
}
