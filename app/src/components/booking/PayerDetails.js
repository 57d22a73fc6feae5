import { useTranslation } from 'react-i18next';
import { ContactFields } from '../account/ContactFields';
import { Stack, Text } from '../common';
import { PaymentCards } from './PaymentCards';

const Section = ({ title, children }) => (
  <Stack>
    <Text role="heading" aria-level={2} variant="heading">
      {title}
    </Text>
    {children}
  </Stack>
);

/** Who rides and who pays. `contactForm` is null once the account has a name and a phone. */
export function PayerDetails({ contactForm, payment }) {
  const { t } = useTranslation();
  return (
    <>
      {contactForm && (
        <Section title={t('confirm.contact')}>
          <ContactFields control={contactForm.control} />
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
