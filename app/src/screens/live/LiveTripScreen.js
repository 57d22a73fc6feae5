import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { goalOfPosition } from '#rules/arrival.js';
import { nextGoal } from '#rules/stops.js';
import { canMove, WITH_DRIVER } from '#rules/tripStates.js';
import { Notice, QueryState, Screen, Stack } from '../../components/common';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { TripIncidents } from '../../components/incidents/TripIncidents';
import { Arrival } from '../../components/live/Arrival';
import { CancelledForRider } from '../../components/live/CancelledForRider';
import { DriverCard } from '../../components/live/DriverCard';
import { LiveMap } from '../../components/live/LiveMap';
import { ShareTripDialog } from '../../components/live/ShareTripDialog';
import { TripActions } from '../../components/live/TripActions';
import { TripDetails } from '../../components/live/TripDetails';
import { UnreadMessage } from '../../components/live/UnreadMessage';
import { MapSheet, SHEET_HANDLE } from '../../components/ui/MapSheet';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useDriverPosition } from '../../hooks/live/useDriverPosition';
import { useHeight } from '../../hooks/common/useHeight';
import { useTrip } from '../../hooks/trip/useTrips';
import { useFollowTrip } from '../../navigation/tripRoute';

const USUAL_SUMMARY = 290;
/** At rest the sheet shows the whole summary, unless that would leave too little of the map. */
const MOST_AT_REST = 0.66;

function Following({ trip }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const [summary, measureSummary] = useHeight(USUAL_SUMMARY);
  const { height } = useWindowDimensions();
  const atRest = Math.min(SHEET_HANDLE + summary + useBottomInset(), height * MOST_AT_REST);

  const { data } = useDriverPosition(trip.id);
  const routedTo = goalOfPosition(trip, data);
  const goal = routedTo ?? nextGoal(trip);
  const position = routedTo ? data : data && { lat: data.lat, lng: data.lng };
  const close = () => setDialog(null);

  return (
    <View style={styles.screen}>
      {/* Pulled right up, the sheet leaves too little map to fit anything in, so the camera stays put. */}
      <LiveMap trip={trip} goal={goal} position={position} bottom={atRest} />
      <MapSheet snapPoints={[Math.round(atRest), '88%']}>
        <Stack onLayout={measureSummary}>
          <Arrival trip={trip} goal={goal} position={position} />
          <TripIncidents trip={trip} />
          {trip.unreadMessages > 0 && <UnreadMessage trip={trip} />}
          <DriverCard driver={trip.driver} />
          {trip.airport?.end === 'pickup' && goal.kind === 'pickup' && (
            <Notice icon={PlaneLanding} title={t('live.meetingPoint')}>
              {trip.airport.meetingPoint}
            </Notice>
          )}
          <TripActions
            trip={trip}
            onShare={() => setDialog('share')}
            onCancel={() => setDialog('cancel')}
          />
        </Stack>
        <TripDetails trip={trip} />
      </MapSheet>
      {dialog === 'share' && <ShareTripDialog tripId={trip.id} onClose={close} />}
      <CancelTripDialog
        trip={trip}
        visible={dialog === 'cancel' && canMove(trip.status, 'cancelled')}
        onClose={close}
      />
    </View>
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

const styles = StyleSheet.create({ screen: { flex: 1 } });
