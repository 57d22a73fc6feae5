import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationTerms } from '../../components/booking/CancellationTerms';
import { mapOfTrip, MapPage } from '../../components/booking/MapPage';
import { cardName } from '../../components/booking/PaymentCards';
import { MeetingPoint } from '../../components/booking/QuoteNotices';
import { DriverStanding, StandingHeading } from '../../components/booking/Standing';
import { TravellerRows } from '../../components/booking/TravellerRows';
import { TripGate } from '../../components/booking/TripGate';
import { TripTable } from '../../components/booking/TripTable';
import {
  BottomBar,
  Button,
  Divider,
  IconButton,
  ListRow,
  Stack,
  ValueRow,
} from '../../components/common';
import { TripIncidents } from '../../components/incidents/TripIncidents';
import { HoldNotice } from '../../components/payment/HoldNotice';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { endsOf, isRoundTrip } from '../../utils/draft';
import { formatMoney } from '../../utils/format';

function Booked({ trip, navigation }) {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const [cancelling, setCancelling] = useState(false);
  const tripId = trip.id;
  return (
    <MapPage
      map={mapOfTrip(trip)}
      overMap={
        <IconButton icon={ArrowLeft} label={t('controls.back')} onPress={navigation.goBack} />
      }
      footer={
        <BottomBar>
          <Button label={t('controls.done')} onPress={navigation.goBack} />
        </BottomBar>
      }
    >
      <StandingHeading trip={trip} />
      <HoldNotice trip={trip} />
      <TripIncidents trip={trip} />
      <DriverStanding trip={trip} />
      <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
      <MeetingPoint airport={trip.airport} />
      <Stack gap="none">
        <TravellerRows trip={trip} />
        <ListRow
          chevron
          icon={Pencil}
          title={t('change.title')}
          subtitle={t('booked.change')}
          onPress={() => navigation.navigate('ChangeTrip', { tripId })}
        />
        {!isRoundTrip(endsOf(trip)) && (
          <ListRow
            chevron
            icon={Repeat}
            title={t('booked.return')}
            onPress={() => bookAgain(trip, { reverse: true })}
          />
        )}
        <ListRow
          chevron
          icon={LifeBuoy}
          title={t('controls.support')}
          onPress={() => navigation.navigate('NewThread', { tripId })}
        />
      </Stack>
      <Divider />
      <TripTable trip={trip}>
        {trip.card && <ValueRow label={t('confirm.payment')} value={cardName(trip.card, t)} />}
        <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
      </TripTable>
      <CancellationTerms trip={trip} />
      <Button
        variant="dangerOutline"
        label={t('waiting.cancel')}
        onPress={() => setCancelling(true)}
      />
      <CancelTripDialog trip={trip} visible={cancelling} onClose={() => setCancelling(false)} />
    </MapPage>
  );
}

export const BookedScreen = ({ navigation, route }) => (
  <TripGate tripId={route.params.tripId} statuses={['scheduled']}>
    {(trip) => <Booked trip={trip} navigation={navigation} />}
  </TripGate>
);
