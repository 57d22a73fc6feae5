import { useTranslation } from 'react-i18next';
import { vehicleName } from '../../utils/liveTrip';
import { Avatar, Row, Stack, Text } from '../common';

export function DriverLine({ driver: { name, email, vehicle } }) {
  const { t } = useTranslation();
  const facts = vehicle && [
    vehicleName(vehicle),
    vehicle.plate,
    t('operate.seats', { count: vehicle.seats }),
    vehicle.winterEquipped ? t('application.winter') : t('operate.notWinter'),
  ];
  return (
    <Row>
      <Avatar name={name} size={44} />
      <Stack gap="none" grow>
        <Text variant="strong">{name || email || t('role.driver')}</Text>
        <Text variant="small" color="textMuted">
          {facts?.join('\u00A0· ')}
        </Text>
      </Stack>
    </Row>
  );
}
