import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { wayText } from '../../utils/driving';
import { alpineTimeText } from '../../utils/tripDetails';
import { Row, Stack, Text, Touchable } from '../common';
import { DepartureTimes, GoOnlineNotice, OldTimesNotice } from './DepartureTimes';
import { ChildSeatsBadge } from './Party';

/** The first thing on Home: the times for the next trip that the driver has taken. */
export function NextDeparture({ leg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId, trip } = leg;
  return (
    <>
      <Touchable
        testID="next-departure"
        meaning={tripId}
        onPress={() => navigation.navigate('DriverTrip', { tripId })}
        style={styles.card}
      >
        <DepartureTimes times={leg} color="onBrand" />
        <Row style={styles.trip}>
          <Stack gap="none" grow>
            <Text variant="strong" color="onBrand">
              {wayText(trip)}
            </Text>
            <Text variant="small" color="onBrand">
              {t('departure.pickup', { time: alpineTimeText(trip.pickupAt) })}
            </Text>
          </Stack>
          <ChevronRight size={sizes.iconLarge} color={colors.onBrand} />
        </Row>
        <ChildSeatsBadge of={trip} />
      </Touchable>
      <GoOnlineNotice times={leg} />
      <OldTimesNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.brandDeep,
  },
  trip: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.glint },
});
