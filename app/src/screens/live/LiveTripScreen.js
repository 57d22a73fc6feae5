import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { canMove, WITH_DRIVER } from '#rules/tripStates.js';
import { IconButton, Notice, QueryState, Screen, Stack } from '../../components/common';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { Arrival } from '../../components/live/Arrival';
import { CancelledForRider } from '../../components/live/CancelledForRider';
import { DriverCard } from '../../components/live/DriverCard';
import { ShareTripDialog } from '../../components/live/ShareTripDialog';
import { TripActions } from '../../components/live/TripActions';
import { TripDetails } from '../../components/live/TripDetails';
import { TripFrame } from '../../components/live/TripFrame';
import { UnreadMessage } from '../../components/live/UnreadMessage';
import { SHEET_HANDLE } from '../../components/ui/MapSheet';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useDriverPosition } from '../../hooks/live/useDriverPosition';
import { useHeight } from '../../hooks/common/useHeight';
import { useTrip } from '../../hooks/trip/useTrips';
import { useFollowTrip } from '../../navigation/tripRoute';
import { endsOf, shortName } from '../../utils/draft';
import { givenName, legOf } from '../../utils/liveTrip';

const USUAL_SUMMARY = 290;
/** At rest the sheet shows the whole summary, unless that would leave too little of the map. */
const MOST_AT_REST = 0.62;

function Following({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);
  const [summary, measureSummary] = useHeight(USUAL_SUMMARY);
  const { height } = useWindowDimensions();
  const atRest = Math.min(SHEET_HANDLE + summary + useBottomInset(), height * MOST_AT_REST);

  const leg = legOf(trip.status);
  const goal = endsOf(trip)[leg];
  const { data } = useDriverPosition(trip.id);
  // The trip and the position are read apart, so one may reach the next leg before the other.
  const position = data?.leg === leg ? data : data && { lat: data.lat, lng: data.lng };
  const close = () => setDialog(null);

  return (
    <TripFrame
      status={trip.status}
      label={t(`live.status.${trip.status}`, { name: givenName(trip.driver.name) })}
      position={position}
      goal={{ ...goal, label: shortName(goal) }}
      snapPoints={[Math.round(atRest), '88%']}
      leading={
        <IconButton icon={ChevronDown} label={t('live.minimise')} onPress={navigation.popToTop} />
      }
    >
      <Stack onLayout={measureSummary}>
        <Arrival status={trip.status} position={position} />
        {trip.unreadMessages > 0 && <UnreadMessage trip={trip} />}
        {trip.airport?.end === leg && leg === 'pickup' && (
          <Notice icon={PlaneLanding} title={t('live.meetingPoint')}>
            {trip.airport.meetingPoint}
          </Notice>
        )}
        <DriverCard driver={trip.driver} />
        <TripActions
          trip={trip}
          onShare={() => setDialog('share')}
          onCancel={() => setDialog('cancel')}
        />
      </Stack>
      <TripDetails trip={trip} />
      {dialog === 'share' && <ShareTripDialog tripId={trip.id} onClose={close} />}
      <CancelTripDialog
        trip={trip}
        visible={dialog === 'cancel' && canMove(trip.status, 'cancelled')}
        onClose={close}
      />
    </TripFrame>
  );
}

export function LiveTripScreen({ route }) {
  const query = useTrip(route.params.tripId);
  const trip = query.data;
  const calledOff = trip?.status === 'cancelled' && trip.cancelledBy !== 'rider';
  useFollowTrip(calledOff ? null : trip);
  if (calledOff) return <CancelledForRider trip={trip} />;
  if (WITH_DRIVER.includes(trip?.status)) return <Following trip={trip} />;
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
