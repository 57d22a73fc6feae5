import CarFront from 'lucide-react-native/icons/car-front';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, Card, ListRow, Screen, Stack, Text } from '../../components/common';
import { finishRoleChoice } from '../../store/session';

const ICONS = { rider: MountainSnow, driver: CarFront };

export function RoleScreen({ navigation }) {
  const { t } = useTranslation();
  const [role, setRole] = useState('rider');
  const proceed = () =>
    role === 'rider' ? finishRoleChoice() : navigation.navigate('DriverApplication');
  return (
    <Screen
      leading={null}
      footer={
        <BottomBar>
          <Button sheen label={t('controls.continue')} onPress={proceed} />
        </BottomBar>
      }
    >
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {t('roleChoice.title')}
        </Text>
        <Text color="textMuted">{t('roleChoice.question')}</Text>
      </Stack>
      <Stack role="radiogroup" aria-label={t('roleChoice.question')}>
        {Object.entries(ICONS).map(([name, icon]) => (
          <Card
            key={name}
            role="radio"
            aria-checked={role === name}
            selected={role === name}
            onPress={() => setRole(name)}
          >
            <ListRow
              icon={icon}
              title={t(`roleChoice.${name}.title`)}
              subtitle={t(`roleChoice.${name}.body`)}
            />
          </Card>
        ))}
      </Stack>
    </Screen>
  );
}
