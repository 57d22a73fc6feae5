import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';
import { hasEnded, TRIP_STATUSES } from '#rules/tripStates.js';
import { Divider, IconButton, Notice, QueryState, Screen, ValueRow } from '../../components/common';
import { DepartureTimes, GoOnlineNotice } from '../../components/driver/DepartureTimes';
import { DriverActions } from '../../components/driver/DriverActions';
import { DriverMap } from '../../components/driver/DriverMap';
import {
  BrowserNotice,
  NotSharingNotice,
  ManualPositionNotice,
  SilenceNotice,
  UnsentNotice,
} from '../../components/driver/DutyNotices';
import { LegHeading } from '../../components/driver/LegHeading';
import { Party, Requests } from '../../components/driver/Party';
import { StepButton, StopShortcuts } from '../../components/driver/StepButton';
import { TravellerRow } from '../../components/driver/TravellerRow';
import { TripNotices } from '../../components/driver/TripNotices';
import { TripOutcome } from '../../components/driver/TripOutcome';
import { UnreadMessage } from '../../components/live/UnreadMessage';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { TripOutline } from '../../components/trip/TripOutline';
import { useAgenda } from '../../hooks/driver/useAgenda';
import { useDriverTrip } from '../../hooks/driver/useDriving';
import { useLeg } from '../../hooks/driver/useLeg';
import { useDuty } from '../../store/duty';
import { useUser } from '../../store/session';
import { withTimes } from '../../utils/agenda';
import { isToBeMet } from '../../utils/driving';
import { formatMoney } from '../../utils/format';

function Briefing({ trip }) {
  const { t } = useTranslation();
  return (
    <>
      <Party of={trip} />
      {trip.startedAt && <Requests of={{ note: trip.note }} />}
      {isToBeMet(trip) && (
        <Notice icon={PlaneLanding} title={t('live.meetingPoint')}>
          {trip.airport.meetingPoint}
        </Notice>
      )}
      <Divider />
      <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
      <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
    </>
  );
}

function Driving({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map, goal, etaMin, navigate } = useLeg(trip);
  const status = t(`driverTrip.status.${goal.staying ? 'staying' : trip.status}`);
  return (
    <DriverMap
      map={map}
      leading={
        <IconButton icon={ChevronDown} label={t('live.minimise')} onPress={navigation.popToTop} />
      }
      status={
        trip.unsent
          ? { icon: CloudUpload, label: t('driverTrip.unsent', { status }) }
          : { label: status }
      }
      action={<StepButton trip={trip} />}
      summary={
        <>
          <LegHeading trip={trip} goal={goal} etaMin={etaMin} onNavigate={navigate} />
          <UnsentNotice />
          <TripNotices trip={trip} />
          {trip.leaveAt && <DepartureTimes times={trip} color="brandDark" />}
          {trip.status === 'scheduled' ? (
            <GoOnlineNotice offersSwitch times={trip} />
          ) : (
            <NotSharingNotice />
          )}
          {!trip.unsent && <SilenceNotice />}
          {trip.unreadMessages > 0 && <UnreadMessage trip={trip} />}
          {!trip.startedAt && <Requests of={trip} />}
          <TravellerRow trip={trip} />
          <DriverActions trip={trip} />
          <StopShortcuts trip={trip} />
        </>
      }
    >
      <Divider />
      <Briefing trip={trip} />
      <BrowserNotice />
      <ManualPositionNotice />
    </DriverMap>
  );
}

export function DriverTripScreen({ route }) {
  const { tripId } = route.params;
  const query = useDriverTrip(tripId);
  const { days } = useAgenda();
  const driverId = useUser()?.id;
  const hasRiderAboard = useDuty((duty) => duty.ride?.id === tripId);
  const trip = query.data;
  const isAnothers = query.error?.status === 404 || (trip && trip.driverId !== driverId);
  if (isAnothers && !hasRiderAboard) return <TripOutcome tripId={tripId} />;
  if (!trip) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (!TRIP_STATUSES.includes(trip.status)) return <TripOutline query={query} />;
  if (hasEnded(trip.status)) return <TripOutcome tripId={tripId} trip={trip} />;
  return <Driving trip={withTimes(trip, days)} />;
}
