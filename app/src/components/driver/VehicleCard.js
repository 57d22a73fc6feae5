import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { vehicleName } from '../../utils/liveTrip';
import { Badge, Row, Stack, Text } from '../common';
import { PlateBadge } from '../trip/PlateBadge';
import { Section } from '../ui/Section';

export function VehicleCard({ vehicle }) {
  const { t } = useTranslation();
  return (
    <Section title={t('driverHome.vehicle')}>
      <Row spread wrap gap="sm">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="strong">{vehicleName(vehicle)}</Text>
          <Text variant="small" color="textMuted">
            {t(`vehicleClass.${vehicle.class}`)} · {t('driverHome.seats', { count: vehicle.seats })}
          </Text>
        </Stack>
        <PlateBadge plate={vehicle.plate} />
      </Row>
      {vehicle.winterEquipped && (
        <Badge tone="brand" icon={Snowflake} label={t('live.winterEquipped')} />
      )}
    </Section>
  );
}
