import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { netPriceOf } from '#rules/payments.js';
import { HOUR, msBetween } from '#rules/time.js';
import { tripFacts } from '#rules/tripFacts.js';
import { hasEnded } from '#rules/tripStates.js';
import { CompanyDetails } from '../../components/account/CompanyDetails';
import { RebookBar } from '../../components/booking/RebookBar';
import {
  BottomBar,
  Button,
  ErrorNotice,
  IconDisc,
  ListRow,
  QueryState,
  Screen,
  SkeletonCards,
  Stack,
  Text,
} from '../../components/common';
import { EndingNotice } from '../../components/incidents/EndingNotice';
import { DriverCard } from '../../components/live/DriverCard';
import { RatingCard } from '../../components/trip/RatingCard';
import { TripCharges } from '../../components/trip/TripCharges';
import { TripRouteCard } from '../../components/trip/TripRouteCard';
import { Section } from '../../components/ui/Section';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { useRatingForm } from '../../hooks/trip/useRatingForm';
import { useTrip } from '../../hooks/trip/useTrips';
import { serverNow } from '../../lib/serverClock';
import { useFollowTrip } from '../../navigation/tripRoute';
import { useUser } from '../../store/session';
import { formatCalendarDate, formatClock } from '../../utils/format';
import { formatExactMoney } from '../../utils/money';

function Outcome({ trip }) {
  const { t } = useTranslation();
  const completed = trip.status === 'completed';
  const price = netPriceOf(trip);
  const { refunded } = trip.payment;
  const { at } = tripFacts(trip);
  return (
    <Stack gap="xs" style={styles.outcome}>
      <IconDisc icon={completed ? Check : X} tone={completed ? 'solid' : 'neutral'} size={56} />
      <Text role="heading" aria-level={2} variant="heading" center>
        {t(`receipt.outcome.${trip.status}`)}
      </Text>
      <Text variant={price ? 'display' : 'strong'} center>
        {price ? formatExactMoney(price) : t('trip.noCharge')}
      </Text>
      {refunded > 0 && (
        <Text variant="smallStrong" color="successText" center>
          {t('receipt.afterRefund', { amount: formatExactMoney(refunded) })}
        </Text>
      )}
      <Text variant="small" color="textMuted" center>
        {formatCalendarDate(at)}, {formatClock(at)}
      </Text>
    </Stack>
  );
}

/** Past this, the rider of a trip that we cancelled is no longer waiting to leave. */
const STRANDED_MS = 3 * HOUR;

function Onward({ trip, rating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  if (
    ['driver', 'operator'].includes(trip.cancelledBy) &&
    msBetween(trip.pickupAt, serverNow()) < STRANDED_MS
  )
    return <RebookBar key={trip.id} trip={trip} />;
  const hasStarsToSend = !trip.rating && rating.stars.value > 0;
  return (
    <BottomBar above={hasStarsToSend && <ErrorNotice error={rating.rate.error} />}>
      {trip.status === 'completed' ? (
        <Button
          label={t('controls.done')}
          loading={rating.rate.isPending}
          onPress={() => (hasStarsToSend ? rating.send(navigation.goBack) : navigation.goBack())}
        />
      ) : (
        <Button label={t('receipt.bookAgain')} onPress={() => bookAgain(trip)} />
      )}
    </BottomBar>
  );
}

function Receipt({ navigation, tripId }) {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const bookAgain = useBookAgain();
  const trip = query.data && hasEnded(query.data.status) ? query.data : undefined;
  const rating = useRatingForm(tripId);
  // A driver can read the receipts of the trips that they once took, and no more.
  const isRider = useUser().role === 'rider';
  const hasRidden = isRider && trip?.status === 'completed';
  // A saved copy may be older than the trip's end, so only a fresh one may lead elsewhere.
  useFollowTrip(!trip && query.isFetchedAfterMount ? query.data : undefined);

  return (
    <Screen
      quiet
      title={t('receipt.title')}
      leading="close"
      footer={trip && isRider && <Onward trip={trip} rating={rating} />}
    >
      <QueryState query={{ ...query, data: trip }} skeleton={<SkeletonCards />}>
        {() => (
          <>
            <Outcome trip={trip} />
            <EndingNotice trip={trip} />
            {hasRidden && <RatingCard trip={trip} form={rating} />}
            <TripRouteCard trip={trip}>
              {trip.driver?.vehicle && <DriverCard driver={trip.driver} />}
            </TripRouteCard>
            <Section title={t('receipt.payment')}>
              <TripCharges trip={trip} />
            </Section>
            <Stack gap="none">
              {hasRidden && (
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
            <CompanyDetails company={trip.company} />
            <Text selectable variant="caption" color="textMuted" center>
              {t('receipt.reference', { id: tripId })}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Keyed, so that stars chosen for one trip never carry over to another. */
export const ReceiptScreen = ({ navigation, route: { params } }) => (
  <Receipt key={params.tripId} navigation={navigation} tripId={params.tripId} />
);

const styles = StyleSheet.create({ outcome: { alignItems: 'center' } });
