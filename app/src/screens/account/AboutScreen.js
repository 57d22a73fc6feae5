import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '../../components/account/CompanyDetails';
import { ListRow, Logo, Row, Screen, Stack, Text } from '../../components/common';
import { Section } from '../../components/ui/Section';
import { appVersion } from '../../config/env';

const TOPICS = ['area', 'credits'];

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen quiet title={t('menu.About')} leading="close">
      <Row>
        <Logo size={64} />
        <Stack gap="none" grow>
          <Text variant="heading">{t('appName')}</Text>
          <Text variant="small" color="textMuted">
            {t('about.version', { version: appVersion })}
          </Text>
        </Stack>
      </Row>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`about.${topic}.title`)}>
          <Text>{t(`about.${topic}.body`)}</Text>
        </Section>
      ))}
      <ListRow
        chevron
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <CompanyDetails />
    </Screen>
  );
}
