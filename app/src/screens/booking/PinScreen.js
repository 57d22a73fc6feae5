import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceRow, PlaceRowSkeleton } from '../../components/booking/PlaceRow';
import { OutsideAreaNotice } from '../../components/booking/SearchResults';
import { BottomBar, Button, ErrorNotice, Notice, Text } from '../../components/common';
import { MapView } from '../../components/map';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { StatusPill } from '../../components/ui/StatusPill';
import { useAddressAt } from '../../hooks/useAddressSearch';
import { useBooking } from '../../hooks/useBooking';
import { useNearbyResorts } from '../../hooks/useSuggestions';
import { afterChoosing } from '../../navigation/afterChoosing';
import { chooseEnd } from '../../store/bookingDraft';
import { otherEnd, pinnedPlace } from '../../utils/draft';

export function PinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { end } = route.params;
  const booking = useBooking();
  const [start] = useState(booking[end] ?? booking[otherEnd(end)]);
  const resorts = useNearbyResorts();
  const [moved, setMoved] = useState(null);
  const address = useAddressAt(moved);
  const place = moved ? address.data && pinnedPlace(start, address.data) : booking[end];
  const outside = place?.served === false;

  function confirm() {
    chooseEnd(end, { ...place, confirmPin: false, rough: false });
    afterChoosing(navigation, route.params, booking);
  }

  const above = (
    <>
      <Text variant="small" color="textMuted">
        {t(start?.confirmPin ? 'pin.unsure' : `pin.${end}`)}
      </Text>
      {place && !outside && <PlaceRow place={place} />}
      {address.isLoading && <PlaceRowSkeleton />}
      {outside && <OutsideAreaNotice />}
      {place?.note && <Notice>{place.note}</Notice>}
      <ErrorNotice error={address.error} onRetry={address.refetch} />
    </>
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView centrePin={end} focus={start ? [start] : resorts} onCentreChange={setMoved} />
        <MapTopBar style={styles.centred}>
          <StatusPill label={t(`search.${end}`)} />
        </MapTopBar>
      </View>
      <BottomBar onBack={navigation.goBack} above={above}>
        <Button label={t('pin.confirm')} disabled={!place || outside} onPress={confirm} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, centred: { justifyContent: 'center' } });
