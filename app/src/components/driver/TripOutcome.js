import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { reasonText } from '#rules/reasons.js';
import { i18n } from '../../i18n';
import { useDuty } from '../../store/duty';
import { formatKm, formatMoney } from '../../utils/format';
import { BottomBar, Button, Card, Divider, EmptyState, Notice, Screen, ValueRow } from '../common';
import { RouteEnds } from '../trip/RouteEnds';
import { UnsentNotice } from './DutyNotices';

function wordsFor(trip, reported, t) {
  const worded = (words) => ({ title: t(`${words}.title`), body: t(`${words}.body`) });
  if (trip?.unsent) return { icon: CloudUpload, tone: 'warning', ...worded('driverTrip.doneHere') };
  if (trip?.status === 'completed')
    return { icon: Check, tone: 'success', ...worded('driverTrip.done') };
  if (reported) return { icon: Flag, tone: 'warning', ...worded('driverTrip.reported') };
  if (trip?.status !== 'cancelled')
    return { icon: UserRoundX, tone: 'neutral', ...worded('duty.refused.reassigned') };
  return {
    icon: CircleX,
    tone: 'danger',
    title: t(`driverTrip.cancelledBy.${trip.noShow ? 'noShow' : trip.cancelledBy}`),
    body: reasonText(trip.cancelReason, i18n.language) ?? t('driverTrip.cancelled'),
  };
}

/** How a trip ended for its driver. With no `trip`, it is no longer theirs. */
export function TripOutcome({ tripId, trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reported = useDuty((duty) => duty.reportedTripId === tripId);
  const completed = trip?.status === 'completed';
  return (
    <Screen
      leading={null}
      footer={
        <BottomBar>
          <Button label={t('live.minimise')} onPress={navigation.popToTop} />
          <Button
            small
            variant="ghost"
            label={t('duty.support')}
            onPress={() => navigation.navigate('NewThread', { tripId })}
          />
        </BottomBar>
      }
    >
      <EmptyState {...wordsFor(trip, reported, t)} />
      <UnsentNotice />
      {trip?.driven && (
        <Notice>
          {t('driverTrip.done.recalculated', { quote: formatMoney(trip.quotedFare) })}
        </Notice>
      )}
      {trip && (
        <Card>
          <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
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
