import { LinearGradient } from 'expo-linear-gradient';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapOfTrip } from '../../components/booking/MapPage';
import { cardName } from '../../components/booking/PaymentCards';
import { SearchClock, SearchProgress } from '../../components/booking/SearchProgress';
import { TravellerRows } from '../../components/booking/TravellerRows';
import { TripGate } from '../../components/booking/TripGate';
import { VehicleArt } from '../../components/booking/VehicleArt';
import {
  BottomBar,
  Button,
  Divider,
  IconButton,
  IconDisc,
  Row,
  Stack,
  Text,
} from '../../components/common';
import { MapView } from '../../components/map';
import { TripIncidents } from '../../components/incidents/TripIncidents';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { MapSheet } from '../../components/ui/MapSheet';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { sizes } from '../../constants';
import { searchWash } from '../../constants/booking';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { formatMoney } from '../../utils/format';
import { holdOutcome } from '../../utils/money';

function HeldFare({ trip }) {
  const { t } = useTranslation();
  return (
    <Row>
      <VehicleArt vehicleClass={trip.vehicleClass} width={64} />
      <Stack gap="none" grow>
        <Text variant="strong">{t(`vehicleClass.${trip.vehicleClass}`)}</Text>
        {trip.card && (
          <Text variant="small" color="textMuted">
            {t('waiting.heldOn', { card: cardName(trip.card, t) })}
          </Text>
        )}
      </Stack>
      <Text variant="heading" style={styles.fare}>
        {formatMoney(trip.quotedFare)}
      </Text>
    </Row>
  );
}

function NoDriver({ trip }) {
  const { t } = useTranslation();
  return (
    <Row top role="alert">
      <IconDisc icon={TimerOff} tone="warning" size={sizes.touch} />
      <Stack gap="xs" grow>
        <Text role="heading" variant="screenTitle">
          {t('waiting.noDriver.title')}
        </Text>
        <Text variant="small" color="textMuted">
          {holdOutcome(trip)} {t('waiting.noDriver.body')}
        </Text>
      </Stack>
    </Row>
  );
}

function Waiting({ trip, navigation }) {
  const { t } = useTranslation();
  const { insets, onTopLayout, onSheetHeight } = useMapInsets();
  const [cancelling, setCancelling] = useState(false);
  const bookAgain = useBookAgain();
  const { search } = trip;

  const footer = search ? (
    <BottomBar>
      <Button
        variant="dangerOutline"
        label={t('waiting.cancel')}
        onPress={() => setCancelling(true)}
      />
    </BottomBar>
  ) : (
    <BottomBar>
      <Button label={t('controls.retry')} onPress={() => bookAgain(trip, { confirm: true })} />
      <Button
        variant="outline"
        icon={CalendarClock}
        label={t('waiting.schedule')}
        onPress={() => bookAgain(trip, { schedule: true })}
      />
    </BottomBar>
  );

  return (
    <View style={styles.screen}>
      <MapView {...mapOfTrip(trip)} insets={insets} />
      {search && <LinearGradient colors={searchWash} pointerEvents="none" style={styles.wash} />}
      <MapTopBar onLayout={onTopLayout}>
        <IconButton icon={ArrowLeft} label={t('controls.back')} onPress={navigation.goBack} />
        <Row pointerEvents="box-none" style={styles.clock}>
          {search && <SearchClock search={search} />}
        </Row>
      </MapTopBar>
      <MapSheet footer={footer} onHeight={onSheetHeight}>
        {search ? <SearchProgress search={search} /> : <NoDriver trip={trip} />}
        <TripIncidents trip={trip} />
        {search && <HeldFare trip={trip} />}
        <Divider />
        <RouteEnds compact from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
        <TravellerRows trip={trip} />
      </MapSheet>
      <CancelTripDialog
        trip={trip}
        visible={cancelling && Boolean(search)}
        onClose={() => setCancelling(false)}
      />
    </View>
  );
}

export const WaitingScreen = ({ navigation, route }) => (
  <TripGate tripId={route.params.tripId} statuses={['searching', 'no_driver']}>
    {(trip) => <Waiting trip={trip} navigation={navigation} />}
  </TripGate>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  clock: { flex: 1, justifyContent: 'center' },
  fare: { flexShrink: 0 },
});
