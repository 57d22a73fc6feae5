import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants';
import { formatDateTime, formatMinutes } from '../../utils/format';
import { legOf } from '../../utils/liveTrip';
import { IconButton, Row, Stack, Text } from '../common';

function headline({ status, pickupAt }, etaMin, t) {
  if (status === 'scheduled') return formatDateTime(pickupAt);
  if (status === 'arrived') return t('driverTrip.waiting');
  const leg = legOf(status);
  if (!Number.isFinite(etaMin)) return t(leg === 'drop' ? 'trip.dropOff' : 'trip.pickup');
  return t(`driverTrip.eta.${leg}`, { duration: formatMinutes(Math.max(1, etaMin)) });
}

/** Where the driver is heading and how long it will take, readable at a glance. */
export function LegHeading({ trip, goal, etaMin, onNavigate }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Stack gap="none" grow>
        <Text role="heading" variant="screenTitle">
          {headline(trip, etaMin, t)}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {goal.address}
        </Text>
      </Stack>
      {onNavigate && (
        <IconButton
          icon={Navigation}
          variant="brand"
          label={t('driverTrip.navigate')}
          onPress={onNavigate}
          style={styles.navigate}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ navigate: { width: sizes.button, height: sizes.button } });
