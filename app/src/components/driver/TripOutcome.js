import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { formatKm, formatMoney } from '../../utils/format';
import { BottomBar, Button, Card, Divider, EmptyState, Notice, Screen, ValueRow } from '../common';
import { RouteEnds } from '../trip/RouteEnds';
import { UnsentNotice } from './DutyNotices';

function wordsFor(trip, t) {
  if (!trip) {
    const words = 'duty.refused.reassigned';
    return {
      icon: UserRoundX,
      tone: 'neutral',
      title: t(`${words}.title`),
      body: t(`${words}.body`),
    };
  }
  if (trip.status === 'completed') {
    const body = t(trip.unsent ? 'driverTrip.done.unsent' : 'driverTrip.done.body');
    return { icon: Check, tone: 'success', title: t('driverTrip.done.title'), body };
  }
  return {
    icon: CircleX,
    tone: 'danger',
    title: t(`driverTrip.cancelledBy.${trip.cancelledBy}`),
    body: trip.cancelReason ?? t('driverTrip.cancelled'),
  };
}

/** How a trip ended for its driver. With no `trip`, it is no longer theirs. */
export function TripOutcome({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completed = trip?.status === 'completed';
  return (
    <Screen
      leading={null}
      footer={
        <BottomBar>
          <Button label={t('live.minimise')} onPress={navigation.popToTop} />
        </BottomBar>
      }
    >
      <EmptyState {...wordsFor(trip, t)} />
      <UnsentNotice />
      {trip?.driven && (
        <Notice>
          {t('driverTrip.done.recalculated', { quote: formatMoney(trip.quotedFare) })}
        </Notice>
      )}
      {trip && (
        <Card>
          <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
          {completed && (
            <>
              <Divider />
              <ValueRow
                label={t('trip.distance')}
                value={formatKm((trip.driven ?? trip).distanceKm)}
              />
              <ValueRow
                strong
                label={t(trip.unsent ? 'driverTrip.done.quoted' : 'driverTrip.done.earned')}
                value={formatMoney(trip.fare.total)}
              />
            </>
          )}
        </Card>
      )}
    </Screen>
  );
}
