import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlightField, NoteField } from '../../components/booking/DetailFields';
import { EndsBar } from '../../components/booking/EndsBar';
import { PartyOptions, PurposeChoice } from '../../components/booking/PartyOptions';
import {
  MeetingPoint,
  NoDriverNear,
  OfflineNotice,
  QuoteError,
  RouteNotices,
} from '../../components/booking/QuoteNotices';
import { RouteFigures } from '../../components/booking/RouteFigures';
import { VehicleChoice } from '../../components/booking/VehicleChoice';
import { WhenChoice } from '../../components/booking/WhenChoice';
import {
  BottomBar,
  Button,
  KeyboardFrame,
  Notice,
  Stack,
  Text,
  ValueRow,
} from '../../components/common';
import { MapView } from '../../components/map';
import { MapSheet } from '../../components/ui/MapSheet';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { useBooking, useHere } from '../../hooks/booking/useBooking';
import { useCards } from '../../hooks/payment/useCards';
import { useDetailFields } from '../../hooks/booking/useDetailFields';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useKeyboardShown } from '../../hooks/common/useKeyboardShown';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { updateDraft } from '../../store/bookingDraft';
import { scheduledSoon } from '../../utils/draft';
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
  const { query, quote, lastQuote, loading, error, timeError } = useDraftQuote(booking);
  const airport = lastQuote?.airport;
  const details = useDetailFields(booking, airport, updateDraft);
  // Loaded now, so that Book is ready as soon as the next screen is.
  useCards();
  const { pickup, drop, vehicleClass } = booking;
  const edit = (end) => navigation.navigate('Search', { end });

  function proceed() {
    if (details.check()) navigation.navigate('Confirm');
  }

  // Planning around a flight pushes the fares out of view.
  const fare = quote?.scheduledFor && airport?.end === 'drop' && (
    <ValueRow
      strong
      label={t(`vehicleClass.${vehicleClass}`)}
      value={formatMoney(quote.fares[vehicleClass].total)}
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
        <MapView pickup={pickup} drop={drop} route={lastQuote?.routePolyline} insets={insets} />
        <MapTopBar onLayout={onTopLayout}>
          <EndsBar booking={booking} onEdit={edit} />
        </MapTopBar>
        <MapSheet snapPoints={snapPoints} footer={footer} onHeight={onSheetHeight}>
          <Stack>
            {!pickup && <MissingPickup onEdit={edit} />}
            <QuoteError error={error} onRetry={query.refetch} onEdit={edit} />
            {(quote || loading) && <RouteFigures quote={quote} vehicleClass={vehicleClass} />}
            <WhenChoice booking={booking} quote={quote} lastQuote={lastQuote} error={timeError} />
            <VehicleChoice booking={booking} quote={quote} loading={loading} />
            {airport && (
              <FlightField
                {...details.flight}
                onSubmitEditing={() => quote && online && proceed()}
              />
            )}
            {quote && (
              <>
                <NoDriverNear
                  quote={quote}
                  vehicleClass={vehicleClass}
                  onSchedule={() => updateDraft(scheduledSoon(serverNow()))}
                />
                <RouteNotices quote={quote} />
              </>
            )}
            {lastQuote?.approximate && (
              <Text variant="small" color="textMuted">
                {t('quote.approximate')}
              </Text>
            )}
            <MeetingPoint airport={airport} />
            <PartyOptions booking={booking} />
          </Stack>
          <NoteField {...details.note} />
          <PurposeChoice value={booking.purpose ?? lastQuote?.purpose ?? null} />
        </MapSheet>
      </View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
