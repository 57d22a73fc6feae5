import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HOUR, msBetween } from '#rules/time.js';
import { hasEnded } from '#rules/tripStates.js';
import { CompanyDetails } from '../../components/account/CompanyDetails';
import { RebookBar } from '../../components/booking/RebookBar';
import {
  BottomBar,
  Button,
  IconDisc,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SkeletonCards,
  Stack,
  Text,
} from '../../components/common';
import { RatingCard } from '../../components/trip/RatingCard';
import { priceOf } from '../../components/trip/TripCard';
import { TripCharges } from '../../components/trip/TripCharges';
import { TripRouteCard } from '../../components/trip/TripRouteCard';
import { Section } from '../../components/ui/Section';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { useTrip } from '../../hooks/trip/useTrips';
import { serverNow } from '../../lib/serverClock';
import { useFollowTrip } from '../../navigation/tripRoute';
import { formatCalendarDate, formatMoney, formatClock } from '../../utils/format';

function Outcome({ trip }) {
  const { t } = useTranslation();
  const completed = trip.status === 'completed';
  const price = priceOf(trip);
  return (
    <Stack gap="xs" style={styles.outcome}>
      <IconDisc icon={completed ? Check : X} tone={completed ? 'solid' : 'neutral'} size={56} />
      <Text role="heading" aria-level={2} variant="heading" center>
        {t(`receipt.outcome.${trip.status}`)}
      </Text>
      <Text variant={price ? 'display' : 'strong'} center>
        {price ? formatMoney(price, { exact: true }) : t('trip.noCharge')}
      </Text>
      <Text variant="small" color="textMuted" center>
        {formatCalendarDate(trip.pickupAt)}, {formatClock(trip.startedAt ?? trip.pickupAt)}
      </Text>
    </Stack>
  );
}

/** Past this, the rider of a trip that its driver cancelled is no longer waiting to leave. */
const STRANDED_MS = 3 * HOUR;

function Onward({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  if (trip.cancelledBy === 'driver' && msBetween(trip.pickupAt, serverNow()) < STRANDED_MS)
    return <RebookBar key={trip.id} trip={trip} />;
  return (
    <BottomBar>
      {trip.status === 'completed' ? (
        <Button label={t('controls.done')} onPress={navigation.goBack} />
      ) : (
        <Button label={t('receipt.bookAgain')} onPress={() => bookAgain(trip)} />
      )}
    </BottomBar>
  );
}

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const bookAgain = useBookAgain();
  const trip = query.data && hasEnded(query.data.status) ? query.data : undefined;
  const completed = trip?.status === 'completed';
  // A saved copy may be older than the trip's end, so only a fresh one may lead elsewhere.
  useFollowTrip(!trip && query.isFetchedAfterMount ? query.data : undefined);

  return (
    <Screen
      quiet
      title={t('receipt.title')}
      leading="close"
      footer={trip && <Onward trip={trip} />}
    >
      <QueryState query={{ ...query, data: trip }} skeleton={<SkeletonCards />}>
        {() => (
          <>
            <Outcome trip={trip} />
            {trip.cancelledBy && trip.cancelledBy !== 'rider' && (
              <Notice tone="warning" title={t(`receipt.cancelledBy.${trip.cancelledBy}`)}>
                {trip.cancelReason}
              </Notice>
            )}
            {completed && <RatingCard trip={trip} />}
            <TripRouteCard trip={trip} />
            <Section title={t('receipt.payment')}>
              <TripCharges trip={trip} />
            </Section>
            <Stack gap="none">
              {completed && (
                <>
                  <ListRow
                    chevron
                    icon={Undo2}
                    title={t('receipt.bookReturn')}
                    onPress={() => bookAgain(trip, { reverse: true })}
                  />
                  <ListRow
                    chevron
                    icon={Repeat}
                    title={t('receipt.bookAgain')}
                    onPress={() => bookAgain(trip)}
                  />
                </>
              )}
              <ListRow
                chevron
                icon={LifeBuoy}
                title={t('receipt.help')}
                onPress={() => navigation.navigate('NewThread', { tripId })}
              />
            </Stack>
            <CompanyDetails />
            <Text selectable variant="caption" color="textMuted" center>
              {t('receipt.reference', { id: tripId })}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center' } });
