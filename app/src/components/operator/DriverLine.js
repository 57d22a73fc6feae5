import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n';
import { dotted } from '../../utils/desk';
import { vehicleName } from '../../utils/liveTrip';
import { Avatar, Row, Stack, Text } from '../common';

export const vehicleFacts = (vehicle) =>
  dotted(
    vehicleName(vehicle),
    i18n.t('operate.seats', { count: vehicle.seats }),
    vehicle.winterEquipped ? i18n.t('application.winter') : i18n.t('operate.notWinter'),
  );

export function DriverLine({ driver: { name, email, vehicle } }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={name} size={44} />
      <Stack gap="none" grow>
        <Text variant="strong">{name || email || t('role.driver')}</Text>
        <Text variant="small" color="textMuted">
          {dotted(vehicle.plate, vehicleFacts(vehicle))}
        </Text>
      </Stack>
    </Row>
  );
}
