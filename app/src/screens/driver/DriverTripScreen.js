import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';
import { hasEnded, TRIP_STATUSES } from '#rules/tripStates.js';
import { Divider, IconButton, Notice, QueryState, Screen, ValueRow } from '../../components/common';
import { DriverActions } from '../../components/driver/DriverActions';
import { DriverMap } from '../../components/driver/DriverMap';
import {
  BrowserNotice,
  NotSharingNotice,
  ManualPositionNotice,
  SilenceNotice,
  UnsentNotice,
} from '../../components/driver/DutyNotices';
import { LeaveBadge } from '../../components/driver/LeaveBadge';
import { LegHeading } from '../../components/driver/LegHeading';
import { Party } from '../../components/driver/Party';
import { RiderRow } from '../../components/driver/RiderRow';
import { StepButton } from '../../components/driver/StepButton';
import { TripOutcome } from '../../components/driver/TripOutcome';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { UnreadMessage } from '../../components/live/UnreadMessage';
import { TripOutline } from '../../components/trip/TripOutline';
import { useDriverTrip } from '../../hooks/driver/useDriving';
import { useLeg } from '../../hooks/driver/useLeg';
import { formatMoney } from '../../utils/format';

function Briefing({ trip }) {
  const { t } = useTranslation();
  const toMeet = trip.airport?.end === 'pickup' && trip.status !== 'in_progress';
  return (
    <>
      <Party of={trip} />
      {trip.note ? (
        <Notice icon={MessageSquareText} title={t('driverTrip.note')}>
          {trip.note}
        </Notice>
      ) : null}
      {toMeet && (
        <Notice icon={PlaneLanding} title={t('live.meetingPoint')}>
          {trip.airport.meetingPoint}
        </Notice>
      )}
      <Divider />
      <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
      <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
    </>
  );
}

function Driving({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map, goal, etaMin, navigate } = useLeg(trip);
  return (
    <DriverMap
      map={map}
      leading={
        <IconButton icon={ChevronDown} label={t('live.minimise')} onPress={navigation.popToTop} />
      }
      status={{ label: t(`driverTrip.status.${trip.status}`) }}
      action={<StepButton trip={trip} />}
      summary={
        <>
          <LegHeading trip={trip} goal={goal} etaMin={etaMin} onNavigate={navigate} />
          <LeaveBadge trip={trip} />
          {trip.status !== 'scheduled' && <NotSharingNotice />}
          <UnsentNotice />
          <SilenceNotice />
          {trip.unreadMessages > 0 && <UnreadMessage trip={trip} />}
          <RiderRow rider={trip.rider} />
          <DriverActions trip={trip} />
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
  const query = useDriverTrip(route.params.tripId);
  const trip = query.data;
  // A trip that is searching again was assigned ahead, and released while its driver was offline.
  const taken = query.error?.status === 404 || ['searching', 'no_driver'].includes(trip?.status);
  if (taken) return <TripOutcome />;
  if (trip && !TRIP_STATUSES.includes(trip.status)) return <TripOutline query={query} />;
  if (trip) return hasEnded(trip.status) ? <TripOutcome trip={trip} /> : <Driving trip={trip} />;
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
