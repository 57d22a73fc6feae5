import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '../../components/account/CompanyDetails';
import { Logo, Row, Screen, Stack, Text } from '../../components/common';
import { Section } from '../../components/ui/Section';

const TOPICS = ['area', 'data', 'credits'];

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen quiet title={t('menu.About')} leading="close">
      <Row>
        <Logo size={64} />
        <Stack gap="none" grow>
          <Text variant="heading">{t('appName')}</Text>
          <Text variant="small" color="textMuted">
            {t('about.version', { version: Constants.expoConfig.version })}
          </Text>
        </Stack>
      </Row>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`about.${topic}.title`)}>
          <Text>{t(`about.${topic}.body`)}</Text>
        </Section>
      ))}
      <CompanyDetails />
    </Screen>
  );
}
