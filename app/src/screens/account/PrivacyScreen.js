import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '../../components/account/CompanyDetails';
import { Screen, Text } from '../../components/common';
import { Section } from '../../components/ui/Section';

const TOPICS = ['account', 'trips', 'location', 'cards', 'device', 'others', 'deletion', 'rights'];

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen quiet title={t('privacy.title')}>
      <Text>{t('privacy.summary')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Section>
      ))}
      <CompanyDetails />
    </Screen>
  );
}
