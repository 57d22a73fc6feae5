import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { formatNumber } from '../../utils/format';
import { vehicleName } from '../../utils/liveTrip';
import { Avatar, Badge, Row, Stack, Text } from '../common';
import { PlateBadge } from '../trip/PlateBadge';

function Rating({ rating }) {
  const { t } = useTranslation();
  const stars = formatNumber(rating);
  return (
    <Row gap="xs" accessible role="img" aria-label={t('live.rated', { stars })}>
      <Star size={14} color={colors.warning} fill={colors.warning} />
      <Text variant="smallStrong">{stars}</Text>
    </Row>
  );
}

export function DriverCard({ driver: { name, rating, vehicle } }) {
  const { t } = useTranslation();
  return (
    <Row top style={styles.card}>
      <Avatar name={name} />
      <Stack gap="sm" grow>
        <Stack gap="none">
          <Row spread gap="sm">
            <Text variant="strong" numberOfLines={2}>
              {name || t('live.yourDriver')}
            </Text>
            {rating ? <Rating rating={rating} /> : null}
          </Row>
          <Text variant="small" color="textMuted">
            {vehicleName(vehicle)}
          </Text>
        </Stack>
        <Row wrap gap="sm">
          <PlateBadge plate={vehicle.plate} />
          {vehicle.winterEquipped && (
            <Badge tone="brand" icon={Snowflake} label={t('live.winterEquipped')} />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.groundQuiet,
  },
});
