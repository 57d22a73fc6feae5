import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsTwoCars } from '#rules/party.js';
import { EndsBar } from '../../components/booking/EndsBar';
import { OfflineNotice } from '../../components/booking/QuoteNotices';
import { TripChoices } from '../../components/booking/TripChoices';
import { BottomBar, Button, KeyboardFrame, Notice, ValueRow } from '../../components/common';
import { MapView } from '../../components/map';
import { MapSheet } from '../../components/ui/MapSheet';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { useBooking, useHere } from '../../hooks/booking/useBooking';
import { useCards } from '../../hooks/payment/useCards';
import { useDetailFields } from '../../hooks/booking/useDetailFields';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useFollowAirport } from '../../hooks/booking/useFollowAirport';
import { useKeyboardShown } from '../../hooks/common/useKeyboardShown';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { useOnline } from '../../lib/connection';
import { updateDraft } from '../../store/bookingDraft';
import { fareToBook } from '../../utils/draft';
import { formatMoney } from '../../utils/format';

const SNAP_POINTS = { usual: ['60%'], typing: ['100%'] };
/** The sheet and the bar under it together. */
const COVERED_SHARE = 0.64;

function MissingPickup({ onEdit }) {
  const { t } = useTranslation();
  const locating = useHere().status === 'locating';
  return (
    <Notice action={{ label: t('search.pickupPrompt'), onPress: () => onEdit('pickup') }}>
      {t(locating ? 'home.locating' : 'home.typePickup')}
    </Notice>
  );
}

export function TripOptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { insets, onTopLayout, onSheetHeight } = useMapInsets(COVERED_SHARE);
  const online = useOnline();
  const snapPoints = useKeyboardShown() ? SNAP_POINTS.typing : SNAP_POINTS.usual;
  const booking = useBooking();
  const pricing = useDraftQuote(booking);
  const { quote, lastQuote, loading } = pricing;
  useFollowAirport(booking, quote);
  const airport = lastQuote?.airport;
  const details = useDetailFields(booking, airport, updateDraft);
  // Loaded now, so that Book is ready as soon as the next screen is.
  useCards();
  const { pickup, stops, drop, vehicleClass } = booking;
  const edit = (end, index) => navigation.navigate('Search', { end, index });

  function proceed() {
    if (details.check()) navigation.navigate('Confirm');
  }

  // A flight, stops or a large party push the fares out of view.
  const hidesFares =
    (booking.timing !== 'now' && airport) || stops.length > 0 || needsTwoCars(booking);
  const fare = hidesFares && (
    <ValueRow
      strong
      label={t(needsTwoCars(booking) ? 'twoCars.title' : `vehicleClass.${vehicleClass}`)}
      value={quote ? formatMoney(fareToBook(booking, quote)) : '–'}
    />
  );
  const footer = (
    <BottomBar onBack={navigation.goBack} above={online ? fare : <OfflineNotice />}>
      <Button
        sheen
        label={t('controls.continue')}
        loading={loading}
        disabled={!loading && (!quote || !online)}
        onPress={proceed}
      />
    </BottomBar>
  );

  return (
    <KeyboardFrame>
      <View style={styles.screen}>
        <MapView
          pickup={pickup}
          stops={stops}
          drop={drop}
          route={lastQuote?.routePolyline}
          insets={insets}
        />
        <MapTopBar onLayout={onTopLayout}>
          <EndsBar booking={booking} onEdit={edit} />
        </MapTopBar>
        <MapSheet snapPoints={snapPoints} footer={footer} onHeight={onSheetHeight}>
          {!pickup && <MissingPickup onEdit={edit} />}
          <TripChoices
            booking={booking}
            pricing={pricing}
            airport={airport}
            details={details}
            onEdit={edit}
            onSubmit={() => quote && online && proceed()}
          />
        </MapSheet>
      </View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
